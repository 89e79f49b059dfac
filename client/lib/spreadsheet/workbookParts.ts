import type { Checkpoint } from "@/lib/checkpoint";

import type { XmlArchive, XmlAttributes } from "./xmlArchive";

// The built-in number formats (ECMA-376 part 1, 18.8.30) that a card's cells can have.
const BUILT_IN_FORMATS: Partial<Record<string, string>> = {
  2: "0.00",
  3: "#,##0",
  4: "#,##0.00",
  9: "0%",
  10: "0.00%",
  12: "# ?/?",
  13: "# ??/??",
  14: "yyyy-mm-dd",
  15: "d-mmm-yy",
  16: "d-mmm",
  17: "mmm-yy",
  18: "h:mm AM/PM",
  19: "h:mm:ss AM/PM",
  20: "h:mm",
  21: "h:mm:ss",
  22: "yyyy-mm-dd h:mm",
};

/** What the worksheets of a workbook refer to. */
export interface WorkbookParts {
  visibleSheets: { name: string; path: string }[];
  sharedStrings: string[];
  /** Whether dates count from 1904, as in old Mac workbooks, and not from 1900. */
  has1904Epoch: boolean;
  /** By cell style index. Undefined stands for the General format. */
  numberFormats: (string | undefined)[];
}

/** Joins the text runs of a shared or inline string. */
export class StringBuilder {
  private runs: string[] = [];

  handleCloseTag(name: string, text: string): void {
    if (name === "t") this.runs.push(text);
    // A phonetic guide holds one run, which is not part of the text.
    if (name === "rPh") this.runs.pop();
  }

  /** Returns the string, with escapes such as `_x000D_` decoded, and starts the next. */
  takeString(): string {
    const text = this.runs.join("");
    this.runs = [];
    return text.replace(/_x([\dA-Fa-f]{4})_/g, (_escape, code: string) =>
      String.fromCharCode(parseInt(code, 16)),
    );
  }
}

export async function readWorkbookParts(
  archive: XmlArchive,
  checkpoint: Checkpoint,
): Promise<WorkbookParts> {
  const readElements = (path: string) =>
    listElements(archive, path, checkpoint);
  const relationships = await readElements("xl/_rels/workbook.xml.rels");
  const workbookElements = await readElements("xl/workbook.xml");
  const stylesPath = findPathByType(relationships, "styles");
  const stringsPath = findPathByType(relationships, "sharedStrings");
  return {
    visibleSheets: getVisibleSheets(workbookElements, relationships),
    has1904Epoch: workbookElements.some(({ attributes }) =>
      ["1", "true"].includes(attributes.date1904 ?? ""),
    ),
    numberFormats: stylesPath
      ? getNumberFormats(await readElements(stylesPath))
      : [],
    sharedStrings: stringsPath
      ? await readSharedStrings(archive, stringsPath, checkpoint)
      : [],
  };
}

interface XmlElement {
  name: string;
  attributes: XmlAttributes;
}

async function listElements(
  archive: XmlArchive,
  path: string,
  checkpoint: Checkpoint,
): Promise<XmlElement[]> {
  const elements: XmlElement[] = [];
  await archive.parseEntry(
    path,
    { onOpenTag: (name, attributes) => elements.push({ name, attributes }) },
    checkpoint,
  );
  return elements;
}

function getTargetPath({ attributes }: XmlElement): string {
  const target = attributes.Target ?? "";
  return target.startsWith("/") ? target.slice(1) : `xl/${target}`;
}

function findPathByType(
  relationships: readonly XmlElement[],
  type: string,
): string | undefined {
  const relationship = relationships.find(({ attributes }) =>
    attributes.Type?.endsWith(`/${type}`),
  );
  return relationship && getTargetPath(relationship);
}

function getVisibleSheets(
  workbookElements: readonly XmlElement[],
  relationships: readonly XmlElement[],
): WorkbookParts["visibleSheets"] {
  const pathsById = new Map(
    relationships.map((element) => [
      element.attributes.Id,
      getTargetPath(element),
    ]),
  );
  return workbookElements
    .filter(({ name }) => name === "sheet")
    .filter(({ attributes }) => (attributes.state ?? "visible") === "visible")
    .map(({ attributes }) => ({
      name: attributes.name?.trim() ?? "",
      path: pathsById.get(attributes["r:id"]) ?? "",
    }));
}

function getNumberFormats(
  styleElements: readonly XmlElement[],
): WorkbookParts["numberFormats"] {
  const customFormats = new Map<string, string | undefined>();
  const numberFormats: WorkbookParts["numberFormats"] = [];
  // The `xf` elements before `cellXfs` belong to named styles, which cells do not index.
  let hasReachedCellStyles = false;
  for (const { name, attributes } of styleElements) {
    const id = attributes.numFmtId ?? "0";
    if (name === "numFmt") customFormats.set(id, attributes.formatCode);
    if (name === "cellXfs") hasReachedCellStyles = true;
    if (name === "xf" && hasReachedCellStyles) {
      numberFormats.push(customFormats.get(id) ?? BUILT_IN_FORMATS[id]);
    }
  }
  return numberFormats;
}

async function readSharedStrings(
  archive: XmlArchive,
  path: string,
  checkpoint: Checkpoint,
): Promise<string[]> {
  const strings: string[] = [];
  const builder = new StringBuilder();
  const onCloseTag = (name: string, text: string) => {
    builder.handleCloseTag(name, text);
    if (name === "si") strings.push(builder.takeString());
  };
  await archive.parseEntry(path, { onCloseTag }, checkpoint);
  return strings;
}
