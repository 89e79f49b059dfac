import { Directory, Paths } from "expo-file-system";

import { deleteCachedFiles, prepareExportFile } from "../cachedFiles";

it("deletes exported files and copies of picked files", () => {
  const exportedFile = prepareExportFile("cases.csv");
  exportedFile.write("a,b");
  const pickerDirectory = new Directory(Paths.cache, "DocumentPicker");
  pickerDirectory.create();

  deleteCachedFiles();

  expect([exportedFile.exists, pickerDirectory.exists]).toEqual([false, false]);
});

it("keeps a file name with path separators inside the export directory", () => {
  expect(prepareExportFile("../cards.csv").uri).toMatch(
    /\/exports\/\.\.-cards\.csv$/,
  );
});
