import { useNavigation } from "@react-navigation/native";
import Moon from "lucide-react-native/icons/moon";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sun from "lucide-react-native/icons/sun";
import SunMoon from "lucide-react-native/icons/sun-moon";
import type { ReactElement } from "react";

import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { SectionTitle } from "@/components/SectionTitle";
import { showMenu } from "@/stores/overlayStore";
import { setAppearance, usePreferenceStore } from "@/stores/preferenceStore";

const APPEARANCE_OPTIONS = [
  { value: "system", label: "System", icon: Smartphone },
  { value: "light", label: "Light", icon: Sun },
  { value: "dark", label: "Dark", icon: Moon },
] as const;

export function SettingsSection(): ReactElement {
  const navigation = useNavigation();
  const appearance = usePreferenceStore((state) => state.appearance);

  function showAppearanceMenu(): void {
    showMenu({
      title: "Appearance",
      actions: APPEARANCE_OPTIONS.map(({ value, ...action }) => ({
        ...action,
        isSelected: value === appearance,
        onPress: () => setAppearance(value),
      })),
    });
  }

  return (
    <>
      <SectionTitle variant="overline" title="Settings" />
      <ListGroup>
        <ListRow
          leading={<IconTile icon={SunMoon} />}
          title="Appearance"
          subtitle={
            APPEARANCE_OPTIONS.find(({ value }) => value === appearance)?.label
          }
          hasChevron
          onPress={showAppearanceMenu}
        />
        <ListRow
          leading={<IconTile icon={ShieldCheck} />}
          title="Privacy"
          subtitle="No patient information"
          hasChevron
          onPress={() => navigation.navigate("PrivacyNotice")}
        />
      </ListGroup>
    </>
  );
}
