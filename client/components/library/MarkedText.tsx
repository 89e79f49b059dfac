import type { ComponentProps, ReactElement } from "react";
import { Text } from "react-native";

import { AppText } from "@/components/AppText";
import type { TextSegment } from "@/lib/templates/templateDraft";
import { createThemedStyles, getTint } from "@/theme";

interface MarkedTextProps extends ComponentProps<typeof AppText> {
  segments: readonly TextSegment[];
}

/** Text in which each match of the surgeon's name is highlighted. */
export function MarkedText({
  segments,
  ...textProps
}: MarkedTextProps): ReactElement {
  const styles = useStyles();
  return (
    <AppText {...textProps}>
      {segments.map(({ text, match }) =>
        match ? (
          <Text key={match.start} style={styles[match.decision ?? "undecided"]}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  undecided: {
    color: colors.warning,
    backgroundColor: getTint(colors.warning),
    textDecorationLine: "underline",
  },
  replace: { color: colors.success, backgroundColor: getTint(colors.success) },
  keep: { textDecorationLine: "underline" },
}));
