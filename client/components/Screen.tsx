import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, sizes } from "@/theme";

/** The root of every screen: clear of the status bar, and of a readable width on tablets. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.background,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    flex: 1,
    alignItems: "center",
    backgroundColor: colors.background,
  },
  content: { flex: 1, width: "100%", maxWidth: sizes.maxContentWidth },
}));
