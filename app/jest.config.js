const untranspiled = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@shopify/flash-list",
  "@?expo",
  "birpc",
  "mime",
  "p-limit",
  "pretty-bytes",
  "standard-navigation",
  "uuid",
  "yocto-queue",
];

module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/src", "<rootDir>/tests"],
  resolver: "react-native-worklets/jest/resolver.js",
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/tests/support/setup.ts"],
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join("|")})`],
  testTimeout: 60_000,
};
