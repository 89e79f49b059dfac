import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import type { FilePicker } from "./types";

// Android file providers disagree on the type of a CSV file, and the picker disables other types.
const SPREADSHEET_MIME_TYPES = [
  "text/*",
  "application/csv",
  "application/octet-stream",
  "application/vnd.ms-excel",
  "application/vnd.ms-excel.sheet.macroenabled.12",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
];

export const deviceFilePicker: FilePicker = {
  async pickSpreadsheet() {
    const { assets } = await getDocumentAsync({
      type: SPREADSHEET_MIME_TYPES,
      copyToCacheDirectory: true,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    // `asset.size` is absent for some providers; the copy always has a size.
    return {
      name: asset.name,
      byteCount: file.size,
      readBytes: () => file.bytes(),
    };
  },
};
