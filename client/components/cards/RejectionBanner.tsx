import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { useScreenRecords } from "@/hooks/useScreenRecords";
import { getRejectionMessage } from "@/lib/account/rejectionMessage";
import { useSyncStore } from "@/stores/syncStore";

/** Explains why the server refused a record's last change. */
export function RejectionBanner({
  recordId,
}: {
  recordId: string;
}): ReactElement | null {
  const rejection = useSyncStore((state) =>
    state.rejections.find(({ id }) => id === recordId),
  );
  const items = useScreenRecords((state) => state.cards.get(recordId)?.items);
  if (!rejection) return null;
  return (
    <Banner
      tone="danger"
      icon="cloud-alert"
      title="Not synced"
      message={getRejectionMessage(rejection.invalidPaths, items)}
    />
  );
}
