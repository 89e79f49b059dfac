import type { PrintActions } from "@/hooks/usePrintActions";
import type { MenuAction } from "@/stores/overlayStore";

export function getPrintMenuActions({
  printDocument,
  sharePdf,
}: PrintActions): MenuAction[] {
  return [
    { label: "Print", icon: "printer", onPress: printDocument },
    { label: "Share as PDF", icon: "file-text", onPress: sharePdf },
  ];
}
