import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import Flag from "lucide-react-native/icons/flag";
import Hand from "lucide-react-native/icons/hand";
import LogIn from "lucide-react-native/icons/log-in";
import LogOut from "lucide-react-native/icons/log-out";
import Slice from "lucide-react-native/icons/slice";
import Spline from "lucide-react-native/icons/spline";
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
import { createThemedStyles, sizes, spacing } from "@/theme";

const MILESTONE_ICONS: Record<MilestoneType, LucideIcon> = {
  in_room: LogIn,
  time_out: Hand,
  incision: Slice,
  closure: Spline,
  out_room: LogOut,
  custom: Flag,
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
          <Icon icon={Check} color="success" size={sizes.iconLarge} />
        ) : (
          <Icon
            icon={MILESTONE_ICONS[type]}
            color={color}
            size={sizes.iconLarge}
          />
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
