export default {
  roots: ["<rootDir>/tests"],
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
