import type { ReactElement } from "react";
import type { ViewProps } from "react-native";

import { syncNow } from "@/stores/syncStore";

import { PullToRefresh } from "./PullToRefresh";

export function SyncRefreshControl(viewProps: ViewProps): ReactElement {
  return <PullToRefresh {...viewProps} onRefresh={syncNow} />;
}
