import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles, spacing } from "@/theme";

import { ChipBar } from "./ChipBar";

interface JumpBarProps {
  sectionTitles: readonly string[];
  activeTitle: string;
  onJump: (title: string) => void;
}

export function JumpBar({
  sectionTitles,
  activeTitle,
  onJump,
}: JumpBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ChipBar
        label="Jump to section"
        options={sectionTitles.map((title) => ({ value: title, label: title }))}
        value={activeTitle}
        onChange={onJump}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    backgroundColor: colors.background,
  },
}));
