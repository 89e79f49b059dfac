import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { formatCount } from "@/lib/formatCount";

interface NoticeProps {
  count: number;
  /** Whether the user has taken the notice's action. */
  isAccepted: boolean;
  onToggle: () => void;
}

export function MangledSizesNotice({
  count,
  isAccepted,
  onToggle,
}: NoticeProps): ReactElement | null {
  if (count === 0) return null;
  const sizes = formatCount(count, "suture size");
  return isAccepted ? (
    <Banner
      tone="success"
      title={`${sizes} changed back`}
      action={{ label: "Undo", onPress: onToggle }}
    />
  ) : (
    <Banner
      tone="warning"
      title={`Excel turned ${sizes} into ${count === 1 ? "a date" : "dates"}`}
      message="It reads a size such as 3-0 as March 2000."
      action={{ label: "Change back", onPress: onToggle }}
    />
  );
}

export function ExistingCardsNotice({
  count,
  isAccepted,
  onToggle,
}: NoticeProps): ReactElement | null {
  if (count === 0) return null;
  return (
    <Banner
      tone="info"
      title={`You already have ${count} of these cards`}
      message="Ticking one adds a copy. Yours is never replaced."
      action={{
        label: isAccepted ? "Skip copies" : "Import copies too",
        onPress: onToggle,
      }}
    />
  );
}
