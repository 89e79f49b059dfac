import type { ComponentProps, ReactElement } from "react";

import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { useSyncSummary } from "@/hooks/useSyncSummary";
import type { SyncSummary } from "@/lib/account/syncSummary";

const STATE_TILES: Record<
  SyncSummary["state"],
  ComponentProps<typeof IconTile>
> = {
  expired: { icon: "log-in", color: "warning" },
  attention: { icon: "cloud-alert", color: "warning" },
  offline: { icon: "cloud-off", color: "textMuted" },
  failed: { icon: "cloud-alert", color: "textMuted" },
  syncing: { icon: "refresh-cw", color: "info" },
  synced: { icon: "cloud-check", color: "success" },
};

export function SyncSummaryRow({
  onPress,
}: {
  onPress?: () => void;
}): ReactElement {
  const { state, title, detail } = useSyncSummary();
  return (
    <ListRow
      leading={<IconTile {...STATE_TILES[state]} />}
      title={title}
      subtitle={detail}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
