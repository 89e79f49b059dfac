const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/client/$1",
  "^@test/(.*)$": "<rootDir>/test/$1",
};

const untranspiledPackages = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "lucide-static",
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      "<rootDir>/client/**/__tests__/*.test.tsx",
      "<rootDir>/client/services/**/__tests__/*.test.ts",
    ],
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper,
    transformIgnorePatterns: [
      `/node_modules/(?!(${untranspiledPackages.join("|")}))`,
      "/node_modules/react-native-(reanimated|worklets)/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/setupPhoneTests.ts"],
  };
}

module.exports = {
  testTimeout: 60_000,
  // A worker grows to 3 GB over the screen tests unless it is restarted.
  workerIdleMemoryLimit: "1GB",
  projects: [
    {
      displayName: "logic",
      testEnvironment: "node",
      testMatch: [
        "<rootDir>/{bench,client,dev,plugins,scripts}/**/__tests__/*.test.ts",
      ],
      testPathIgnorePatterns: ["<rootDir>/client/services/"],
      // Babel turns `process.env.EXPO_PUBLIC_*` into an import of an ES module in `expo`.
      transformIgnorePatterns: ["/node_modules/(?!expo/)"],
      moduleNameMapper,
    },
    {
      displayName: "integration",
      testEnvironment: "node",
      testMatch: ["<rootDir>/test/integration/**/*.test.ts"],
      moduleNameMapper,
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
