import type { Sharing } from "@/services/types";

interface FakeSharing extends Sharing {
  readonly sharedTexts: string[];
  readonly sharedFiles: { fileName: string; content: string }[];
}

export function createFakeSharing(): FakeSharing {
  const sharedTexts: FakeSharing["sharedTexts"] = [];
  const sharedFiles: FakeSharing["sharedFiles"] = [];
  return {
    sharedTexts,
    sharedFiles,
    async shareText(text) {
      sharedTexts.push(text);
    },
    async shareCsv(fileName, content) {
      sharedFiles.push({ fileName, content });
    },
  };
}
