import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";

import { deviceFilePicker } from "../deviceFilePicker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

it("resolves to null when the user cancels", async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFilePicker.pickSpreadsheet()).toBeNull();
});

it("reads a picked file whose provider reports no size", async () => {
  const file = new File(Paths.cache, "copy.csv");
  file.write("a,b");
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: "cards.csv", uri: file.uri, lastModified: 0 }],
  });

  const pickedFile = await deviceFilePicker.pickSpreadsheet();

  expect(pickedFile).toMatchObject({ name: "cards.csv", byteCount: 3 });
  expect(new TextDecoder().decode(await pickedFile?.readBytes())).toBe("a,b");
});

it.each([
  ["xlsx", "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"],
  ["xlsm", "application/vnd.ms-excel.sheet.macroenabled.12"],
])("offers %s workbooks", async (_extension, mimeType) => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  await deviceFilePicker.pickSpreadsheet();

  expect(jest.mocked(getDocumentAsync).mock.lastCall[0].type).toContain(
    mimeType,
  );
});
