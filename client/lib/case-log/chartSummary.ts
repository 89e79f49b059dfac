import { formatCount } from "@/lib/formatCount";

interface ChartBar {
  label: string;
  caseCount: number;
}

/** Returns what a screen reader says for a chart: "By role. 9 cases. Highest: First scrub, with 6." */
export function summarizeChart(
  title: string,
  bars: readonly ChartBar[],
): string {
  const counts = bars.map(({ caseCount }) => caseCount);
  const totalCount = counts.reduce((sum, count) => sum + count, 0);
  const maxCount = Math.max(...counts);
  const [highestBar, ...tiedBars] = bars.filter(
    ({ caseCount }) => caseCount === maxCount,
  );
  const totalText = `${title}. ${formatCount(totalCount, "case")}.`;
  if (!highestBar || totalCount === 0) return totalText;
  const tieText =
    tiedBars.length > 0 ? ` and ${formatCount(tiedBars.length, "other")}` : "";
  return `${totalText} Highest: ${highestBar.label}${tieText}, with ${maxCount}.`;
}
