import type { FilePicker, PickedFile } from "@/services/types";

interface FakeFilePicker extends FilePicker {
  /** Sets the file that the user picks. Until then, every pick is cancelled. */
  setPickedFile(name: string, content: string | Uint8Array): void;
}

export function createFakeFilePicker(): FakeFilePicker {
  let pickedFile: PickedFile | null = null;
  return {
    pickSpreadsheet: async () => pickedFile,
    setPickedFile(name, content) {
      const bytes = new Uint8Array(Buffer.from(content));
      pickedFile = {
        name,
        byteCount: bytes.byteLength,
        readBytes: async () => bytes,
      };
    },
  };
}
