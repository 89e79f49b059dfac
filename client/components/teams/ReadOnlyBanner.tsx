import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import type { ReadOnlyReason } from "@/lib/teams/cardPermissions";

const REASON_MESSAGES: Record<ReadOnlyReason, string> = {
  viewer: "You’re a viewer in this team. Its owner can make you an editor.",
  "plan-expired":
    "Your plan has ended. Renew it in Account to edit team cards.",
  "access-revoked": "You no longer have permission to edit this card.",
};

interface ReadOnlyBannerProps {
  reason: ReadOnlyReason;
  onDuplicate: () => void;
}

export function ReadOnlyBanner({
  reason,
  onDuplicate,
}: ReadOnlyBannerProps): ReactElement {
  return (
    <Banner
      tone="info"
      icon="lock"
      title="Read-only"
      message={REASON_MESSAGES[reason]}
      action={{ label: "Duplicate to edit", onPress: onDuplicate }}
    />
  );
}
