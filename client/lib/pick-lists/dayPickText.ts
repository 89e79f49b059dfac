import type { Card } from "@/lib/cards/cardSchema";
import { formatRoomAndTime } from "@/lib/cases/caseLabels";
import type { Case } from "@/lib/cases/caseSchema";
import { findLinkedCard } from "@/lib/cases/linkedCard";
import type { DateFormat } from "@/lib/dateFormat";
import { joinDetails } from "@/lib/joinDetails";

import type { CasePickLine } from "./dayPickList";

function joinLines(lines: readonly string[]): string | null {
  return lines.length === 0 ? null : lines.join("\n");
}

/** Returns a line such as "OR 3 · 08:00 ×2 · picked" for each source. */
export function describeSources(
  sources: readonly CasePickLine[],
  dateFormat: DateFormat,
): string | null {
  return joinLines(
    sources.map(({ surgicalCase, line }) =>
      joinDetails(
        `${formatRoomAndTime(surgicalCase, dateFormat)} ×${line.quantity}`,
        line.item.note,
        line.status,
      ),
    ),
  );
}

/** Returns a line such as "OR 3 · 08:00: Latex-free" for each case whose card has an alert. */
export function describeAlerts(
  dayCases: readonly Case[],
  cards: ReadonlyMap<string, Card>,
  dateFormat: DateFormat,
): string | null {
  return joinLines(
    dayCases.flatMap((dayCase) => {
      const alertText = findLinkedCard(dayCase, cards)?.alertText;
      return alertText
        ? `${formatRoomAndTime(dayCase, dateFormat)}: ${alertText}`
        : [];
    }),
  );
}

export function describeCasesWithoutCard(
  dayCases: readonly Case[],
  cards: ReadonlyMap<string, Card>,
  dateFormat: DateFormat,
): string | null {
  return joinLines(
    dayCases
      .filter((dayCase) => !findLinkedCard(dayCase, cards))
      .map(
        (dayCase) =>
          `${formatRoomAndTime(dayCase, dateFormat)}: ${dayCase.procedure}`,
      ),
  );
}
