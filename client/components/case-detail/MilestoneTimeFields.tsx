import { addMinutes } from "date-fns/addMinutes";
import { type ReactElement, useState } from "react";

import { Chip } from "@/components/Chip";
import { DateTimeField } from "@/components/DateTimeField";
import { WrappingRow } from "@/components/WrappingRow";
import { resolveMilestoneTime } from "@/lib/cases/milestoneTime";

// In pairs, so that a narrow screen wraps them evenly.
const QUICK_OFFSET_PAIRS = [
  [
    { label: "−5 min", offsetMin: -5 },
    { label: "−1 min", offsetMin: -1 },
  ],
  [
    { label: "+1 min", offsetMin: 1 },
    { label: "+5 min", offsetMin: 5 },
  ],
];

interface MilestoneTimeFieldsProps {
  value: Date;
  /** The start of the case. */
  startAt: string;
  onChange: (value: Date) => void;
}

/** A picked time moves to the nearest plausible day, until the user picks the day themselves. */
export function MilestoneTimeFields({
  value,
  startAt,
  onChange,
}: MilestoneTimeFieldsProps): ReactElement {
  const [hasPickedDay, setHasPickedDay] = useState(false);

  function changeTime(time: Date): void {
    const context = { current: value, startAt, now: new Date() };
    onChange(hasPickedDay ? time : resolveMilestoneTime(time, context));
  }

  function changeDay(day: Date): void {
    setHasPickedDay(true);
    onChange(day);
  }

  return (
    <>
      <WrappingRow>
        <DateTimeField
          label="Time"
          mode="time"
          value={value}
          onChange={changeTime}
        />
        <DateTimeField
          label="Date"
          mode="date"
          value={value}
          onChange={changeDay}
        />
      </WrappingRow>
      <WrappingRow>
        {QUICK_OFFSET_PAIRS.map((pair, index) => (
          <WrappingRow key={index}>
            {pair.map(({ label, offsetMin }) => (
              <Chip
                key={label}
                label={label}
                onPress={() => onChange(addMinutes(value, offsetMin))}
              />
            ))}
          </WrappingRow>
        ))}
      </WrappingRow>
    </>
  );
}
