import type { PaidFeature } from "@/lib/account/plans";
import { DeleteAccountScreen } from "@/screens/account/DeleteAccountScreen";
import { ProfileScreen } from "@/screens/account/ProfileScreen";
import { SyncStatusScreen } from "@/screens/account/SyncStatusScreen";
import { UpgradeScreen } from "@/screens/account/UpgradeScreen";
import { CreateTeamScreen } from "@/screens/teams/CreateTeamScreen";
import { JoinTeamScreen } from "@/screens/teams/JoinTeamScreen";
import { RenameTeamScreen } from "@/screens/teams/RenameTeamScreen";
import { TeamDetailScreen } from "@/screens/teams/TeamDetailScreen";
import { TeamListScreen } from "@/screens/teams/TeamListScreen";

import { RootStack } from "./rootStack";

export type AccountRouteParams = {
  Profile: undefined;
  SyncStatus: undefined;
  DeleteAccount: undefined;
  /** With `feature`, the screen closes as soon as the user has a paid plan. */
  Upgrade: { feature: PaidFeature } | undefined;
  Teams: undefined;
  TeamDetail: { teamId: string };
  CreateTeam: { cardIdToShare: string } | undefined;
  JoinTeam: undefined;
  RenameTeam: { teamId: string; name: string };
};

export const accountScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Profile" component={ProfileScreen} />
    <RootStack.Screen name="SyncStatus" component={SyncStatusScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <RootStack.Screen name="Upgrade" component={UpgradeScreen} />
    <RootStack.Screen name="Teams" component={TeamListScreen} />
    <RootStack.Screen name="TeamDetail" component={TeamDetailScreen} />
    <RootStack.Screen name="CreateTeam" component={CreateTeamScreen} />
    <RootStack.Screen name="JoinTeam" component={JoinTeamScreen} />
    <RootStack.Screen name="RenameTeam" component={RenameTeamScreen} />
  </RootStack.Group>
);
