import type { ReactElement } from "react";

import { IconButton } from "@/components/IconButton";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { usePrintActions } from "@/hooks/usePrintActions";
import { createCheckpoint } from "@/lib/checkpoint";
import { formatCount } from "@/lib/formatCount";
import {
  buildCaseLogHtml,
  type PrintableCaseLog,
} from "@/lib/print/caseLogHtml";
import { shareCaseLogCsv } from "@/stores/exportActions";
import { showMenu } from "@/stores/overlayStore";

import { getPrintMenuActions } from "./printMenuActions";

export function ExportCaseLogButton(caseLog: PrintableCaseLog): ReactElement {
  const { entries } = caseLog;
  const printActions = usePrintActions("Case log", (context) =>
    buildCaseLogHtml(caseLog, context, createCheckpoint()),
  );
  const csvExport = useAsyncAction(() => shareCaseLogCsv(entries));

  function openMenu(): void {
    showMenu({
      title: `Export ${formatCount(entries.length, "case")}`,
      actions: [
        ...getPrintMenuActions(printActions),
        {
          label: "Export as CSV",
          icon: "file-spreadsheet",
          onPress: () => csvExport.runAction(),
        },
      ],
    });
  }

  return (
    <IconButton
      icon="share"
      label="Print or export"
      isDisabled={
        entries.length === 0 || printActions.isRunning || csvExport.isRunning
      }
      onPress={openMenu}
    />
  );
}
