import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Panel } from "@/components/Panel";
import { useDateFormat } from "@/hooks/useDateFormat";

interface CardFreshnessProps {
  verifiedAt: string | null;
  /** Absent on a read-only card. */
  onMarkChecked?: () => void;
}

export function CardFreshness({
  verifiedAt,
  onMarkChecked,
}: CardFreshnessProps): ReactElement {
  const { formatDate } = useDateFormat();
  return (
    <Panel>
      <AppText variant="bodyStrong">
        {verifiedAt
          ? `Last checked ${formatDate(verifiedAt)}`
          : "Not checked yet"}
      </AppText>
      {onMarkChecked && (
        <>
          <AppText variant="detail" color="textMuted">
            Still how the surgeon likes it? Say so, and the next person can
            trust this card.
          </AppText>
          <Button
            variant="secondary"
            icon="badge-check"
            label="Mark as checked"
            onPress={onMarkChecked}
          />
        </>
      )}
    </Panel>
  );
}
