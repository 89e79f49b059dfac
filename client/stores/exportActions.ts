import type { Card } from "@/lib/cards/cardSchema";
import type { LogEntry } from "@/lib/case-log/logEntries";
import { toDayKey } from "@/lib/cases/calendarDays";
import { createCheckpoint } from "@/lib/checkpoint";
import { buildCardsCsv } from "@/lib/export/cardsCsv";
import { buildCaseLogCsv } from "@/lib/export/caseLogCsv";

import { getServices } from "./runtime";

export async function shareCardsCsv(cards: readonly Card[]): Promise<void> {
  await shareCsv("cards", await buildCardsCsv(cards, createCheckpoint()));
}

export async function shareCaseLogCsv(
  entries: readonly LogEntry[],
): Promise<void> {
  await shareCsv(
    "case-log",
    await buildCaseLogCsv(entries, createCheckpoint()),
  );
}

function shareCsv(subject: string, content: string): Promise<void> {
  const fileName = `scrubset-${subject}-${toDayKey(new Date())}.csv`;
  return getServices().sharing.shareCsv(fileName, content);
}
