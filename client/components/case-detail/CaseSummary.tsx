import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Panel } from "@/components/Panel";
import { useCard } from "@/hooks/useCard";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import type { Case, CaseStatus, Milestone } from "@/lib/cases/caseSchema";
import { isActiveStatus } from "@/lib/cases/caseStatus";
import { spacing } from "@/theme";

import { CaseClock } from "./CaseClock";

interface CaseSummaryProps {
  surgicalCase: Case;
  status: CaseStatus;
  timeline: readonly Milestone[];
}

export function CaseSummary({
  surgicalCase,
  status,
  timeline,
}: CaseSummaryProps): ReactElement {
  const navigation = useNavigation();
  const { procedure, surgeonName, cardId, durationMin } = surgicalCase;
  const card = useCard(cardId);
  const alertText = isActiveStatus(status) ? card?.alertText : null;
  // On a short screen the alert, the milestone buttons and their toast need the panel's padding.
  const Container = useIsShortScreen() && isActiveStatus(status) ? View : Panel;
  return (
    <>
      <Container>
        <View>
          <AppText role="heading" aria-level={2} variant="heading">
            {procedure}
          </AppText>
          <View style={styles.details}>
            {surgeonName !== null && (
              <AppText color="textMuted" style={styles.surgeon}>
                {surgeonName}
              </AppText>
            )}
            {card && (
              <Button
                variant="link"
                label="Open card"
                onPress={() =>
                  navigation.navigate("CardDetail", { cardId: card.id })
                }
                style={styles.link}
              />
            )}
          </View>
        </View>
        <CaseClock
          status={status}
          durationMin={durationMin}
          timeline={timeline}
        />
      </Container>
      {alertText ? <Banner tone="warning" title={alertText} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  surgeon: { flexShrink: 1 },
  link: { marginVertical: -spacing.md },
});
