/** Directories of `client/`, from the top layer down. A layer never imports from a higher one. */
const LAYERS = [
  ["screens"],
  ["components", "hooks"],
  ["stores"],
  ["sync"],
  ["storage", "api"],
  ["lib"],
];

const CLIENT_PATTERNS = [
  {
    regex: "^(@test/|(\\.\\./)+(bench|dev|e2e|test)/)",
    message: "client/ ships to users; pass stand-ins in through Services.",
  },
  {
    regex: "^date-fns$",
    allowTypeImports: true,
    message: "Metro bundles all functions; import date-fns/<name>.",
  },
  {
    regex: "^@expo-google-fonts/inter$",
    message:
      "Metro bundles all weights; import @expo-google-fonts/inter/<weight>.",
  },
  {
    regex: "^react-native$",
    importNames: ["Alert"],
    message: "Use the app's dialog, which is themed and has large buttons.",
  },
];

const PURE_MODULE_PATTERN = {
  regex:
    "^(@/(navigation|services|theme)|@?react|expo|axios|zustand|socket\\.io)",
  message:
    "client/lib holds pure rules: no React, device, storage or network code.",
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ["**/__tests__/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [...CLIENT_PATTERNS, ...patterns] },
      ],
    },
  };
}

function restrictLayer(directories, layerIndex) {
  const patterns = LAYERS.slice(0, layerIndex)
    .flat()
    .map((higherDirectory) => ({
      regex: `^(@/|(\\.\\./)+)${higherDirectory}/`,
      message: `Imports point one way: ${LAYERS.join(" → ")}.`,
    }));
  if (directories.includes("lib")) patterns.push(PURE_MODULE_PATTERN);
  return restrictImports(
    directories.map((directory) => `client/${directory}/**`),
    patterns,
  );
}

exports.importBoundaryConfigs = [
  restrictImports(["client/**"], []),
  ...LAYERS.map(restrictLayer),
];
