import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { G, Path, Rect, Svg } from "react-native-svg";

import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { type IconName, useColors } from "@/theme";

import { Icon } from "./Icon";

const CARD_SHAPE = { x: 20, y: 18, width: 160, height: 116, rx: 14 };

/** Two tilted cards. The front one shows `icon`, or a checklist without it. */
export function CardStackDrawing({ icon }: { icon?: IconName }): ReactElement {
  const colors = useColors();
  const isShortScreen = useIsShortScreen();
  // On a short screen the full size pushes the empty state's button out of view.
  const scale = isShortScreen ? 0.6 : 1;
  const cardProps = {
    ...CARD_SHAPE,
    fill: colors.surface,
    stroke: colors.border,
  };
  return (
    <View aria-hidden>
      <Svg width={180 * scale} height={137 * scale} viewBox="0 0 200 152">
        <Rect {...cardProps} transform="rotate(-9 100 76)" />
        <G
          transform="rotate(4 100 76)"
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        >
          <Rect {...cardProps} />
          {!icon && (
            <>
              <Path
                d="M38 48l5 5 9-10M38 76l5 5 9-10M38 104l5 5 9-10"
                stroke={colors.accentText}
                strokeWidth={2.5}
              />
              <Path d="M68 48h90" stroke={colors.accentFill} strokeWidth={8} />
              <Path
                d="M68 76h60M68 104h78"
                stroke={colors.border}
                strokeWidth={8}
              />
            </>
          )}
        </G>
      </Svg>
      {icon && (
        <View style={styles.icon}>
          <Icon
            name={icon}
            color="accentText"
            size={isShortScreen ? "lg" : "xxl"}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
  },
});
