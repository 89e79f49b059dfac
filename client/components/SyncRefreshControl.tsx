import type { ReactElement } from "react";
import { RefreshControl, type ViewProps } from "react-native";

import { useAsyncAction } from "@/hooks/useAsyncAction";
import { syncNow } from "@/stores/syncStore";
import { useColors } from "@/theme";

/** Pull to sync. On Android the scroll view passes itself in through `viewProps`. */
export function SyncRefreshControl(viewProps: ViewProps): ReactElement {
  const colors = useColors();
  const sync = useAsyncAction(syncNow);
  return (
    <RefreshControl
      {...viewProps}
      refreshing={sync.isRunning}
      onRefresh={sync.run}
      tintColor={colors.textMuted}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surface}
    />
  );
}
