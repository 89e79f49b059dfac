import { groupItemsByKind } from "@/lib/cards/cardItems";
import {
  CARD_FIELD_LABELS,
  formatSurgeon,
  ITEM_KIND_LABELS,
  listFilledFields,
} from "@/lib/cards/cardLabels";
import type { Card, CardItem } from "@/lib/cards/cardSchema";
import { joinDetails } from "@/lib/joinDetails";
import {
  getSectionQuantity,
  PICK_SECTION_LABELS,
} from "@/lib/pick-lists/pickList";

import { type Html, html, type HtmlValue } from "./html";
import {
  type PrintContext,
  renderAlert,
  renderDocument,
  renderFacts,
  renderGroupRow,
  renderItemDetails,
  renderMultilineText,
  renderQuantity,
  renderTable,
} from "./printLayout";

export function buildCardHtml(card: Card, context: PrintContext): string {
  const { formatDate } = context.dateFormat;
  return renderDocument(
    {
      documentType: "Preference card",
      title: card.procedure,
      subtitle: joinDetails(
        formatSurgeon(card),
        card.specialty,
        card.facilityName,
      ),
      status: joinDetails(
        `Updated ${formatDate(card.updatedAt)}`,
        card.verifiedAt && `Checked ${formatDate(card.verifiedAt)}`,
      ),
      body: [
        renderAlert(card.alertText),
        renderFacts(
          listFilledFields(card, ["gloveSize", "hand", "music"]),
          "large",
        ),
        renderFacts(
          listFilledFields(card, ["positionNotes", "skinPreparation"]),
          "regular",
        ),
        renderItems(card),
        renderSteps(card),
        renderNotes(card),
      ],
    },
    context,
  );
}

function renderItems({ items, procedure, surgeonName }: Card): HtmlValue {
  if (items.length === 0) return null;
  const columns = [
    // The header row repeats on each page, so a loose second page still names its card.
    {
      title: joinDetails(procedure, surgeonName),
      width: "45%",
      className: "running-title",
    },
    { title: PICK_SECTION_LABELS.open, width: "7%", className: "count" },
    { title: PICK_SECTION_LABELS.hold, width: "10%", className: "count" },
    { title: "Dose and notes" },
  ];
  const rows = groupItemsByKind(items).map((group) => [
    renderGroupRow(ITEM_KIND_LABELS[group.kind].plural, columns.length),
    group.items.map(renderItemRow),
  ]);
  return renderTable("grouped", columns, rows);
}

function renderItemRow(item: CardItem): Html {
  return html`<tr>
    <td>${item.name}</td>
    <td class="count">
      ${renderQuantity(getSectionQuantity(item, "open"), "open")}
    </td>
    <td class="count">
      ${renderQuantity(getSectionQuantity(item, "hold"), "hold")}
    </td>
    <td>${renderItemDetails(item)}</td>
  </tr>`;
}

function renderSteps({ steps }: Card): HtmlValue {
  const entries = steps.map(
    (step) => html`<li>${renderMultilineText(step.text)}</li>`,
  );
  return (
    steps.length > 0 &&
    html`<h2>Steps</h2>
      <ol>
        ${entries}
      </ol>`
  );
}

function renderNotes({ notes }: Card): HtmlValue {
  return (
    notes &&
    html`<h2>${CARD_FIELD_LABELS.notes}</h2>
      <p class="paragraph">${renderMultilineText(notes)}</p>`
  );
}
