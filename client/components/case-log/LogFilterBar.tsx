import type { ReactElement } from "react";

import { Chip } from "@/components/Chip";
import { ChipBar } from "@/components/ChipBar";
import { ChipScroller } from "@/components/ChipScroller";
import { DateTimeField } from "@/components/DateTimeField";
import { WrappingRow } from "@/components/WrappingRow";
import type { CaseLog } from "@/hooks/useCaseLog";
import {
  RANGE_PRESET_LABELS,
  RANGE_PRESETS,
  type RangePreset,
} from "@/lib/case-log/dateRanges";
import { FILTER_FIELDS, type FilterField } from "@/lib/case-log/logFilter";
import { groupByField } from "@/lib/case-log/logGroups";
import {
  type CustomRange,
  type LogSelection,
  setRangeBound,
} from "@/lib/case-log/logSelection";
import { parseDayKey, toDayKey } from "@/lib/cases/calendarDays";
import { formatCount } from "@/lib/formatCount";
import { showMenu } from "@/stores/overlayStore";

type RangeOption = RangePreset | "custom";

const RANGE_OPTIONS: { value: RangeOption; label: string }[] = [
  ...RANGE_PRESETS.map((value) => ({
    value,
    label: RANGE_PRESET_LABELS[value],
  })),
  { value: "custom", label: "Custom" },
];

const RANGE_BOUNDS = [
  { bound: "firstDayKey", label: "From" },
  { bound: "lastDayKey", label: "To" },
] as const;

const FIELD_LABELS: Record<FilterField, { name: string; any: string }> = {
  surgeonName: { name: "Surgeon", any: "All surgeons" },
  specialty: { name: "Specialty", any: "All specialties" },
  ownerRole: { name: "Role", any: "All roles" },
};

interface LogFilterBarProps {
  log: CaseLog;
  onChange: (selection: LogSelection) => void;
}

/** Returns the days that `log` currently covers. */
function toCustomRange({ filter, rangeEntries }: CaseLog): CustomRange {
  const now = Date.now();
  return {
    firstDayKey: toDayKey(
      filter.range?.firstDay ?? rangeEntries.at(-1)?.startTime ?? now,
    ),
    lastDayKey: toDayKey(
      filter.range?.lastDay ?? rangeEntries[0]?.startTime ?? now,
    ),
  };
}

export function LogFilterBar({
  log,
  onChange,
}: LogFilterBarProps): ReactElement {
  const { range } = log.selection;

  function changeRange(nextRange: LogSelection["range"]): void {
    onChange({ ...log.selection, range: nextRange });
  }

  return (
    <>
      <ChipBar<RangeOption>
        label="Date range"
        options={RANGE_OPTIONS}
        value={typeof range === "string" ? range : "custom"}
        onChange={(option) =>
          changeRange(option === "custom" ? toCustomRange(log) : option)
        }
      />
      {typeof range !== "string" && (
        <WrappingRow>
          {RANGE_BOUNDS.map(({ bound, label }) => (
            <DateTimeField
              key={bound}
              label={label}
              mode="date"
              value={parseDayKey(range[bound])}
              onChange={(day) =>
                changeRange(setRangeBound(range, bound, toDayKey(day)))
              }
            />
          ))}
        </WrappingRow>
      )}
      <ChipScroller>
        {FILTER_FIELDS.map((field) => (
          <FieldFilterChip
            key={field}
            field={field}
            log={log}
            onChange={onChange}
          />
        ))}
      </ChipScroller>
    </>
  );
}

function FieldFilterChip({
  field,
  log,
  onChange,
}: LogFilterBarProps & { field: FilterField }): ReactElement {
  const { name, any } = FIELD_LABELS[field];
  const value = log.selection[field];

  function showOptions(): void {
    const groups = groupByField(log.rangeEntries, field).filter(
      ({ label }) => label !== null,
    );
    const actions = [{ label: null, entries: log.rangeEntries }, ...groups].map(
      ({ label, entries }) => ({
        label: label ?? any,
        description: formatCount(entries.length, "case"),
        isSelected: label === value,
        onPress: () => onChange({ ...log.selection, [field]: label }),
      }),
    );
    showMenu({ title: name, actions });
  }

  return (
    <Chip
      label={value ?? name}
      accessibilityLabel={`${name}: ${value ?? any}`}
      icon={value === null ? "chevron-down" : "check"}
      isHighlighted={value !== null}
      onPress={showOptions}
    />
  );
}
