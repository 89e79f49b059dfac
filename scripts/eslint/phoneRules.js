// The tests run in Node and Chromium, so they pass on code that would fail in Hermes.
const HERMES_MESSAGE = "Hermes lacks this API on some supported phones.";
const MISSING_GLOBALS = [
  "Buffer",
  "crypto",
  "document",
  "indexedDB",
  "localStorage",
  "window",
];
const MISSING_PROPERTIES = [
  { property: "toSorted" },
  { object: "Array", property: "fromAsync" },
  { object: "Map", property: "groupBy" },
  { object: "Object", property: "groupBy" },
  ...[
    "DisplayNames",
    "DurationFormat",
    "ListFormat",
    "Locale",
    "PluralRules",
    "RelativeTimeFormat",
    "Segmenter",
  ].map((property) => ({ object: "Intl", property })),
];

const WEB_BRANCH_SYNTAX = {
  selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
  message: "client/ has no web branches; pass a stand-in from dev/.",
};

const RAW_TEXT_SYNTAX = {
  selector:
    ":matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > JSXExpressionContainer > Literal[value=type(string)]",
  message: "On a phone, a string must be inside a Text component.",
};

const THEME_SYNTAX = [
  {
    // Three-digit forms are excluded because they match blade sizes such as "#110".
    selector: "Literal[value=/^(#[0-9a-f]{6,8}$|(rgb|hsl)a?\\()/i]",
    message: "Colours are defined in client/theme.",
  },
  {
    selector:
      ":matches(Property[key.name=/color$/i], JSXAttribute[name.name=/^(color|fill|stroke)$/]) > Literal[value=/^(#|(white|black|red|green|blue|gr[ae]y)$)/]",
    message: "Colours are defined in client/theme.",
  },
  {
    selector: "Property[key.name=/^font(Size|Family)$/] > Literal.value",
    message: "Font sizes and families are defined in client/theme.",
  },
];

exports.phoneConfigs = [
  {
    files: ["client/**"],
    ignores: ["**/__tests__/**"],
    rules: {
      // React Compiler skips a component with syntax that it does not support, without an error.
      "react-hooks/todo": "error",
      "no-console": ["error", { allow: ["error", "warn"] }],
      "no-restricted-globals": [
        "error",
        ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
        { name: "__DEV__", message: "Development code belongs in dev/." },
      ],
      "no-restricted-properties": [
        "error",
        ...MISSING_PROPERTIES.map((entry) => ({
          ...entry,
          message: HERMES_MESSAGE,
        })),
      ],
      "no-restricted-syntax": [
        "error",
        WEB_BRANCH_SYNTAX,
        RAW_TEXT_SYNTAX,
        ...THEME_SYNTAX,
      ],
    },
  },
  {
    files: ["client/theme/**"],
    rules: { "no-restricted-syntax": ["error", WEB_BRANCH_SYNTAX] },
  },
];
