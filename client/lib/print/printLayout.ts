import type { LabelledValue } from "@/lib/cards/cardLabels";
import type { CardItem } from "@/lib/cards/cardSchema";
import type { DateFormat } from "@/lib/dateFormat";
import { joinDetails } from "@/lib/joinDetails";
import type { PickSection } from "@/lib/pick-lists/pickList";

import { type Html, html, type HtmlValue } from "./html";
import { PRINT_STYLES } from "./printStyles";

export interface PrintContext {
  now: Date;
  dateFormat: DateFormat;
}

interface PageContent {
  documentType: string;
  title: string;
  subtitle: string;
  /** Shown before the print date. */
  status?: string;
  body: HtmlValue;
}

export interface TableColumn {
  title: string;
  /** A CSS length. Columns without one share the remaining width. */
  width?: string;
  className?: string;
}

/** Returns a complete HTML document that loads nothing and runs no script. */
export function renderDocument(
  content: PageContent,
  { now, dateFormat }: PrintContext,
): string {
  const printDate = `Printed ${dateFormat.formatDate(now)}`;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${content.title}</title>
        ${PRINT_STYLES}
      </head>
      <body>
        <header>
          <div class="masthead">
            <span class="label">${content.documentType}</span>
            <span>${joinDetails(content.status, printDate, "Scrubset")}</span>
          </div>
          <h1>${content.title}</h1>
          <p class="subtitle">${content.subtitle}</p>
        </header>
        ${content.body}
      </body>
    </html>`.markup;
}

export function renderMultilineText(text: string | null): Html {
  return html`<span class="multiline">${text}</span>`;
}

export function renderAlert(text: string | null): HtmlValue {
  return (
    text &&
    html`<p class="alert">
      <span class="label">Alert</span>${renderMultilineText(text)}
    </p>`
  );
}

/** Renders `facts` side by side. */
export function renderFacts(
  facts: readonly LabelledValue[],
  size: "large" | "regular",
): HtmlValue {
  const cells = facts.map(
    ({ label, value }) =>
      html`<div>
        <dt class="label">${label}</dt>
        <dd>${renderMultilineText(value)}</dd>
      </div>`,
  );
  return cells.length > 0 && html`<dl class="facts ${size}">${cells}</dl>`;
}

export function renderTable(
  className: string,
  columns: readonly TableColumn[],
  rows: HtmlValue,
): Html {
  const headers = columns.map(
    ({ title, width = "auto", className }) =>
      html`<th class="${className}" style="width: ${width}">${title}</th>`,
  );
  return html`<table class="${className}">
    <thead>
      <tr>
        ${headers}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

export function renderGroupRow(title: HtmlValue, columnCount: number): Html {
  return html`<tr class="group">
    <th colspan="${columnCount}">${title}</th>
  </tr>`;
}

/** A held count names itself, because its column or section may have begun on an earlier page. */
export function renderQuantity(
  quantity: number,
  section: PickSection,
): HtmlValue {
  if (quantity === 0) return null;
  const label = section === "hold" && html`<span class="muted">hold</span>`;
  return html`${label} ×${quantity}`;
}

/** A dose is printed exactly as typed, before the note. */
export function renderItemDetails({ dose, note }: CardItem): Html {
  const separator = dose && note && " · ";
  return html`<strong>${dose}</strong>${separator}${renderMultilineText(note)}`;
}
