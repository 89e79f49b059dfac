import { LIMITS } from "@/lib/limits";

import type { ItemAddition } from "./itemAdditions";
import { getSearchTerms, isNumericTerm, joinNeedleCodes } from "./searchTerms";
import { canBeConversation, isConversation } from "./spokenConversation";
import { findSpokenItems, type SpokenItemResult } from "./spokenItems";
import { interpretQuantities } from "./spokenQuantities";
import { convertSpokenNumbers, regroupNumbers } from "./spokenSizes";

const MAX_CHOICE_COUNT = 5;

const FILLER_PATTERN =
  /^(?:(?:ok|okay|um|uh|and|also|then|next|please|(?:can you )?add|open(?= \d| an? )|(?:i|we) need) )+| please$/g;
const CHOICE_PATTERN = /^(?:option |choice |number |#)?([1-9])$/;
const ORDINAL_PATTERN = /^(?:the )?(\w+)(?: 1)?$/;
const ORDINALS = ["first", "second", "third", "fourth", "fifth"];

const KEYWORD_PATTERNS = [
  ["undo", /^(?:undo|un do|undue|scratch|remove|delete)(?: that| it| last)?$/],
  [
    "done",
    /^(?:(?:i'm|we're|all) )?(?:done|finished|stop|stop listening|that's all|that's it)$/,
  ],
  [
    "skip",
    /^(?:skip|cancel|none|never ?mind)(?: that| it| of those| of them)?$/,
  ],
] as const;

/** A phrase that added nothing and waits for a choice. */
export interface ChoicePrompt {
  /** The phrase as the recognizer wrote it. */
  phrase: string;
  choices: ItemAddition[];
  hiddenChoiceCount: number;
  /** No library item matches each word of the phrase. */
  isPartial: boolean;
  /** The last answer, if it was both the number of one choice and the size of another. */
  ambiguousNumber: number | null;
}

export type VoiceCommand =
  | { type: "undo" | "done" | "skip" }
  | { type: "ignore"; phrase: string }
  | { type: "add"; addition: ItemAddition }
  | { type: "prompt"; prompt: ChoicePrompt };

type ParsedVoiceCommand = VoiceCommand & {
  /** The prompt on screen, if the phrase moved on to something else. */
  unansweredPrompt?: ChoicePrompt;
};

function normalizePhrase(phrase: string): string {
  const words = phrase
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/(\d),(?=\d{3})/g, "$1")
    .replace(/[,;!?]|\.(?!\d)/g, " ");
  return convertSpokenNumbers(words).replace(FILLER_PATTERN, "");
}

/** Returns `phrase` as a custom supply, or null if it names nothing. */
export function createCustomAddition(phrase: string): ItemAddition | null {
  const interpretation = interpretQuantities(normalizePhrase(phrase)).at(-1);
  if (!interpretation) return null;
  const { query, quantity, holdQuantity } = interpretation;
  const name =
    query.charAt(0).toUpperCase() + query.slice(1, LIMITS.itemNameLength);
  return { kind: "supply", libraryItemId: null, name, quantity, holdQuantity };
}

function removeDuplicateChoices(choices: ItemAddition[]): ItemAddition[] {
  const choicesByKey = new Map(
    choices.map((choice) => [`${choice.name} ${choice.quantity}`, choice]),
  );
  return [...choicesByKey.values()];
}

function findItemsOfAllMeanings(phrase: string): SpokenItemResult {
  const result = findSpokenItems(normalizePhrase(phrase));
  const regroupedPhrase = regroupNumbers(phrase);
  if (regroupedPhrase === phrase) return result;

  const regroupedResult = findSpokenItems(normalizePhrase(regroupedPhrase));
  if (regroupedResult.matchType === "partial") return result;
  return {
    matchType: "ambiguous",
    candidates: [result, regroupedResult]
      .filter(({ matchType }) => matchType !== "partial")
      .flatMap(({ candidates }) => candidates),
  };
}

function parseItemPhrase(phrase: string): VoiceCommand {
  const { matchType, candidates: allCandidates } =
    findItemsOfAllMeanings(phrase);
  const candidates = removeDuplicateChoices(allCandidates);
  const isPartial = matchType === "partial";
  if (isConversation(normalizePhrase(phrase), !isPartial))
    return { type: "ignore", phrase };
  if (matchType === "exact" && candidates[0] && !canBeConversation(phrase))
    return { type: "add", addition: candidates[0] };

  const choices = candidates.slice(0, MAX_CHOICE_COUNT);
  const hiddenChoiceCount = isPartial ? 0 : candidates.length - choices.length;
  return {
    type: "prompt",
    prompt: {
      phrase,
      choices,
      hiddenChoiceCount,
      isPartial,
      ambiguousNumber: null,
    },
  };
}

function parseChoice(text: string, prompt: ChoicePrompt): VoiceCommand | null {
  const isExplicit = /^(?:option|choice) /.test(text);
  // Conversation often matches partially, and a sponge count must not answer its prompt.
  if (prompt.isPartial && !isExplicit) return null;

  const ordinalChoice =
    prompt.choices[ORDINALS.indexOf(text.replace(ORDINAL_PATTERN, "$1"))];
  if (ordinalChoice) return { type: "add", addition: ordinalChoice };

  const [, digit = ""] = CHOICE_PATTERN.exec(text) ?? [];
  const addition = prompt.choices[Number(digit) - 1];
  if (!addition) return null;

  // After "Ace wrap", "four" can be the fourth choice or the 4-inch size.
  const hasSpokenSize = ({ name }: ItemAddition): boolean =>
    getSearchTerms(name).includes(digit);
  const isAmbiguous =
    !isExplicit &&
    !hasSpokenSize(addition) &&
    findSpokenItems(normalizePhrase(prompt.phrase)).candidates.some(
      hasSpokenSize,
    );
  return isAmbiguous
    ? { type: "prompt", prompt: { ...prompt, ambiguousNumber: Number(digit) } }
    : { type: "add", addition };
}

/** Reads `text` as a missing detail of the prompt's phrase: "SH" after "3-0 Vicryl". */
function parseRefinement(
  text: string,
  prompt: ChoicePrompt,
): VoiceCommand | null {
  const promptText = normalizePhrase(prompt.phrase);
  const interpretation = interpretQuantities(promptText).at(-1);
  if (text === "" || prompt.isPartial || !interpretation) return null;

  // A phrase that repeats a word of the prompt restates the item, with its own quantity.
  const promptTerms = getSearchTerms(interpretation.query);
  if (getSearchTerms(text).some((term) => promptTerms.includes(term)))
    return null;

  const { query } = interpretation;
  const command = parseItemPhrase(
    joinNeedleCodes(promptText).replace(query, () => `${query} with ${text}`),
  );
  const isRefinement =
    command.type === "add" ||
    (command.type === "prompt" && !command.prompt.isPartial);
  return isRefinement ? command : null;
}

function parseAnswer(text: string, prompt: ChoicePrompt): VoiceCommand | null {
  if (/^(?:as )?(?:a )?custom(?: item)?$/.test(text)) {
    const addition = createCustomAddition(prompt.phrase);
    return addition && { type: "add", addition };
  }
  return parseChoice(text, prompt) ?? parseRefinement(text, prompt);
}

function isRestatement(text: string, prompt: ChoicePrompt): boolean {
  const terms = getSearchTerms(text);
  return getSearchTerms(normalizePhrase(prompt.phrase)).every(
    (term) => isNumericTerm(term) || terms.includes(term),
  );
}

/** Returns what a hands-free `phrase` asks for. `prompt` is the choice on screen, if any. */
export function parseVoiceCommand(
  phrase: string,
  prompt: ChoicePrompt | null,
): ParsedVoiceCommand {
  const boundedPhrase = phrase.slice(0, LIMITS.itemNameLength);
  const text = normalizePhrase(boundedPhrase);
  const [keyword] =
    KEYWORD_PATTERNS.find(([, pattern]) => pattern.test(text)) ?? [];
  // The phrase behind a prompt added nothing, so undoing it must not remove an earlier item.
  if (keyword === "undo" && prompt) return { type: "skip" };
  if (keyword) return { type: keyword };
  const answer = prompt && parseAnswer(text, prompt);
  if (answer) return answer;

  const command = parseItemPhrase(boundedPhrase);
  if (command.type === "ignore") return command;
  return prompt && !prompt.isPartial && !isRestatement(text, prompt)
    ? { ...command, unansweredPrompt: prompt }
    : command;
}
