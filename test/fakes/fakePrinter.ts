import type { PrintDocument, Printer } from "@/services/types";

interface FakePrinter extends Printer {
  readonly printedDocuments: PrintDocument[];
  readonly sharedDocuments: PrintDocument[];
}

export function createFakePrinter(): FakePrinter {
  const printedDocuments: PrintDocument[] = [];
  const sharedDocuments: PrintDocument[] = [];
  return {
    printedDocuments,
    sharedDocuments,
    async printDocument(document) {
      printedDocuments.push(document);
    },
    async sharePdf(document) {
      sharedDocuments.push(document);
    },
  };
}
