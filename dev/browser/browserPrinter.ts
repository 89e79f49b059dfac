import type { PrintDocument, Printer } from "@/services/types";

import { recordPreviewOutput } from "./previewSettings";

async function openPrintDialog(printDocument: PrintDocument): Promise<void> {
  recordPreviewOutput("printedDocument", printDocument);
  const frame = document.createElement("iframe");
  frame.hidden = true;
  frame.sandbox.add("allow-same-origin", "allow-modals");
  frame.srcdoc = printDocument.html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener("afterprint", () => frame.remove());
  frame.contentWindow?.print();
}

/** A browser saves a PDF from its print dialog. */
export const browserPrinter: Printer = {
  printDocument: openPrintDialog,
  sharePdf: openPrintDialog,
};
