import type { Sharing } from "@/services/types";

import { recordPreviewOutput } from "./previewSettings";

export const browserSharing: Sharing = {
  async shareText(text) {
    recordPreviewOutput("sharedText", text);
    window.alert(`A phone opens its share sheet with this text:\n\n${text}`);
  },
  async shareCsv(fileName, content) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([content], { type: "text/csv" }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
