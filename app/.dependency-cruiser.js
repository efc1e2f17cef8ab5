/** In `src`, a folder imports only from itself and from the rows below its own. */
const layers = [
  ["app"],
  ["features"],
  ["menu"],
  ["actions"],
  ["tools", "text", "sync"],
  ["picking"],
  ["commands"],
  ["viewing", "remote"],
  ["install"],
  ["jobs", "workbench"],
  ["common"],
  ["hooks", "navigation"],
  ["context", "files"],
  ["storage"],
  ["i18n", "assets"],
];

const inApp = (folders) => `^src/(${folders.join("|")})/`;

const forbid = (name, from, to) => ({
  name,
  severity: "error",
  from: { path: from },
  to,
});

module.exports = {
  forbidden: [
    forbid("no-circles", "", { circular: true }),
    forbid("imports-resolve", "", { path: "^@/", couldNotResolve: true }),
    ...layers.map((row, index) =>
      forbid("layers-run-one-way", inApp(row), {
        path: inApp(layers.slice(0, index + 1).flat()),
        pathNot: "^src/$1/",
      }),
    ),
    forbid("every-folder-has-a-layer", "^src/", {
      path: "^src/",
      pathNot: inApp(layers.flat()),
    }),
    forbid("features-stand-alone", "^src/features/([^/]+)/", {
      path: "^src/features/",
      pathNot: "^src/features/$1/",
    }),
    forbid("common-runs-anywhere", "^../common/", {
      path: "^(src|../server|../workbench)/",
    }),
    forbid("common-needs-no-node", "^../common/", {
      dependencyTypes: ["core"],
    }),
    forbid("workbench-knows-no-app", "^../workbench/", {
      path: "^(src|../server)/",
    }),
  ],
  options: {
    tsPreCompilationDeps: true,
    tsConfig: { fileName: "tsconfig.json" },
    doNotFollow: { path: "node_modules" },
    exclude: { path: "/dist/" },
    enhancedResolveOptions: { exportsFields: ["exports"] },
  },
};
