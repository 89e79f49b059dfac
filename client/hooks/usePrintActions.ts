import type { Card } from "@/lib/cards/cardSchema";
import { getDateFormat } from "@/lib/dateFormat";
import { buildCardHtml } from "@/lib/print/cardHtml";
import { getPaperSize } from "@/lib/print/paperSize";
import type { PrintContext } from "@/lib/print/printLayout";
import type { Printer } from "@/services/types";

import { useAsyncAction } from "./useAsyncAction";
import { useServices } from "./useServices";

// In code points. A file name holds 255 bytes, and a code point takes up to four.
const MAX_FILE_NAME_LENGTH = 62;

export interface PrintActions {
  printDocument: () => void;
  sharePdf: () => void;
  isRunning: boolean;
}

/** Returns actions that build a document on the region's paper size, and report their own errors. */
export function usePrintActions(
  title: string,
  buildHtml: (context: PrintContext) => string | Promise<string>,
): PrintActions {
  const { printer, getLocaleSettings } = useServices();
  const { runAction, isRunning } = useAsyncAction(
    async (method: keyof Printer) => {
      const localeSettings = getLocaleSettings();
      const html = await buildHtml({
        now: new Date(),
        dateFormat: getDateFormat(localeSettings),
      });
      const paperSize = getPaperSize(localeSettings.regionCode);
      const fileName = [...title].slice(0, MAX_FILE_NAME_LENGTH).join("");
      await printer[method]({ fileName, html, paperSize });
    },
  );
  return {
    printDocument: () => runAction("printDocument"),
    sharePdf: () => runAction("sharePdf"),
    isRunning,
  };
}

export function useCardPrintActions(card: Card): PrintActions {
  const title = [card.procedure, card.surgeonName].filter(Boolean).join(" - ");
  return usePrintActions(title, (context) => buildCardHtml(card, context));
}
