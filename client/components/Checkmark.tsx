import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles, radii } from "@/theme";

import { Icon } from "./Icon";

/** The round indicator of a row whose role is "checkbox". */
export function Checkmark({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon name="check" color="surface" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  checked: { borderColor: colors.success, backgroundColor: colors.success },
}));
