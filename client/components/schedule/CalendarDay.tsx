import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { type ColorName, createThemedStyles, radii, sizes } from "@/theme";

/** Seven columns cannot grow, so their text scales less than the rest of the app's. */
export const CALENDAR_MAX_FONT_SCALE = 1.4;

export interface DayMarking {
  selected?: boolean;
  today?: boolean;
  marked?: boolean;
  accessibilityLabel?: string;
}

interface CalendarDayProps {
  dayOfMonth: number | undefined;
  marking: DayMarking;
  onPress: () => void;
}

function getTextColor({ selected, today }: DayMarking): ColorName {
  if (selected) return "onAccentFill";
  return today ? "accentText" : "text";
}

export function CalendarDay({
  dayOfMonth,
  marking,
  onPress,
}: CalendarDayProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={marking.selected === true}
      aria-label={marking.accessibilityLabel}
      onPress={onPress}
      style={styles.cell}
    >
      {(marking.selected || marking.today) && (
        <View
          style={[
            styles.circle,
            marking.selected ? styles.selected : styles.today,
          ]}
        />
      )}
      <AppText
        variant={marking.selected || marking.today ? "bodyStrong" : "body"}
        color={getTextColor(marking)}
        maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
        isTabular
      >
        {dayOfMonth}
      </AppText>
      {marking.marked && (
        <View style={[styles.dot, marking.selected && styles.selectedDot]} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    minHeight: sizes.touchTarget,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
  circle: {
    position: "absolute",
    width: 40,
    height: 40,
    borderRadius: 20,
  },
  today: { borderWidth: 1, borderColor: colors.accentText },
  selected: { backgroundColor: colors.accentFill },
  dot: {
    position: "absolute",
    bottom: 7,
    width: 5,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.accentText,
  },
  selectedDot: { backgroundColor: colors.onAccentFill },
}));
