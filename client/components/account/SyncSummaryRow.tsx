import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import LogIn from "lucide-react-native/icons/log-in";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ComponentProps, ReactElement } from "react";

import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { useSyncSummary } from "@/hooks/useSyncSummary";
import type { SyncSummary } from "@/lib/account/syncSummary";

const STATE_TILES: Record<
  SyncSummary["state"],
  ComponentProps<typeof IconTile>
> = {
  expired: { icon: LogIn, color: "warning" },
  attention: { icon: CloudAlert, color: "warning" },
  offline: { icon: CloudOff, color: "textMuted" },
  failed: { icon: CloudAlert, color: "textMuted" },
  syncing: { icon: RefreshCw, color: "info" },
  synced: { icon: CloudCheck, color: "success" },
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
