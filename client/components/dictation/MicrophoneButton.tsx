import Mic from "lucide-react-native/icons/mic";
import MicOff from "lucide-react-native/icons/mic-off";
import Square from "lucide-react-native/icons/square";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import type { DictationControls } from "@/hooks/useDictation";
import { useServices } from "@/hooks/useServices";
import { createThemedStyles, radii, sizes } from "@/theme";

interface MicrophoneButtonProps {
  dictation: DictationControls;
  /** Completes the button's label: "Dictate Notes". */
  fieldLabel: string;
}

export function MicrophoneButton({
  dictation,
  fieldLabel,
}: MicrophoneButtonProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const isActive = dictation.status !== "idle";
  const idleIcon = dictation.errorReason === "permission-denied" ? MicOff : Mic;

  function toggleDictation(): void {
    haptics.playSelection();
    if (isActive) dictation.stopListening();
    else dictation.startListening();
  }

  return (
    <Touchable
      aria-label={isActive ? "Stop dictating" : `Dictate ${fieldLabel}`}
      onPress={toggleDictation}
      style={styles.button}
    >
      {isActive ? (
        <View style={styles.activeCircle}>
          <Icon icon={Square} color="onAccentFill" size={sizes.iconSmall} />
        </View>
      ) : (
        <Icon icon={idleIcon} color="textMuted" />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  activeCircle: {
    padding: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.accentFill,
  },
}));
