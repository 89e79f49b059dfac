import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { PlanSection } from "@/components/account/PlanSection";
import { ProfilePanel } from "@/components/account/ProfilePanel";
import { SessionSection } from "@/components/account/SessionSection";
import { SettingsSection } from "@/components/account/SettingsSection";
import { SyncSummaryRow } from "@/components/account/SyncSummaryRow";
import { WorkSection } from "@/components/account/WorkSection";
import { ListGroup } from "@/components/ListGroup";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/ScreenHeader";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { useSessionStore } from "@/stores/sessionStore";

export function AccountScreen(): ReactElement | null {
  const navigation = useNavigation();
  const user = useSessionStore((state) => state.user);
  if (!user) return null;
  return (
    <Screen>
      <TabHeader title="Account" />
      <ScreenScrollView>
        <ProfilePanel user={user} />
        <ListGroup>
          <SyncSummaryRow onPress={() => navigation.navigate("SyncStatus")} />
        </ListGroup>
        <WorkSection />
        <PlanSection />
        <SettingsSection />
        <SessionSection email={user.email} />
      </ScreenScrollView>
    </Screen>
  );
}
