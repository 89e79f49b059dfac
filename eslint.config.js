const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const importSortPlugin = require("eslint-plugin-simple-import-sort");
const globals = require("globals");
const typescriptEslint = require("typescript-eslint");

const { importBoundaryConfigs } = require("./scripts/eslint/importBoundaries");
const { phoneConfigs } = require("./scripts/eslint/phoneRules");

// The files that tsconfig.json includes.
const typeCheckedFiles = {
  files: ["{client,dev,scripts}/**/*.{ts,tsx}"],
  ignores: ["**/__tests__/**"],
};

module.exports = defineConfig([
  globalIgnores([
    "**/dist",
    "**/.expo",
    "android",
    "ios",
    "coverage",
    "server",
    "test-results",
    "client/api/schema.ts",
  ]),
  expoConfig,
  prettierConfig,
  {
    plugins: { "simple-import-sort": importSortPlugin },
    rules: {
      "simple-import-sort/imports": [
        "error",
        {
          groups: [
            ["^\\u0000"],
            ["^node:"],
            ["^@?\\w"],
            ["^@/", "^@test/"],
            ["^\\."],
          ],
        },
      ],
      "no-empty": "error",
      "no-nested-ternary": "error",
      "object-shorthand": "error",
      "prefer-const": "error",
      // These parse every imported package, and tsc reports the same mistakes.
      "import/default": "off",
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: globals.node },
  },
  {
    ...typeCheckedFiles,
    extends: [typescriptEslint.configs.recommended],
    languageOptions: {
      parserOptions: { project: "tsconfig.json", tsconfigRootDir: __dirname },
    },
    rules: {
      "@typescript-eslint/await-thenable": "error",
      "@typescript-eslint/consistent-type-imports": [
        "error",
        { fixStyle: "inline-type-imports" },
      ],
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-misused-promises": [
        "error",
        { checksVoidReturn: false },
      ],
      "@typescript-eslint/no-namespace": ["error", { allowDeclarations: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["{bench,e2e}/**"],
    rules: {
      // Playwright requires a fixture to destructure its first parameter, and names its
      // second `use`.
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
      "react-hooks/rules-of-hooks": "off",
    },
  },
  importBoundaryConfigs,
  phoneConfigs,
]);
