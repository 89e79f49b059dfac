import { createAliasLookup } from "./aliasLookup";
import { findFieldByHeader, type RowValues } from "./importFields";
import { findRowKind, isSectionKind } from "./rowKinds";

const findStatus = createAliasLookup<"open" | "hold">([
  ["open", "open, to open, open items"],
  [
    "hold",
    "hold, on hold, hold items, prn, prn items, hold prn, available, have available, standby, do not open, hold do not open",
  ],
]);

const findOtherTitle = createAliasLookup([
  [
    true,
    "packs, drains, staplers, staplers clips, staplers and clips, solutions, misc, miscellaneous, other, extras",
  ],
]);

/** The text of the titles that a row is under. */
interface SectionTitles {
  kind?: string;
  status?: string;
}

type TitleType = keyof SectionTitles;

/** Applies section titles such as "Sutures", "Hold" and "Notes" to the rows below them. */
export class SectionTracker {
  private titles: SectionTitles = {};
  /** The type of the previous row, if that was a title. */
  private previousType?: TitleType;
  /** A title directly above one of the other type encloses it, and outlasts it. */
  private outerType?: TitleType;
  private isInNotes = false;

  /** Starts a section and returns true if `text`, the only cell of its row, is a title. */
  readTitle(text: string): boolean {
    const field = findFieldByHeader(text)?.value;
    if (field === "note" || field === "notes") {
      this.isInNotes = true;
      return true;
    }
    const type = this.getTitleType(text);
    if (!type) return false;
    if (this.previousType && this.previousType !== type) {
      this.outerType = this.previousType;
    }
    if (!this.outerType || this.outerType === type) this.titles = {};
    this.titles[type] = text.replace(/:$/, "");
    this.previousType = type;
    this.isInNotes = false;
    return true;
  }

  /** Ends the sections at a new card or table, unless the previous row has just started one. */
  endSections(): void {
    if (this.previousType) return;
    this.titles = {};
    this.outerType = undefined;
  }

  endNotes(): void {
    this.isInNotes = false;
  }

  /** Returns a row's `values` with what its sections imply. Its own cells take precedence. */
  completeRow({ kind, ...values }: RowValues): RowValues {
    this.previousType = undefined;
    this.isInNotes &&= !kind && Object.keys(values).join() === "name";
    if (this.isInNotes) return { notes: values.name };

    if (kind) this.titles[findStatus(kind) ? "status" : "kind"] = kind;
    const { kind: sectionKind, status } = this.titles;
    const isHeld = status && findStatus(status)?.value === "hold";
    return {
      ...(sectionKind && { kind: sectionKind }),
      ...(isHeld && values.name && !values.open && { hold: "yes" }),
      ...values,
    };
  }

  private getTitleType(text: string): TitleType | undefined {
    if (findStatus(text)) return "status";
    if (isSectionKind(text) || findOtherTitle(text)) return "kind";
    if (!text.endsWith(":") || this.isInNotes) return undefined;
    // Among steps, "Closure:" is one of them.
    const isInSteps = findRowKind(this.titles.kind ?? "")?.value === "step";
    return isInSteps ? undefined : "kind";
  }
}
