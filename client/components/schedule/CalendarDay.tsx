import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { type ColorName, createThemedStyles, radii, sizes } from "@/theme";

/** Seven columns cannot grow, so their text scales less than the rest of the app's. */
export const CALENDAR_MAX_FONT_SCALE = 1.4;

export interface DayMarking {
  isSelected?: boolean;
  isToday?: boolean;
  hasCases?: boolean;
  accessibilityLabel?: string;
}

interface CalendarDayProps extends DayMarking {
  dayOfMonth: number | undefined;
  onPress: () => void;
}

function getTextColor({ isSelected, isToday }: DayMarking): ColorName {
  if (isSelected) return "onAccentFill";
  return isToday ? "accentText" : "text";
}

export function CalendarDay({
  dayOfMonth,
  isSelected = false,
  isToday,
  hasCases,
  accessibilityLabel,
  onPress,
}: CalendarDayProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.cell}
    >
      {(isSelected || isToday) && (
        <View
          style={[styles.circle, isSelected ? styles.selected : styles.today]}
        />
      )}
      <AppText
        variant={isSelected || isToday ? "bodyStrong" : "body"}
        color={getTextColor({ isSelected, isToday })}
        maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
        isTabular
      >
        {dayOfMonth}
      </AppText>
      {hasCases && (
        <View style={[styles.dot, isSelected && styles.selectedDot]} />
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
