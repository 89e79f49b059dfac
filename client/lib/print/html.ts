const ESCAPES: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "'": "&#39;",
};

/** Markup in which all text is escaped. */
export interface Html {
  readonly markup: string;
}

/** Null, undefined and false render nothing. */
export type HtmlValue =
  Html | string | number | false | null | undefined | readonly HtmlValue[];

/** A template tag that escapes every interpolated string. */
export function html(
  strings: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  return {
    markup: strings
      .map((text, index) => text + renderValue(values[index]))
      .join(""),
  };
}

function renderValue(value: HtmlValue): string {
  if (value === null || value === undefined || value === false) return "";
  if (typeof value !== "object") {
    return String(value).replace(
      /[&<>"']/g,
      (character) => ESCAPES[character] ?? character,
    );
  }
  return "markup" in value ? value.markup : value.map(renderValue).join("");
}
