import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { BadgeRow } from "@/components/BadgeRow";
import { QuantityBadge } from "@/components/cards/QuantityBadge";
import { Checkmark } from "@/components/Checkmark";
import { IconButton } from "@/components/IconButton";
import { Touchable } from "@/components/Touchable";
import { useStableCallback } from "@/hooks/useStableCallback";
import type { PickStatus } from "@/lib/cases/caseSchema";
import { joinDetails } from "@/lib/joinDetails";
import { PICK_SECTION_LABELS, type PickLine } from "@/lib/pick-lists/pickList";
import { sizes, spacing } from "@/theme";

/** With less room than this at the normal text size, the quantity wraps under the name. */
const MIN_TEXT_WIDTH = 112;

interface PickRowProps {
  line: PickLine;
  /** Muted text under the name and dose. */
  detail: string | null;
  onChangeStatus: (status: PickStatus | null) => void;
}

export function PickRow({
  line,
  detail,
  onChangeStatus,
}: PickRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const changeStatus = useStableCallback(onChangeStatus);
  const { item, section, quantity, status } = line;
  const isPicked = status === "picked";
  const isMissing = status === "missing";
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isPicked}
        aria-label={joinDetails(
          item.name,
          item.dose,
          `${PICK_SECTION_LABELS[section]} ${quantity}`,
          isMissing && "Missing",
          detail,
        )}
        onPress={() => changeStatus(isPicked ? null : "picked")}
        style={styles.checkbox}
      >
        <Checkmark isChecked={isPicked} />
        <View style={styles.body}>
          <View
            style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
          >
            <AppText variant="bodyStrong">{item.name}</AppText>
            {item.dose !== null && <AppText>{item.dose}</AppText>}
            {detail !== null && (
              <AppText variant="detail" color="textMuted">
                {detail}
              </AppText>
            )}
            <BadgeRow>
              {isMissing && <Badge label="Missing" color="warning" />}
            </BadgeRow>
          </View>
          <QuantityBadge quantity={quantity} />
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon={isMissing ? "undo-2" : "package-x"}
        label={`Mark ${item.name} ${isMissing ? "not missing" : "missing"}`}
        onPress={() => changeStatus(isMissing ? null : "missing")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  checkbox: {
    flex: 1,
    minHeight: sizes.primaryButton,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: 10,
  },
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
