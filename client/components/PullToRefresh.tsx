import type { ReactElement } from "react";
import { RefreshControl, type ViewProps } from "react-native";

import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useColors } from "@/theme";

interface PullToRefreshProps extends ViewProps {
  onRefresh: () => Promise<unknown>;
}

/** A scroll view's `refreshControl`. On Android the scroll view passes itself in through `viewProps`. */
export function PullToRefresh({
  onRefresh,
  ...viewProps
}: PullToRefreshProps): ReactElement {
  const colors = useColors();
  const refresh = useAsyncAction(onRefresh);
  return (
    <RefreshControl
      {...viewProps}
      refreshing={refresh.isRunning}
      onRefresh={refresh.runAction}
      tintColor={colors.textMuted}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surface}
    />
  );
}
