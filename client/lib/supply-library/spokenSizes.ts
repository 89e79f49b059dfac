const SMALL_NUMBER_WORDS =
  "zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen".split(
    " ",
  );
const TENS_WORDS =
  "twenty thirty forty fifty sixty seventy eighty ninety".split(" ");
const HOMOPHONES = new Map([
  ["won", "one"],
  ["to", "two"],
  ["too", "two"],
  ["for", "four"],
  ["ate", "eight"],
]);

const OH = "(?:oh|o|owe|ought|aught|o['’]clock)(?![\\w'’-])";
const HOMOPHONE = `(?:${[...HOMOPHONES.keys()].join("|")})\\b`;

/** A homophone is a number only where a quantity, a size or a needle number can stand. */
const HOMOPHONE_PATTERN = new RegExp(
  `(?<=^|\\b(?:add|hold|open|times|option|number|ps|fs|ct|rb) )${HOMOPHONE}(?! (?:the|an?) )|\\b${HOMOPHONE}(?= ${OH})`,
  "g",
);
/** In "twenty three oh", "three" belongs to the suture size. */
const TENS_PATTERN = new RegExp(
  `\\b(${TENS_WORDS.join("|")})(?:[ -](${SMALL_NUMBER_WORDS.slice(1, 10).join("|")})(?![ -]${OH}| by ))?\\b`,
  "g",
);
const SMALL_NUMBER_PATTERN = new RegExp(
  `\\b(?:${SMALL_NUMBER_WORDS.join("|")})\\b`,
  "g",
);
const SPOKEN_SUTURE_SIZE_PATTERN = new RegExp(
  `\\b(\\d{1,2})(?:[ -]?${OH}|:00\\b)(?! arm)`,
  "g",
);
const SPOKEN_ZERO_PATTERN = new RegExp(`(?<=^| )${OH}`, "g");

function convertNumberWords(text: string): string {
  return text
    .replace(HOMOPHONE_PATTERN, (word) => HOMOPHONES.get(word) ?? word)
    .replace(TENS_PATTERN, (_match, tens: string, ones = "zero") =>
      String(
        (TENS_WORDS.indexOf(tens) + 2) * 10 + SMALL_NUMBER_WORDS.indexOf(ones),
      ),
    )
    .replace(SMALL_NUMBER_PATTERN, (word) =>
      String(SMALL_NUMBER_WORDS.indexOf(word)),
    )
    .replace(
      /\b(?:(\d) |a )?(hundred|thousand)\b/g,
      (_match, digit = "1", scale: string) =>
        scale === "hundred" ? `${digit}00` : `${digit}000`,
    );
}

/** Applied in order, after number words have become digits. */
const IDIOMS: [pattern: RegExp, replacement: string][] = [
  [/(\d) point oh?\b/g, "$1.0"],
  [/(?:(\d) )?\bpoint (?=\d)/g, "$1."],
  [/(\d)(?: and a half\b| ?½)/g, "$1.5"],
  [/\bhalf(?: an)?[ -]inch/g, "0.5 inch"],
  [/\bquarter[ -]inch/g, "0.25 inch"],
  [/\bby fours\b/g, "by 4"],
  [/\bby twos\b/g, "by 2"],
  [/(\d ?(?:x|by) ?\d+)'?s\b/g, "$1"],
  [/\ba couple(?: of)?\b/g, "2 of"],
  [/\ba dozen\b/g, "12 of"],
  [/\ba pair of /g, ""],
  [/\bdouble (?:oh?|0)\b/g, "2-0"],
  [/\btriple (?:oh?|0)\b/g, "3-0"],
  [/\b(?:you are|your|you['’]re) (?=\d)/g, "ur-"],
  [new RegExp(`\\b[ft]ree(?= ${OH})`, "g"), "3"],
  [SPOKEN_SUTURE_SIZE_PATTERN, "$1-0"],
  // A recognizer writes "two fifteen" as a time or as one number.
  [/\b(\d{1,2}):(\d\d)\b/g, "$1 $2"],
  [/\b([1-9])([12]\d)(?= blade)/g, "$1 $2"],
];

/** Returns `text` in lower case with its numbers as digits: "Two three oh" becomes "2 3-0". */
export function convertSpokenNumbers(text: string): string {
  return IDIOMS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    convertNumberWords(text.toLowerCase().replace(/\s+/g, " ").trim()),
  );
}

/** Returns the second meaning of a `phrase` whose numbers can be grouped in two ways, or `phrase`. */
export function regroupNumbers(phrase: string): string {
  return (
    phrase
      .replace(/\b(ct|ps|fs) too? hold\b/i, "$1 on hold")
      .replace(/\b(?:three|3)[ -]quarter[ -]inch/i, "3/4 inch")
      // A recognizer writes "two ten cc syringes" as "210 cc syringes".
      .replace(
        /^((?:add |hold )?[2-9])([1-9]\d?[ -]?(?:cc|ml|mm|gauge|french|inch)\b.*s\.?)$/i,
        "$1 $2",
      )
  );
}

/**
 * Rewrites the numbers of `text` that could be a suture size. "30", "3.0" and "3 0" are
 * 3-0 before "Vicryl", but not before "mL", so callers try `text` in both forms.
 */
export function assumeSutureSize(text: string): string {
  return (
    text
      // A recognizer writes "two three oh" as "230" or "23-0".
      .replace(/\b([1-9]\d?)([2-9])-?0\b/, "$1 $2-0")
      .replace(
        /(?<![\w.#-])([2-9]|1[01])[ .]?0(?![\w.-]| \d0\b|.*\d-0\b)/,
        "$1-0",
      )
      .replace(/(?<=^| )0{2,6}\b/, (zeros) => `${zeros.length}-0`)
      .replace(/\b(\d{1,2})[-/]$/, "$1-0")
      .replace(SPOKEN_ZERO_PATTERN, "0")
  );
}
