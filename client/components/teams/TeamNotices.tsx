import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { useHasPaidPlan } from "@/hooks/useHasPaidPlan";
import { getErrorMessage } from "@/stores/errorMessages";

/** Explains an expired plan, and a team list that could not be refreshed. */
export function TeamNotices({
  refreshError,
}: {
  refreshError: Error | null;
}): ReactElement {
  const navigation = useNavigation();
  const hasPaidPlan = useHasPaidPlan();
  return (
    <>
      {!hasPaidPlan && (
        <Banner
          tone="warning"
          title="Your plan has ended"
          message="Team cards keep updating, but they’re read-only for you."
          action={{
            label: "Renew",
            onPress: () => navigation.navigate("Upgrade", { feature: "teams" }),
          }}
        />
      )}
      {refreshError && (
        <Banner
          tone="info"
          icon="cloud-off"
          title="This may be out of date"
          message={getErrorMessage(refreshError)}
        />
      )}
    </>
  );
}
