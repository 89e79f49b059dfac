import type { Clipboard } from "@/services/types";

interface FakeClipboard extends Clipboard {
  text: string;
}

export function createFakeClipboard(): FakeClipboard {
  const clipboard: FakeClipboard = {
    text: "",
    readText: async () => clipboard.text,
    async writeText(text) {
      clipboard.text = text;
    },
  };
  return clipboard;
}
