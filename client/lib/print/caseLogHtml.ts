import type { LogEntry } from "@/lib/case-log/logEntries";
import {
  groupByField,
  groupByMonth,
  type GroupField,
} from "@/lib/case-log/logGroups";
import {
  getLogTotals,
  getMedianDurations,
  type LogTotals,
} from "@/lib/case-log/logStatistics";
import { formatOperatingRoom } from "@/lib/cases/operatingRoom";
import type { Checkpoint } from "@/lib/checkpoint";
import type { DateFormat } from "@/lib/dateFormat";
import { formatCount } from "@/lib/formatCount";
import { formatDuration } from "@/lib/formatDuration";

import { type Html, html, type HtmlValue } from "./html";
import {
  type PrintContext,
  renderDocument,
  renderFacts,
  renderGroupRow,
  renderTable,
  type TableColumn,
} from "./printLayout";

const ENTRY_COLUMNS: TableColumn[] = [
  { title: "Date", width: "9%" },
  { title: "Procedure" },
  { title: "Surgeon", width: "17%" },
  { title: "Role", width: "14%" },
  { title: "OR", width: "9%" },
  { title: "Duration", width: "16%", className: "number" },
];

export interface PrintableCaseLog {
  /** Latest first. */
  entries: readonly LogEntry[];
  filterDescription: string;
}

export async function buildCaseLogHtml(
  { entries, filterDescription }: PrintableCaseLog,
  context: PrintContext,
  checkpoint: Checkpoint,
): Promise<string> {
  const entryTable = await renderEntries(
    entries,
    context.dateFormat,
    checkpoint,
  );
  return renderDocument(
    {
      documentType: "Completed cases",
      title: "Case log",
      subtitle: filterDescription,
      body: html`${renderTotals(entries)}
        <div class="side-by-side">
          <div>${renderGroupTotals(entries, "procedure", "By procedure")}</div>
          <div>
            ${renderGroupTotals(entries, "ownerRole", "By role")}
            ${renderGroupTotals(entries, "specialty", "By specialty")}
          </div>
        </div>
        ${entryTable}`,
    },
    context,
  );
}

function formatTimeInRoom({ timedCaseCount, timedMinutes }: LogTotals): string {
  return timedCaseCount > 0 ? formatDuration(timedMinutes) : "–";
}

function renderTotals(entries: readonly LogEntry[]): HtmlValue {
  const totals = getLogTotals(entries);
  const medians = getMedianDurations(entries);
  const plannedCount = totals.caseCount - totals.timedCaseCount;
  const footnote = `Time totals leave out ${formatCount(plannedCount, "case")} with only a planned duration.`;
  return [
    renderFacts(
      [
        { label: "Cases", value: String(totals.caseCount) },
        { label: "Time in room", value: formatTimeInRoom(totals) },
        {
          label: "Median case",
          value: medians ? formatDuration(medians.actualMin) : "–",
        },
        {
          label: "Time Out logged",
          value:
            totals.timeOutPercent === null ? "–" : `${totals.timeOutPercent}%`,
        },
      ],
      "large",
    ),
    plannedCount > 0 && html`<p class="muted compact">${footnote}</p>`,
  ];
}

function renderGroupTotals(
  entries: readonly LogEntry[],
  field: GroupField,
  title: string,
): HtmlValue {
  const groups = groupByField(entries, field);
  if (groups.every((group) => group.label === null)) return null;
  const columns = [
    { title },
    { title: "Cases", width: "16%", className: "number" },
    { title: "In room", width: "26%", className: "number" },
  ];
  const rows = groups.map(
    (group) =>
      html`<tr>
        <td>${group.label ?? "Not recorded"}</td>
        <td class="number">${group.entries.length}</td>
        <td class="number">${formatTimeInRoom(getLogTotals(group.entries))}</td>
      </tr>`,
  );
  return renderTable("compact", columns, rows);
}

async function renderEntries(
  entries: readonly LogEntry[],
  dateFormat: DateFormat,
  checkpoint: Checkpoint,
): Promise<HtmlValue> {
  const rows: Html[] = [];
  const months = groupByMonth(entries);
  for (const [index, month] of months.entries()) {
    const caseCount = formatCount(month.entries.length, "case");
    const title = html`${dateFormat.formatMonth(month.monthStart)}
      <span class="muted compact">· ${caseCount}</span>`;
    rows.push(renderGroupRow(title, ENTRY_COLUMNS.length));
    for (const entry of month.entries) {
      rows.push(renderEntry(entry, dateFormat));
      await checkpoint(index / months.length);
    }
  }
  return rows.length > 0 && renderTable("grouped compact", ENTRY_COLUMNS, rows);
}

function renderEntry(
  { surgicalCase, duration }: LogEntry,
  dateFormat: DateFormat,
): Html {
  const plannedLabel =
    duration.isPlanned && html`<span class="muted">planned</span>`;
  return html`<tr>
    <td>${dateFormat.formatShortDate(surgicalCase.startAt)}</td>
    <td>${surgicalCase.procedure}</td>
    <td>${surgicalCase.surgeonName}</td>
    <td>${surgicalCase.ownerRole}</td>
    <td>${formatOperatingRoom(surgicalCase.orName)}</td>
    <td class="number">${plannedLabel} ${formatDuration(duration.minutes)}</td>
  </tr>`;
}
