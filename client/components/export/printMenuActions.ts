import FileText from "lucide-react-native/icons/file-text";
import Printer from "lucide-react-native/icons/printer";

import type { PrintActions } from "@/hooks/usePrintActions";
import type { MenuAction } from "@/stores/overlayStore";

export function getPrintMenuActions({
  printDocument,
  sharePdf,
}: PrintActions): MenuAction[] {
  return [
    { label: "Print", icon: Printer, onPress: printDocument },
    { label: "Share as PDF", icon: FileText, onPress: sharePdf },
  ];
}
