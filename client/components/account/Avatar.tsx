import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { getInitials } from "@/lib/account/profile";
import { createThemedStyles, getTint, radii } from "@/theme";

interface AvatarProps {
  name: string;
  isLarge?: boolean;
}

/** Decorative initials: the name is always shown beside them. */
export function Avatar({ name, isLarge = false }: AvatarProps): ReactElement {
  const styles = useStyles();
  const initials = getInitials(name);
  return (
    <View aria-hidden style={[styles.circle, isLarge && styles.large]}>
      {initials === "" ? (
        <Icon name="user" color="accentText" size="lg" />
      ) : (
        <AppText
          allowFontScaling={false}
          variant={isLarge ? "figure" : "bodyStrong"}
          color="accentText"
        >
          {initials}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: getTint(colors.accentText),
  },
  large: { width: 56, height: 56 },
}));
