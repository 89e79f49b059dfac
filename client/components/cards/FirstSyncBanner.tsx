import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { useSyncStore } from "@/stores/syncStore";

/** The progress of this phone's first sync, and nothing after it. */
export function FirstSyncBanner(): ReactElement | null {
  const receivedCount = useSyncStore((state) =>
    state.hasCompletedFirstSync ? null : state.receivedCount,
  );
  if (receivedCount === null) return null;
  return (
    <Banner
      tone="info"
      icon="cloud-download"
      title="Getting your cards and cases"
      message={
        receivedCount === 0 ? "Connecting…" : `${receivedCount} received so far`
      }
    />
  );
}
