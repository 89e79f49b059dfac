import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { Panel } from "@/components/Panel";
import { useDateFormat } from "@/hooks/useDateFormat";
import { summarizeChart } from "@/lib/case-log/chartSummary";
import {
  CHART_MONTH_COUNT,
  type MonthCount,
} from "@/lib/case-log/logStatistics";
import { formatCount } from "@/lib/formatCount";
import { createThemedStyles, sizes, spacing } from "@/theme";

const TITLE = "Cases per month";
const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 2;
// The columns cannot grow, so their text scales less than the rest of the app's.
const COLUMN_MAX_FONT_SCALE = 1.3;

/** A bar chart of the latest months; its buttons page through earlier ones. */
export function MonthChart({
  monthCounts,
}: {
  monthCounts: readonly MonthCount[];
}): ReactElement {
  const styles = useStyles();
  const { formatMonth } = useDateFormat();
  const [requestedOffset, setRequestedOffset] = useState(0);
  const maxOffset = Math.max(0, monthCounts.length - CHART_MONTH_COUNT);
  const offset = Math.min(Math.max(requestedOffset, 0), maxOffset);
  const visibleCounts = monthCounts.slice(
    maxOffset - offset,
    monthCounts.length - offset,
  );
  const maxCount = Math.max(
    1,
    ...monthCounts.map(({ caseCount }) => caseCount),
  );
  const years = new Set(
    visibleCounts.map(({ monthStart }) => new Date(monthStart).getFullYear()),
  );
  const summary = summarizeChart(
    TITLE,
    visibleCounts.map(({ monthStart, caseCount }) => ({
      label: formatMonth(monthStart),
      caseCount,
    })),
  );
  return (
    <Panel>
      <View style={styles.header}>
        <AppText
          role="heading"
          aria-level={2}
          aria-label={summary}
          variant="overline"
          color="textMuted"
          style={styles.title}
        >
          {TITLE}
        </AppText>
        <View style={styles.pager}>
          {maxOffset > 0 && (
            <IconButton
              icon="chevron-left"
              label="Earlier months"
              variant="plain"
              isDisabled={offset === maxOffset}
              onPress={() => setRequestedOffset(offset + CHART_MONTH_COUNT)}
            />
          )}
          <AppText variant="caption" color="textMuted">
            {Array.from(years).join("–")}
          </AppText>
          {maxOffset > 0 && (
            <IconButton
              icon="chevron-right"
              label="Later months"
              variant="plain"
              isDisabled={offset === 0}
              onPress={() => setRequestedOffset(offset - CHART_MONTH_COUNT)}
            />
          )}
        </View>
      </View>
      <View style={styles.columns}>
        {visibleCounts.map((count) => (
          <MonthColumn
            key={count.monthStart}
            {...count}
            maxCount={maxCount}
            isLatest={count === monthCounts.at(-1)}
          />
        ))}
      </View>
    </Panel>
  );
}

interface MonthColumnProps extends MonthCount {
  maxCount: number;
  isLatest: boolean;
}

function MonthColumn({
  monthStart,
  caseCount,
  maxCount,
  isLatest,
}: MonthColumnProps): ReactElement {
  const styles = useStyles();
  const { formatMonth, formatShortMonth } = useDateFormat();
  const height = Math.max(
    MIN_BAR_HEIGHT,
    (MAX_BAR_HEIGHT * caseCount) / maxCount,
  );
  const textProps = {
    variant: "detail",
    color: "textMuted",
    maxFontSizeMultiplier: COLUMN_MAX_FONT_SCALE,
  } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatMonth(monthStart)}: ${formatCount(caseCount, "case")}`}
      style={styles.column}
    >
      <AppText {...textProps}>{caseCount}</AppText>
      <View style={[styles.bar, !isLatest && styles.earlierBar, { height }]} />
      <AppText {...textProps}>{formatShortMonth(monthStart)}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  title: { flexGrow: 1, flexBasis: "34%" },
  // The buttons keep their touch targets without making the title row taller.
  pager: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    marginVertical: -spacing.md,
  },
  columns: {
    minHeight: MAX_BAR_HEIGHT + 48,
    flexDirection: "row",
    alignItems: "flex-end",
  },
  column: { flex: 1, alignItems: "center", gap: spacing.xs },
  bar: {
    width: "82%",
    maxWidth: 56,
    borderRadius: 6,
    backgroundColor: colors.accentFill,
  },
  earlierBar: { opacity: 0.55 },
}));
