import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import type { User } from "@/api/types";
import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { useHasPaidPlan } from "@/hooks/useHasPaidPlan";
import { PLAN_LABELS } from "@/lib/account/plans";
import { getJobTitle } from "@/lib/account/profile";

import { Avatar } from "./Avatar";

export function ProfileRow({ user }: { user: User }): ReactElement {
  const navigation = useNavigation();
  const hasPaidPlan = useHasPaidPlan();
  return (
    <ListRow
      accessibilityHint="Edits your profile"
      leading={<Avatar name={user.displayName} isLarge />}
      title={user.displayName || "Add your name"}
      subtitle={getJobTitle(user.role) || user.email}
      trailing={
        hasPaidPlan && (
          <Badge label={PLAN_LABELS[user.plan]} color="accentText" />
        )
      }
      hasChevron={!hasPaidPlan}
      onPress={() => navigation.navigate("Profile")}
    />
  );
}
