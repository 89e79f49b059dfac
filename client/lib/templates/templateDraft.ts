import type { CardContent } from "@/lib/cards/cardSchema";

import { createNameMatcher, type NameMatch } from "./nameMatches";
import {
  type EntryText,
  listTemplateEntries,
  NOTES_ENTRY_KEY,
  type TemplateEntry,
} from "./templateEntries";

const EXCERPT_WORD_COUNT = 8;

export type NameDecision = "replace" | "keep";

/** The author's changes to what a card publishes. The card itself is never changed. */
export interface TemplateDraft {
  /** By `PublicText.key`. */
  editedTexts: Readonly<Record<string, string>>;
  /** By `ReviewedMatch.key`. */
  decisions: Readonly<Record<string, NameDecision>>;
  /** By `TemplateEntry.key`: whether the entry is left out. */
  exclusions: Readonly<Record<string, boolean>>;
}

export interface ReviewedMatch extends NameMatch {
  /** Contains `sourceText`, so a decision does not carry over to edited text. */
  key: string;
  entryLabel: string;
  /** The text that `start` and `end` index. */
  sourceText: string;
  decision: NameDecision | null;
}

export interface TextSegment {
  text: string;
  match?: ReviewedMatch;
}

/** Its `value` has the draft's edits and replacements applied. */
export interface PublicText extends EntryText {
  key: string;
  /** `value`, split at the name matches. */
  segments: TextSegment[];
}

export type PublicEntry = TemplateEntry<PublicText>;

export const INITIAL_TEMPLATE_DRAFT: TemplateDraft = {
  editedTexts: {},
  decisions: {},
  exclusions: { [NOTES_ENTRY_KEY]: true },
};

/** Returns exactly what publishing `card` with `draft` makes public. */
export function listPublicEntries(
  card: CardContent,
  draft: TemplateDraft,
): PublicEntry[] {
  const findNameMatches = createNameMatcher(card.surgeonName ?? "");

  function resolveText(entry: TemplateEntry, text: EntryText): PublicText {
    const textKey = `${entry.key}.${text.name}`;
    const sourceText = draft.editedTexts[textKey] ?? text.value;
    const matches = findNameMatches(sourceText).map((match) => {
      const key = `${textKey}:${match.start}:${sourceText}`;
      return {
        ...match,
        key,
        sourceText,
        entryLabel: entry.label,
        decision: draft.decisions[key] ?? null,
      };
    });
    const segments = splitAtMatches(sourceText, matches);
    return {
      ...text,
      key: textKey,
      segments,
      value: joinSegments(segments),
    };
  }

  // Steps are removed first, so that the remaining ones get their published numbers.
  const steps = card.steps.filter(({ id }) => !draft.exclusions[id]);
  return listTemplateEntries({ ...card, steps })
    .filter(({ key }) => !draft.exclusions[key])
    .map((entry) => ({
      ...entry,
      texts: entry.texts.map((text) => resolveText(entry, text)),
    }));
}

export function listNameMatches(
  entries: readonly PublicEntry[],
): ReviewedMatch[] {
  return entries
    .flatMap(({ texts }) => texts)
    .flatMap(({ segments }) => segments)
    .flatMap(({ match }) => match ?? []);
}

/** Returns `match` with the words around it. */
export function getMatchExcerpt(match: ReviewedMatch): TextSegment[] {
  const wordsBefore = match.sourceText.slice(0, match.start).split(" ");
  const wordsAfter = match.sourceText.slice(match.end).split(" ");
  const getEllipsis = (words: string[]) =>
    words.length > EXCERPT_WORD_COUNT ? "…" : "";
  return [
    {
      text:
        getEllipsis(wordsBefore) +
        wordsBefore.slice(-EXCERPT_WORD_COUNT).join(" "),
    },
    buildMatchSegment(match),
    {
      text:
        wordsAfter.slice(0, EXCERPT_WORD_COUNT).join(" ") +
        getEllipsis(wordsAfter),
    },
  ];
}

export function joinSegments(segments: readonly TextSegment[]): string {
  return segments.map(({ text }) => text).join("");
}

function buildMatchSegment(match: ReviewedMatch): TextSegment {
  const { sourceText, start, end, replacement, decision } = match;
  return {
    match,
    text: decision === "replace" ? replacement : sourceText.slice(start, end),
  };
}

function splitAtMatches(
  text: string,
  matches: readonly ReviewedMatch[],
): TextSegment[] {
  return [
    ...matches.flatMap((match, index) => [
      { text: text.slice(matches[index - 1]?.end, match.start) },
      buildMatchSegment(match),
    ]),
    { text: text.slice(matches.at(-1)?.end) },
  ];
}
