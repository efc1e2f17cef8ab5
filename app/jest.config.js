const untranspiled = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@shopify/flash-list",
  "@?expo",
  "birpc",
  "mime",
  "pretty-bytes",
  "standard-navigation",
  "uuid",
];

const shared = {
  roots: ["<rootDir>/src", "<rootDir>/tests"],
  resolver: "react-native-worklets/jest/resolver.js",
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@sqlite.org/": "<rootDir>/tests/support/sqliteWasm.ts",
  },
  // Looked up through the sandbox, it makes loops over pixels many times slower.
  sandboxInjectedGlobals: ["Math"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/tests/support/setup.ts"],
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join("|")})`],
};

module.exports = {
  projects: [
    { ...shared, displayName: "iOS", preset: "jest-expo" },
    {
      ...shared,
      preset: "jest-expo/android",
      testMatch: ["<rootDir>/tests/app/*.test.tsx"],
    },
  ],
  // By default, two cores would get a single worker.
  maxWorkers: "100%",
  testTimeout: 180_000,
};
