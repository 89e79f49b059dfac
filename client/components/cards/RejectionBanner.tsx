import CloudAlert from "lucide-react-native/icons/cloud-alert";
import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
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
  if (!rejection) return null;
  return (
    <Banner
      tone="danger"
      icon={CloudAlert}
      title="Not synced"
      message={rejection.message}
    />
  );
}
