import { EMPTY_CARD_CONTENT } from "@/lib/cards/cardContent";
import type { CardContent } from "@/lib/cards/cardSchema";
import type { Checkpoint } from "@/lib/checkpoint";

import {
  type CardDraft,
  findDraftError,
  findDraftWarning,
  getDraftKey,
  getDuplicateKey,
} from "./cardDrafts";
import { addCardDetails, addItemOrStep } from "./cardRows";
import { type ColumnLayout, getDataRows, hasItemColumn } from "./columnLayouts";
import { getDefaultProcedure, type ImportDefaults } from "./importDefaults";
import type { RowValues } from "./importFields";
import type {
  ImportProblem,
  ProblemReporter,
  RowLocation,
} from "./importProblems";
import { describeAmbiguousCounts } from "./itemCounts";
import { checkMangledCells } from "./mangledCells";
import { findRowKind, type RowKind } from "./rowKinds";
import { RowMapper } from "./rowMapper";

export interface PreviewCard {
  /** The id that the card is saved under, so that retrying a save cannot duplicate it. */
  id: string;
  content: CardContent;
  /** Whether the user has a card for the same surgeon and procedure. */
  isExisting: boolean;
}

export interface ImportPreview {
  cards: PreviewCard[];
  problems: ImportProblem[];
  mangledSizeCount: number;
  /** Whether some rows take their surgeon from the defaults. */
  isSurgeonMissing: boolean;
  /** The sheets in which some rows take their procedure from the defaults. */
  sheetNamesMissingProcedure: Set<string | null>;
}

export interface ImportOptions {
  defaults: ImportDefaults;
  shouldRestoreSizes: boolean;
  existingCards: readonly CardContent[];
  createId: () => string;
}

/** Turns the mapped rows into valid cards, and lists what is left out or doubtful. */
export async function buildImportPreview(
  layouts: readonly ColumnLayout[],
  options: ImportOptions,
  checkpoint: Checkpoint,
): Promise<ImportPreview> {
  const builder = new PreviewBuilder(options);
  const sheets = layouts.flatMap((layout) =>
    layout.sheets.map((sheet) => ({ sheet, layout })),
  );
  const totalRowCount = sheets.reduce(
    (count, { sheet }) => count + sheet.rows.length,
    0,
  );
  let rowCount = 0;
  for (const { sheet, layout } of sheets) {
    if (!hasItemColumn(layout)) {
      builder.skipSheet(sheet.name);
      continue;
    }
    const sheetName = sheet.name;
    const mapper = new RowMapper(sheet, layout, (rowNumber) =>
      builder.createReporter({ sheetName, rowNumber }),
    );
    for (const row of getDataRows(sheet, layout)) {
      const values = mapper.mapRow(row);
      if (values)
        builder.addRow(values, { sheetName, rowNumber: row.rowNumber });
      rowCount += 1;
      await checkpoint(rowCount / totalRowCount);
    }
  }
  return builder.buildPreview(checkpoint);
}

export function hasMissingValues(preview: ImportPreview): boolean {
  return (
    preview.isSurgeonMissing || preview.sheetNamesMissingProcedure.size > 0
  );
}

class PreviewBuilder {
  private readonly draftsByKey = new Map<string, CardDraft>();
  private readonly kindsByText = new Map<string, RowKind | undefined>();
  private hasReportedAmbiguousCounts = false;
  private readonly preview: ImportPreview = {
    cards: [],
    problems: [],
    mangledSizeCount: 0,
    isSurgeonMissing: false,
    sheetNamesMissingProcedure: new Set(),
  };

  constructor(private readonly options: ImportOptions) {}

  skipSheet(sheetName: string | null): void {
    const reportProblem = this.createReporter({ sheetName, rowNumber: null });
    reportProblem("error", "This sheet has no Item column.");
  }

  addRow(rowValues: RowValues, location: RowLocation): void {
    const { createId, shouldRestoreSizes } = this.options;
    const reportProblem = this.createReporter(location);
    const draft = this.findOrCreateDraft(rowValues, location);
    if (!draft) {
      reportProblem("error", "The row has no procedure.");
      return;
    }
    this.checkAmbiguousCounts(rowValues, reportProblem);
    const { values, mangledSizeCount } = checkMangledCells(
      rowValues,
      shouldRestoreSizes,
      reportProblem,
    );
    this.preview.mangledSizeCount += mangledSizeCount;
    const kind = this.readKind(values.kind, reportProblem);
    if (kind === "card") draft.hasCardRow = true;
    addCardDetails(draft.content, values, reportProblem);
    addItemOrStep(draft.content, values, kind, { createId, reportProblem });
  }

  async buildPreview(checkpoint: Checkpoint): Promise<ImportPreview> {
    const { createId, existingCards } = this.options;
    const existingKeys = new Set<string>();
    for (const card of existingCards) {
      existingKeys.add(getDuplicateKey(card));
      await checkpoint(1);
    }
    for (const draft of this.draftsByKey.values()) {
      const { content, location } = draft;
      const error = findDraftError(draft);
      const reportProblem = this.createReporter(location);
      if (error) {
        reportProblem(
          "error",
          `The card that starts here is left out. ${error}`,
        );
      } else {
        const warning = findDraftWarning(draft);
        if (warning) reportProblem("warning", warning);
        const isExisting = existingKeys.has(getDuplicateKey(content));
        this.preview.cards.push({ id: createId(), content, isExisting });
      }
      await checkpoint(1);
    }
    return this.preview;
  }

  createReporter(location: RowLocation): ProblemReporter {
    return (severity, message) => {
      this.preview.problems.push({ ...location, severity, message });
    };
  }

  /** Reports only the first such row, since the cause is the column. */
  private checkAmbiguousCounts(
    values: RowValues,
    reportProblem: ProblemReporter,
  ): void {
    if (this.hasReportedAmbiguousCounts) return;
    const message = describeAmbiguousCounts(values);
    if (message) reportProblem("warning", message);
    this.hasReportedAmbiguousCounts = message !== null;
  }

  /** Reports each unknown kind once. */
  private readKind(
    text: string | undefined,
    reportProblem: ProblemReporter,
  ): RowKind | undefined {
    if (text === undefined) return undefined;
    if (this.kindsByText.has(text)) return this.kindsByText.get(text);
    const kind = findRowKind(text)?.value;
    this.kindsByText.set(text, kind);
    if (!kind) {
      reportProblem(
        "warning",
        `Cards have no “${text}” section. Its items go where their names suggest, or under Supplies.`,
      );
    }
    return kind;
  }

  private findOrCreateDraft(
    values: RowValues,
    location: RowLocation,
  ): CardDraft | null {
    const { defaults } = this.options;
    const { sheetName } = location;
    if (!values.surgeonName) this.preview.isSurgeonMissing = true;
    if (!values.procedure)
      this.preview.sheetNamesMissingProcedure.add(sheetName);
    const surgeonName = values.surgeonName ?? defaults.surgeonName.trim();
    const procedure =
      values.procedure ?? getDefaultProcedure(sheetName, defaults).trim();
    if (procedure === "") return null;

    const key = getDraftKey(
      values.cardNumber,
      values.facilityName,
      surgeonName,
      procedure,
    );
    const draft = this.draftsByKey.get(key) ?? {
      content: {
        ...EMPTY_CARD_CONTENT,
        surgeonName: surgeonName || null,
        procedure,
        items: [],
        steps: [],
      },
      location,
      hasCardRow: false,
    };
    this.draftsByKey.set(key, draft);
    return draft;
  }
}
