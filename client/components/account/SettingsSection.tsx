import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { SectionTitle } from "@/components/SectionTitle";
import { showMenu } from "@/stores/overlayStore";
import { setAppearance, usePreferenceStore } from "@/stores/preferenceStore";

const APPEARANCE_OPTIONS = [
  { value: "system", label: "System", icon: "smartphone" },
  { value: "light", label: "Light", icon: "sun" },
  { value: "dark", label: "Dark", icon: "moon" },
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
          leading={<IconTile icon="sun-moon" />}
          title="Appearance"
          subtitle={
            APPEARANCE_OPTIONS.find(({ value }) => value === appearance)?.label
          }
          hasChevron
          onPress={showAppearanceMenu}
        />
        <ListRow
          leading={<IconTile icon="shield-check" />}
          title="Privacy"
          subtitle="No patient information"
          hasChevron
          onPress={() => navigation.navigate("PrivacyNotice")}
        />
      </ListGroup>
    </>
  );
}
