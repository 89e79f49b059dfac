import { File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { devicePrinter } from "../devicePrinter";

jest.mock("expo-print", () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const document = {
  fileName: "TAH/BSO",
  html: "<p>Card</p>",
  paperSize: "a4",
} as const;

it("prints at the document's paper size", async () => {
  await devicePrinter.printDocument(document);

  expect(printAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: "<p>Card</p>", width: 595, height: 842 }),
  );
});

it("resolves when the user closes the print dialog", async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(
    Object.assign(new Error("Printing did not complete"), {
      code: "ERR_PRINT_INCOMPLETE",
    }),
  );

  await expect(devicePrinter.printDocument(document)).resolves.toBeUndefined();
});

it("rejects when printing fails", async () => {
  jest
    .mocked(printAsync)
    .mockRejectedValueOnce(new Error("Printer is not available"));

  await expect(devicePrinter.printDocument(document)).rejects.toThrow(
    "Printer is not available",
  );
});

it("shares the PDF under the document's name, without path separators", async () => {
  const renderedFile = new File(Paths.cache, "rendered.pdf");
  renderedFile.write("%PDF");
  jest
    .mocked(printToFileAsync)
    .mockResolvedValue({ uri: renderedFile.uri, numberOfPages: 1 });

  await devicePrinter.sharePdf(document);

  const expectedFile = new File(Paths.cache, "exports", "TAH-BSO.pdf");
  expect(shareAsync).toHaveBeenCalledWith(
    expectedFile.uri,
    expect.objectContaining({ mimeType: "application/pdf" }),
  );
  expect(await expectedFile.text()).toBe("%PDF");
});
