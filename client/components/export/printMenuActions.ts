import FileText from "lucide-react-native/icons/file-text";
import Printer from "lucide-react-native/icons/printer";

import type { PrintActions } from "@/hooks/useDocumentActions";
import type { MenuAction } from "@/stores/overlayStore";

export function getPrintMenuActions({
  print,
  sharePdf,
}: PrintActions): MenuAction[] {
  return [
    { label: "Print", icon: Printer, onPress: print },
    { label: "Share as PDF", icon: FileText, onPress: sharePdf },
  ];
}
