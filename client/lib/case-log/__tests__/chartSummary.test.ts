import { summarizeChart } from "@/lib/case-log/chartSummary";

it.each([
  [[2, 6, 1], "By role. 9 cases. Highest: Bar 2, with 6."],
  [[3, 1, 3], "By role. 7 cases. Highest: Bar 1 and 1 other, with 3."],
  [[0, 0], "By role. 0 cases."],
])("summarizes the counts %j as %s", (counts, expected) => {
  const bars = counts.map((caseCount, index) => ({
    label: `Bar ${index + 1}`,
    caseCount,
  }));

  expect(summarizeChart("By role", bars)).toBe(expected);
});
