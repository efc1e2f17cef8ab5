const { join } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The workbench's code ships as text assets, built whenever Metro starts.
config.resolver.assetExts.push("txt");

module.exports = import("@right-click/workbench/build")
  .then(({ buildWorkbench }) =>
    buildWorkbench({
      outdir: join(__dirname, "src/workbench/dist"),
      page: join(__dirname, "src/workbench/host/page.ts"),
      shouldWatch: process.argv.includes("start"),
    }),
  )
  .then(() => config);
