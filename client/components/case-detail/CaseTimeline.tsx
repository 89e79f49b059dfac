import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { BadgeRow } from "@/components/BadgeRow";
import { Banner } from "@/components/Banner";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { SectionTitle } from "@/components/SectionTitle";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useTimeColumnWidth } from "@/hooks/useTimeColumnWidth";
import { toDayKey } from "@/lib/cases/calendarDays";
import { getCaseDuration, getMinutesBetween } from "@/lib/cases/caseDuration";
import { getMilestoneLabel } from "@/lib/cases/caseLabels";
import type { Case, Milestone } from "@/lib/cases/caseSchema";
import { formatDuration } from "@/lib/formatDuration";
import { joinDetails } from "@/lib/joinDetails";

interface CaseTimelineProps {
  surgicalCase: Case;
  timeline: readonly Milestone[];
  onEdit: (milestone: Milestone) => void;
}

export function CaseTimeline({
  surgicalCase,
  timeline,
  onEdit,
}: CaseTimelineProps): ReactElement {
  const { isOutBeforeIn } = getCaseDuration(surgicalCase, timeline);
  return (
    <>
      <SectionTitle variant="overline" title="Timeline" />
      {isOutBeforeIn && (
        <Banner
          tone="warning"
          title="Patient out is before Patient in room"
          message="Correct one of the times. Until then the log shows the planned duration."
        />
      )}
      <ListGroup>
        {timeline.map((milestone, index) => (
          <TimelineRow
            key={milestone.id}
            milestone={milestone}
            previousAt={timeline[index - 1]?.at}
            isOnStartDay={
              toDayKey(milestone.at) === toDayKey(surgicalCase.startAt)
            }
            isFlagged={
              isOutBeforeIn &&
              (milestone.type === "in_room" || milestone.type === "out_room")
            }
            onEdit={onEdit}
          />
        ))}
      </ListGroup>
    </>
  );
}

interface TimelineRowProps extends Pick<CaseTimelineProps, "onEdit"> {
  milestone: Milestone;
  previousAt: string | undefined;
  isOnStartDay: boolean;
  isFlagged: boolean;
}

function TimelineRow({
  milestone,
  previousAt,
  isOnStartDay,
  isFlagged,
  onEdit,
}: TimelineRowProps): ReactElement {
  const { formatTime, formatShortDay } = useDateFormat();
  const timeWidth = useTimeColumnWidth();
  const label = getMilestoneLabel(milestone);
  const time = formatTime(milestone.at);
  const day = isOnStartDay ? null : formatShortDay(milestone.at);
  const gapMin = previousAt ? getMinutesBetween(previousAt, milestone.at) : 0;
  return (
    <ListRow
      aria-label={joinDetails(
        `Edit ${label} at ${time}`,
        day,
        isFlagged && "Check time",
      )}
      title={label}
      subtitle={day}
      leading={
        <AppText
          variant="bodyStrong"
          color="accentText"
          isTabular
          style={{ minWidth: timeWidth }}
        >
          {time}
        </AppText>
      }
      trailing={
        gapMin > 0 && (
          <AppText
            variant="detail"
            color="textMuted"
          >{`+${formatDuration(gapMin)}`}</AppText>
        )
      }
      hasChevron
      onPress={() => onEdit(milestone)}
    >
      <BadgeRow>
        {isFlagged && (
          <Badge icon="triangle-alert" label="Check time" color="warning" />
        )}
      </BadgeRow>
    </ListRow>
  );
}
