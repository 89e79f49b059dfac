import type { Card } from "@/lib/cards/cardSchema";
import { getDateFormat } from "@/lib/dateFormat";
import { buildCardHtml } from "@/lib/print/cardHtml";
import { getPaperSize } from "@/lib/print/paperSize";
import type { PrintContext } from "@/lib/print/printLayout";
import type { Printer } from "@/services/types";

import { useAsyncAction } from "./useAsyncAction";
import { useServices } from "./useServices";

export interface PrintActions {
  print: () => void;
  sharePdf: () => void;
  isRunning: boolean;
}

/** Returns actions that build a document on the region's paper size, and report their own errors. */
export function usePrintActions(
  fileName: string,
  buildHtml: (context: PrintContext) => string | Promise<string>,
): PrintActions {
  const { printer, getLocaleSettings } = useServices();
  const { run, isRunning } = useAsyncAction(async (method: keyof Printer) => {
    const localeSettings = getLocaleSettings();
    const html = await buildHtml({
      now: new Date(),
      dateFormat: getDateFormat(localeSettings),
    });
    const paperSize = getPaperSize(localeSettings.regionCode);
    await printer[method]({ fileName, html, paperSize });
  });
  return {
    print: () => run("print"),
    sharePdf: () => run("sharePdf"),
    isRunning,
  };
}

export function useCardPrintActions(card: Card): PrintActions {
  const fileName = [card.procedure, card.surgeonName]
    .filter(Boolean)
    .join(" - ");
  return usePrintActions(fileName, (context) => buildCardHtml(card, context));
}
