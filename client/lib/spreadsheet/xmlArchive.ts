import { Inflate, Unzip, UnzipPassThrough } from "fflate";
import { SaxesParser } from "saxes";

import type { Checkpoint } from "@/lib/checkpoint";

import { SPREADSHEET_LIMITS, SpreadsheetError } from "./spreadsheetError";

const CHUNK_BYTE_COUNT = 4 * 1024;
// Repetitive XML inflates up to a thousandfold, so an inflated chunk is parsed in slices.
const SLICE_BYTE_COUNT = 32 * 1024;
const DEFLATE_METHOD = 8;

export type XmlAttributes = Partial<Record<string, string>>;

/** Tag names arrive without their namespace prefix. */
export interface XmlHandlers {
  onOpenTag?(name: string, attributes: XmlAttributes): void;
  /** For an element without child elements, `text` is its content. */
  onCloseTag?(name: string, text: string): void;
}

interface ArchiveEntry {
  isDeflated: boolean;
  chunks: Uint8Array[];
}

/** Leaves entries compressed, so that each is inflated only while it is parsed. */
class DeflatePassThrough extends UnzipPassThrough {
  static override compression = DEFLATE_METHOD;
}

/** A ZIP archive whose XML entries are inflated and parsed in small chunks. */
export class XmlArchive {
  private readonly entries = new Map<string, ArchiveEntry>();
  private inflatedByteCount = 0;

  async load(bytes: Uint8Array, checkpoint: Checkpoint): Promise<void> {
    const unzip = new Unzip((file) => {
      const chunks: Uint8Array[] = [];
      const isDeflated = file.compression === DEFLATE_METHOD;
      this.entries.set(file.name, { isDeflated, chunks });
      file.ondata = (error, chunk) => {
        if (error) throw error;
        chunks.push(chunk);
      };
      file.start();
    });
    unzip.register(DeflatePassThrough);
    for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
      const end = start + CHUNK_BYTE_COUNT;
      unzip.push(bytes.subarray(start, end), end >= bytes.length);
      await checkpoint(start / bytes.length);
    }
  }

  async parseEntry(
    path: string,
    handlers: XmlHandlers,
    checkpoint: Checkpoint,
  ): Promise<void> {
    const entry = this.entries.get(path);
    if (!entry) throw new Error(`The archive has no entry at path "${path}".`);
    const parser = createXmlParser(handlers);
    const decoder = new TextDecoder("utf-8", { fatal: true });
    for (const { bytes, fraction } of inflateEntry(entry)) {
      this.inflatedByteCount += bytes.length;
      if (this.inflatedByteCount > SPREADSHEET_LIMITS.inflatedByteCount) {
        throw new SpreadsheetError("tooLargeInflated");
      }
      parser.write(decoder.decode(bytes, { stream: true }));
      await checkpoint(fraction);
    }
    parser.close();
  }
}

/** Yields the content of `entry` in slices, each with the fraction of the entry that precedes it. */
function* inflateEntry({
  isDeflated,
  chunks,
}: ArchiveEntry): Generator<{ bytes: Uint8Array; fraction: number }> {
  const slices: Uint8Array[] = [];
  const addSlices = (bytes: Uint8Array) => {
    for (let start = 0; start < bytes.length; start += SLICE_BYTE_COUNT) {
      slices.push(bytes.subarray(start, start + SLICE_BYTE_COUNT));
    }
  };
  const inflate = new Inflate(addSlices);
  for (const [index, chunk] of chunks.entries()) {
    if (isDeflated) inflate.push(chunk, index === chunks.length - 1);
    else addSlices(chunk);
    for (const bytes of slices.splice(0)) {
      yield { bytes, fraction: index / chunks.length };
    }
  }
}

function createXmlParser(handlers: XmlHandlers): SaxesParser {
  const parser = new SaxesParser();
  let text = "";
  const appendText = (part: string) => {
    text += part;
  };
  parser.on("text", appendText);
  parser.on("cdata", appendText);
  parser.on("opentag", (tag) => {
    text = "";
    handlers.onOpenTag?.(getLocalName(tag.name), tag.attributes);
  });
  parser.on("closetag", (tag) => {
    handlers.onCloseTag?.(getLocalName(tag.name), text);
  });
  return parser;
}

function getLocalName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(":") + 1);
}
