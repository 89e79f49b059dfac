import type { ReactElement } from "react";

import { IconButton } from "@/components/IconButton";
import { usePrintActions } from "@/hooks/usePrintActions";
import {
  buildPickListHtml,
  type PrintablePickList,
} from "@/lib/print/pickListHtml";
import { showMenu } from "@/stores/overlayStore";

import { getPrintMenuActions } from "./printMenuActions";

export function PrintPickListButton(pickList: PrintablePickList): ReactElement {
  const printActions = usePrintActions(
    `Pick list - ${pickList.title}`,
    (context) => buildPickListHtml(pickList, context),
  );
  return (
    <IconButton
      icon="printer"
      label="Print or share"
      isDisabled={pickList.lines.length === 0 || printActions.isRunning}
      onPress={() =>
        showMenu({
          title: "Pick list",
          actions: getPrintMenuActions(printActions),
        })
      }
    />
  );
}
