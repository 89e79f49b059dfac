import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { SectionTitle } from "@/components/SectionTitle";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { usePlanSummary } from "@/hooks/usePlanSummary";
import { showToast } from "@/stores/overlayStore";
import { restorePurchases } from "@/stores/planActions";

import { BILLING_MESSAGES } from "./billingMessages";

const ACTION_LABELS = { free: "Upgrade", expired: "Renew" };

export function PlanSection(): ReactElement {
  const navigation = useNavigation();
  const { state, title, detail } = usePlanSummary();
  const restore = useAsyncAction(async () => {
    const result = await restorePurchases();
    showToast({ message: BILLING_MESSAGES[result].title });
  });
  return (
    <>
      <SectionTitle variant="overline" title="Plan" />
      <ListGroup>
        <ListRow
          leading={<IconTile icon="crown" />}
          title={title}
          subtitle={detail}
          hasChevron
          onPress={() => navigation.navigate("Upgrade")}
        >
          {state !== "active" && (
            <AppText variant="detailStrong" color="accentText">
              {ACTION_LABELS[state]}
            </AppText>
          )}
        </ListRow>
        <ListRow
          leading={<IconTile icon="refresh-cw" />}
          title="Restore purchases"
          subtitle={restore.isRunning ? "Checking…" : null}
          onPress={restore.runAction}
        />
      </ListGroup>
    </>
  );
}
