import { File } from "expo-file-system";
import {
  type FilePrintOptions,
  printAsync,
  printToFileAsync,
} from "expo-print";
import { shareAsync } from "expo-sharing";

import { prepareExportFile } from "./cachedFiles";
import type { PrintDocument, Printer } from "./types";

const PAPER_SIZES_IN_POINTS = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
};

// Only iOS reads these. Android takes its margins from the document's `@page` rule.
const MARGINS_IN_POINTS = { top: 36, right: 36, bottom: 36, left: 36 };

function getPrintOptions({ html, paperSize }: PrintDocument): FilePrintOptions {
  return {
    html,
    ...PAPER_SIZES_IN_POINTS[paperSize],
    margins: MARGINS_IN_POINTS,
  };
}

/** iOS rejects `printAsync` when the user closes the print dialog. */
function isCancellation(error: unknown): boolean {
  return (
    error instanceof Error &&
    "code" in error &&
    error.code === "ERR_PRINT_INCOMPLETE"
  );
}

export const devicePrinter: Printer = {
  async printDocument(document) {
    try {
      await printAsync(getPrintOptions(document));
    } catch (error) {
      if (!isCancellation(error)) throw error;
    }
  },
  async sharePdf(document) {
    const { uri } = await printToFileAsync(getPrintOptions(document));
    const file = prepareExportFile(`${document.fileName}.pdf`);
    await new File(uri).move(file);
    await shareAsync(file.uri, {
      mimeType: "application/pdf",
      UTI: "com.adobe.pdf",
    });
  },
};
