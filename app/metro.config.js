const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The workbench's code ships as text assets, built whenever Metro starts.
config.resolver.assetExts.push("txt");

module.exports = import("./buildWorkbench.mjs")
  .then(({ buildWorkbench }) => buildWorkbench())
  .then(() => config);
