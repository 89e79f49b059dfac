import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { prepareExportFile } from "./cachedFiles";
import type { Sharing } from "./types";

export const deviceSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareCsv(fileName, content) {
    const file = prepareExportFile(fileName);
    file.create();
    file.write(content);
    await shareAsync(file.uri, {
      mimeType: "text/csv",
      UTI: "public.comma-separated-values-text",
    });
  },
};
