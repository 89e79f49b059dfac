import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { FirstSyncBanner } from "@/components/cards/FirstSyncBanner";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { syncNow, useSyncStore } from "@/stores/syncStore";

/** Says that a list of cases is incomplete until this device's first sync has finished. */
export function FirstSyncNotice(): ReactElement {
  const retrySync = useExclusiveAction(syncNow);
  const isBlocked = useSyncStore(
    (state) =>
      !state.hasCompletedFirstSync && (state.hasFailed || !state.isOnline),
  );
  if (!isBlocked) return <FirstSyncBanner />;
  return (
    <Banner
      tone="info"
      icon="cloud-off"
      title="Waiting for a connection"
      message="Cases in your account arrive once you’re connected."
      action={{ label: "Try again", onPress: retrySync }}
    />
  );
}
