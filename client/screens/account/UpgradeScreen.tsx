import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useEffect } from "react";

import { PlanBenefits } from "@/components/account/PlanBenefits";
import { PlanHeading } from "@/components/account/PlanHeading";
import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useBillingActions } from "@/hooks/useBillingActions";
import { usePlanSummary } from "@/hooks/usePlanSummary";
import type { PaidFeature } from "@/lib/account/plans";
import type { RootScreenProps } from "@/navigation/types";
import { refreshPlan } from "@/stores/planActions";
import { notifyUpgradeScreenClosed } from "@/stores/upgradeRequests";

const FEATURE_MESSAGES: Record<PaidFeature, string> = {
  "share-card": "Upgrade to share this card with a team.",
  teams: "Upgrade to create, join and manage teams.",
  "download-template": "Upgrade to download this template.",
  "publish-template": "Upgrade to publish this card as a template.",
};

export function UpgradeScreen({
  navigation,
  route,
}: RootScreenProps<"Upgrade">): ReactElement {
  const feature = route.params?.feature;
  const plan = usePlanSummary();
  const { purchase, restore, resultMessage } = useBillingActions();
  const isFocused = useIsFocused();
  const isActive = plan.state === "active";

  // The stored plan stays on screen if this fails, and each button reports its own failure.
  useQuery({ queryKey: ["plan"], queryFn: refreshPlan });
  // A "danger" banner announces itself.
  useAnnouncement(
    resultMessage?.tone === "danger" ? undefined : resultMessage?.title,
  );

  // Closing the screen lets `usePaidAction` continue the action that opened it.
  useEffect(() => notifyUpgradeScreenClosed, []);
  useEffect(() => {
    // `goBack` pops the top screen, which a tapped reminder may have put above this one.
    if (feature && isActive && isFocused) navigation.goBack();
  }, [feature, isActive, isFocused, navigation]);

  const offer = feature
    ? FEATURE_MESSAGES[feature]
    : "Keep the whole OR on the same card.";
  return (
    <Screen>
      <ScreenHeader />
      {/* A new key scrolls back to the top, where the result is. */}
      <ScreenScrollView key={resultMessage?.title} tabIndex={0}>
        {resultMessage && <Banner {...resultMessage} />}
        {plan.state === "free" ? (
          <PlanHeading title="Scrubset Premium" message={offer} />
        ) : (
          <PlanHeading title={plan.title} message={plan.detail} />
        )}
        <PlanBenefits />
        <AppText variant="detail" color="textMuted" isCentered>
          Your own cards, cases and sync are always free. If a plan ends, team
          cards become read-only and nothing is deleted.
        </AppText>
      </ScreenScrollView>
      {isActive ? (
        <BottomBar>
          <Button label="Done" onPress={() => navigation.goBack()} />
        </BottomBar>
      ) : (
        <BottomBar>
          <Button
            label={
              plan.state === "expired" ? "Renew Premium" : "Upgrade to Premium"
            }
            isLoading={purchase.isRunning}
            isDisabled={restore.isRunning}
            onPress={purchase.runAction}
          />
          <Button
            variant="link"
            label="Restore purchases"
            isLoading={restore.isRunning}
            isDisabled={purchase.isRunning}
            onPress={restore.runAction}
          />
        </BottomBar>
      )}
    </Screen>
  );
}
