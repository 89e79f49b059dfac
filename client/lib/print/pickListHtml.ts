import { compareStartAscending } from "@/lib/cases/caseInterval";
import type { Case } from "@/lib/cases/caseSchema";
import { formatOperatingRoom } from "@/lib/cases/operatingRoom";
import type { DateFormat } from "@/lib/dateFormat";
import { formatCount } from "@/lib/formatCount";
import { joinDetails } from "@/lib/joinDetails";
import type { DayPickLine } from "@/lib/pick-lists/dayPickList";
import {
  describePickProgress,
  getPickProgress,
  PICK_SECTION_LABELS,
  PICK_SECTIONS,
  type PickLine,
} from "@/lib/pick-lists/pickList";

import { type Html, html, type HtmlValue } from "./html";
import {
  type PrintContext,
  renderAlert,
  renderDocument,
  renderGroupRow,
  renderItemDetails,
  renderQuantity,
  renderTable,
} from "./printLayout";

/** One case's pick list, or a day's if its lines have `sources`. */
export interface PrintablePickList {
  title: string;
  subtitle: string;
  lines: readonly (PickLine | DayPickLine)[];
  /** The alert of the case's card. */
  alertText?: string | null;
}

export function buildPickListHtml(
  pickList: PrintablePickList,
  context: PrintContext,
): string {
  const { title, subtitle, lines, alertText = null } = pickList;
  return renderDocument(
    {
      documentType: "Pick list",
      title,
      subtitle,
      status: describePickProgress(getPickProgress(lines)),
      body: [
        renderAlert(alertText),
        renderCases(getSourceCases(lines), context.dateFormat),
        renderLines(pickList, context.dateFormat),
      ],
    },
    context,
  );
}

function getSourceCases(lines: PrintablePickList["lines"]): Case[] {
  const sources = lines.flatMap((line) =>
    "sources" in line ? line.sources : [],
  );
  return [...new Set(sources.map((source) => source.surgicalCase))].sort(
    compareStartAscending,
  );
}

function formatCaseSlot(
  { startAt, orName }: Case,
  dateFormat: DateFormat,
): string {
  return `${dateFormat.formatTime(startAt)} ${formatOperatingRoom(orName)}`;
}

function renderCases(
  cases: readonly Case[],
  dateFormat: DateFormat,
): HtmlValue {
  const columns = [
    { title: "Case", width: "20%" },
    { title: "Procedure" },
    { title: "Surgeon", width: "30%" },
  ];
  const rows = cases.map(
    (surgicalCase) =>
      html`<tr>
        <th>${formatCaseSlot(surgicalCase, dateFormat)}</th>
        <td>${surgicalCase.procedure}</td>
        <td>${surgicalCase.surgeonName}</td>
      </tr>`,
  );
  return cases.length > 0 && renderTable("roomy", columns, rows);
}

function renderLines(
  { title, lines }: PrintablePickList,
  dateFormat: DateFormat,
): Html {
  const isDayList = lines.some((line) => "sources" in line);
  const columns = [
    { title: "", width: "18pt" },
    { title, width: "38%", className: "running-title" },
    { title: "Qty", width: "11%", className: "count" },
    { title: isDayList ? "Needed for" : "Dose and notes" },
  ];
  const rows = PICK_SECTIONS.map((section) => {
    const lineRows = lines
      .filter((line) => line.section === section)
      .map((line) => renderLine(line, dateFormat));
    const details = joinDetails(
      formatCount(lineRows.length, "item"),
      section === "hold" && "in the room, unopened",
    );
    const heading = html`${PICK_SECTION_LABELS[section]}
      <span class="muted compact">· ${details}</span>`;
    return (
      lineRows.length > 0 && [renderGroupRow(heading, columns.length), lineRows]
    );
  });
  return renderTable("grouped roomy", columns, rows);
}

function renderLine(
  line: PickLine | DayPickLine,
  dateFormat: DateFormat,
): Html {
  const checkmark = line.status === "picked" && "✓";
  const missingTag =
    line.status === "missing" && html`<span class="tag">Missing</span>`;
  const sources = "sources" in line && renderSources(line, dateFormat);
  return html`<tr>
    <td class="checkbox-cell"><span class="checkbox">${checkmark}</span></td>
    <td>${line.item.name} ${missingTag}</td>
    <td class="count">${renderQuantity(line.quantity, line.section)}</td>
    <td>${renderItemDetails(line.item)}${sources}</td>
  </tr>`;
}

function renderSources({ sources }: DayPickLine, dateFormat: DateFormat): Html {
  const descriptions = sources.map(({ surgicalCase, line }) => {
    const details = joinDetails(line.item.note, line.status);
    return html`<span class="source"
      >${formatCaseSlot(surgicalCase, dateFormat)}
      <strong>×${line.quantity}</strong>
      <span class="muted">${details}</span></span
    >`;
  });
  return html`<div class="compact">${descriptions}</div>`;
}
