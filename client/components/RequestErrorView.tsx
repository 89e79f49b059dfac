import type { ReactElement } from "react";

import { getErrorMessage } from "@/stores/errorMessages";
import { runAndReportError } from "@/stores/overlayStore";
import { useSyncStore } from "@/stores/syncStore";

import { Button } from "./Button";
import { EmptyView } from "./EmptyView";

interface RequestErrorViewProps {
  /** Names what failed: "Couldn’t load your teams". */
  title: string;
  error: unknown;
  onRetry: () => unknown;
}

/** The offline or error state of a screen that reads from the server. */
export function RequestErrorView({
  title,
  error,
  onRetry,
}: RequestErrorViewProps): ReactElement {
  const isOnline = useSyncStore((state) => state.isOnline);
  return (
    <EmptyView
      isAnnounced
      icon={isOnline ? "cloud-alert" : "cloud-off"}
      title={isOnline ? title : "You’re offline"}
      message={getErrorMessage(error)}
    >
      <Button
        variant="secondary"
        label="Try again"
        onPress={() => runAndReportError(onRetry)}
      />
    </EmptyView>
  );
}
