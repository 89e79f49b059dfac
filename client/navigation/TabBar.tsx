import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { Platform, View, type ViewProps } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { useToastAnchor } from "@/hooks/useToastAnchor";
import { createThemedStyles, type IconName, sizes, spacing } from "@/theme";

import type { TabRouteParams } from "./types";

const TAB_ICONS: Record<keyof TabRouteParams, IconName> = {
  Cards: "layers",
  Schedule: "calendar-days",
  Library: "library-big",
  Account: "circle-user-round",
};

// Four labels share one line. iOS shows a label at full size on a long press.
const MAX_LABEL_SCALE = 1.3;

// iOS has no trait for "tab" or "tablist": VoiceOver finds tabs by their parent's "tabbar" trait.
const BAR_ROLE_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: "tabbar" },
  default: { role: "tablist" },
});

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const handleLayout = useToastAnchor();
  return (
    <View
      {...BAR_ROLE_PROPS}
      collapsable={false}
      onLayout={handleLayout}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? "accentText" : "textMuted";
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            accessibilityLargeContentTitle={route.name}
            accessibilityShowsLargeContentViewer
            onPress={() => {
              // `useScrollToTop` listens for this event.
              navigation.emit({
                type: "tabPress",
                target: route.key,
                canPreventDefault: true,
              });
              if (!isSelected) navigation.navigate(route.name);
            }}
            style={styles.tab}
          >
            <Icon
              name={TAB_ICONS[route.name as keyof TabRouteParams]}
              color={color}
              size="lg"
            />
            <AppText
              variant="caption"
              color={color}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    justifyContent: "center",
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    maxWidth: sizes.maxContentWidth / 4,
    minHeight: sizes.primaryButton,
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
}));
