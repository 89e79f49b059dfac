import type { ReactElement } from "react";

import { ProgressBar } from "@/components/ProgressBar";
import type { PickProgress } from "@/lib/pick-lists/pickList";

export function PickProgressBar({
  progress,
}: {
  progress: PickProgress;
}): ReactElement {
  const fraction = progress.pickedCount / progress.totalCount;
  return (
    <ProgressBar
      label="Items picked"
      fraction={fraction}
      color={fraction === 1 ? "success" : "accentFill"}
    />
  );
}
