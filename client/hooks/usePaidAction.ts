import { useNavigation } from "@react-navigation/native";

import { hasErrorStatus } from "@/api/errors";
import type { PaidFeature } from "@/lib/account/plans";
import { isCurrentPlanPaid } from "@/stores/planActions";
import { refreshAccount, useSessionStore } from "@/stores/sessionStore";
import { waitForUpgradeScreenClose } from "@/stores/upgradeRequests";

type PaidActionRunner = (
  feature: PaidFeature,
  action: () => unknown,
) => Promise<void>;

/**
 * Returns a function that runs `action` on a paid plan. Without one, or after a 402, it opens the
 * upgrade screen and runs `action` once the user has upgraded. If they go back, it just resolves.
 */
export function usePaidAction(): PaidActionRunner {
  const navigation = useNavigation();

  return async function runPaidAction(feature, action) {
    if (isCurrentPlanPaid() && (await tryAction(action))) return;

    const userId = getUserId();
    const screenClosed = waitForUpgradeScreenClose();
    navigation.navigate("Upgrade", { feature });
    await screenClosed;
    // The screen also closes when another account signs in.
    if (isCurrentPlanPaid() && getUserId() === userId) await action();
  };
}

function getUserId(): string | undefined {
  return useSessionStore.getState().user?.id;
}

/** Resolves to false, with the stored plan refreshed, when `action` rejects with a 402. */
async function tryAction(action: () => unknown): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    if (!hasErrorStatus(error, 402)) throw error;
    await refreshAccount();
    return false;
  }
}
