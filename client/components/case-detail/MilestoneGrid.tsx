import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Panel } from "@/components/Panel";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { MILESTONE_LABELS } from "@/lib/cases/caseLabels";
import {
  type Milestone,
  MILESTONE_TYPES,
  type MilestoneType,
} from "@/lib/cases/caseSchema";
import {
  findLatestMilestone,
  getNextMilestoneType,
} from "@/lib/cases/timeline";
import { createThemedStyles, type IconName, sizes, spacing } from "@/theme";

const MILESTONE_ICONS: Record<MilestoneType, IconName> = {
  in_room: "log-in",
  time_out: "hand",
  incision: "slice",
  closure: "spline",
  out_room: "log-out",
  custom: "flag",
};

interface MilestoneGridProps {
  timeline: readonly Milestone[];
  onRecord: (type: MilestoneType) => void;
}

export function MilestoneGrid({
  timeline,
  onRecord,
}: MilestoneGridProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsShortScreen();
  const nextType = getNextMilestoneType(timeline);
  return (
    <View style={styles.grid}>
      {MILESTONE_TYPES.map((type) => (
        <MilestoneButton
          key={type}
          type={type}
          loggedAt={
            type === "custom"
              ? undefined
              : findLatestMilestone(timeline, type)?.at
          }
          isCompact={isCompact}
          isNext={type === nextType}
          onRecord={onRecord}
        />
      ))}
    </View>
  );
}

interface MilestoneButtonProps extends Pick<MilestoneGridProps, "onRecord"> {
  type: MilestoneType;
  loggedAt: string | undefined;
  /** Keeps "Patient in room" on one line at a width of 320. */
  isCompact: boolean;
  isNext: boolean;
}

function MilestoneButton({
  type,
  loggedAt,
  isCompact,
  isNext,
  onRecord,
}: MilestoneButtonProps): ReactElement {
  const styles = useStyles();
  const { formatTime } = useDateFormat();
  const label = MILESTONE_LABELS[type];
  const time = loggedAt === undefined ? null : formatTime(loggedAt);
  const color = isNext ? "onAccentFill" : "text";
  return (
    <Panel
      aria-label={[label, isNext && "next", time && `logged at ${time}`]
        .filter(Boolean)
        .join(", ")}
      onPress={() => onRecord(type)}
      style={[
        styles.button,
        isCompact && styles.compact,
        isNext && styles.next,
      ]}
    >
      <View style={styles.topRow}>
        {time ? (
          <Icon name="check" color="success" size="lg" />
        ) : (
          <Icon name={MILESTONE_ICONS[type]} color={color} size="lg" />
        )}
        {isNext && (
          <AppText variant="detailStrong" color={color}>
            Next
          </AppText>
        )}
        {time !== null && (
          <AppText variant="label" color="success" isTabular>
            {time}
          </AppText>
        )}
      </View>
      <AppText variant={isCompact ? "bodyStrong" : "heading"} color={color}>
        {label}
      </AppText>
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  button: {
    minHeight: sizes.milestoneButton,
    flexGrow: 1,
    flexBasis: "45%",
    justifyContent: "space-between",
    padding: spacing.md,
  },
  compact: { paddingHorizontal: 10 },
  next: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  topRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
}));
