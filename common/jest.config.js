export default {
  roots: ["<rootDir>/tests"],
  // Reaching a global through the sandbox is slow, and layout is all geometry.
  sandboxInjectedGlobals: ["Math"],
  transform: {
    "\\.(ts|mjs)$": [
      "babel-jest",
      {
        presets: ["@babel/preset-typescript"],
        plugins: ["@babel/plugin-transform-modules-commonjs"],
      },
    ],
  },
  transformIgnorePatterns: ["node_modules/(?!image-meta/)"],
};
