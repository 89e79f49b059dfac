import type { ReactElement } from "react";

import { useOverlayLayoutStore } from "@/stores/overlayLayoutStore";
import { createThemedStyles, radii, sizes, spacing } from "@/theme";

import { Icon } from "./Icon";
import { TOAST_MARGIN } from "./overlays/ToastView";
import { Touchable } from "./Touchable";

/** The bottom padding that lets a list scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = sizes.addButton + spacing.xxl;

interface AddButtonProps {
  label: string;
  onPress: () => void;
}

/** The floating round button of a tab. It moves up while a toast is shown. */
export function AddButton({ label, onPress }: AddButtonProps): ReactElement {
  const styles = useStyles();
  const toastHeight = useOverlayLayoutStore((state) => state.toastHeight);
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.button,
        toastHeight > 0 && { marginBottom: TOAST_MARGIN + toastHeight },
      ]}
    >
      <Icon name="plus" color="onAccentFill" size="xl" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.lg,
    width: sizes.addButton,
    height: sizes.addButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.accentFill,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
