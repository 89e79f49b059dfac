// A spreadsheet program that splits on another delimiter than the file's starts a new cell after
// a semicolon, tab or line break, even inside quotes. So those positions are escaped too.
const FORMULA_START_PATTERN = /(^|[;\t\r\n])(?=['" ]*[=+\-@＝＋－＠])/g;
const ESCAPED_FORMULA_START_PATTERN =
  /(^|[;\t\r\n])'(?=['" ]*[=+\-@＝＋－＠])/g;

/** Inserts an apostrophe wherever a spreadsheet program could start a formula in `text`. */
export function escapeFormulas(text: string): string {
  return text.replace(FORMULA_START_PATTERN, "$1'");
}

/** The inverse of `escapeFormulas`. */
export function unescapeFormulas(text: string): string {
  return text.replace(ESCAPED_FORMULA_START_PATTERN, "$1");
}
