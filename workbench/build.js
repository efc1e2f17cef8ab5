import { existsSync } from "node:fs";
import { mkdir, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { gzipSync } from "node:zlib";

import { context } from "esbuild";
import memoize from "lodash/memoize.js";

const root = fileURLToPath(new URL("src", import.meta.url));
const { resolve } = createRequire(import.meta.url);

/** By path, since packages do not export their data files. */
const findInPackages = (folder) =>
  resolve
    .paths(folder)
    .map((modules) => path.join(modules, folder))
    .find(existsSync);

/** Makes `folder:package/path?pattern` a module of the matching files' bytes. */
const folderPlugin = {
  name: "folder",
  setup: ({ onResolve, onLoad }) => {
    onResolve({ filter: /^folder:/ }, (request) => {
      const [folder, pattern] = request.path.slice("folder:".length).split("?");
      return { path: folder, suffix: `?${pattern}`, namespace: "folder" };
    });
    onLoad({ filter: /./, namespace: "folder" }, async (request) => {
      const resolveDir = findInPackages(request.path);
      const pattern = new RegExp(request.suffix.slice(1));
      const entries = (await readdir(resolveDir))
        .filter((file) => pattern.test(file))
        .map((file) => `"${file}": require("./${file}")`);
      return { contents: `export default {${entries}}`, resolveDir };
    });
  },
};

const packed = memoize(async (file) =>
  gzipSync(await readFile(findInPackages(file))),
);

/** Makes `gzip:package/path` a module of that file's bytes, packed. */
const gzipPlugin = {
  name: "gzip",
  setup: ({ onResolve, onLoad }) => {
    onResolve({ filter: /^gzip:/ }, (request) => ({
      path: request.path.slice("gzip:".length),
      namespace: "gzip",
    }));
    onLoad({ filter: /./, namespace: "gzip" }, async (request) => ({
      contents: await packed(request.path),
      loader: "binary",
    }));
  },
};

/** Changes a library's file as it is bundled. */
const adapting = (filter, adapt) => ({
  name: "adapt",
  setup: ({ onLoad }) =>
    onLoad({ filter }, async (file) => ({
      contents: adapt(await readFile(file.path, "utf8")),
    })),
});

const adapters = [
  // It imports its WebAssembly as a module, which esbuild cannot link.
  adapting(/chardetng_wasm_bg\.js$/, (code) =>
    code.replace(
      /import \* as wasm from (.*);/,
      `import bytes from $1;
      const imports = { "./chardetng_wasm_bg.js": { __wbindgen_throw: (...at) => __wbindgen_throw(...at) } };
      const wasm = new WebAssembly.Instance(new WebAssembly.Module(bytes), imports).exports;`,
    ),
  ),
  // To read Wingdings in a Word file it needs a set of fonts, which it seeks only on a page.
  adapting(/ooxml.dist.document-pull-client-[\w-]+\.js$/, (code) =>
    code.replace(
      /typeof document>"u"\?null:document(?=;if\([^)]*\?\.fonts\)return\{lines)/,
      "{fonts:globalThis.fonts}",
    ),
  ),
  adapting(/just-bash.dist.bundle.browser\.js$/, (code) => {
    const codec = JSON.stringify(path.join(root, "scripts/losslessText.ts"));
    return `import { LosslessDecoder as TextDecoder, LosslessEncoder as TextEncoder } from ${codec};${code}`;
  }),
];

const shared = {
  absWorkingDir: root,
  bundle: true,
  format: "esm",
  minify: true,
  target: ["chrome100", "safari16.4"],
  // Metro would compile a .js file into the app; it ships a .txt as it is.
  outExtension: { ".js": ".txt" },
  write: false,
  logLevel: "error",
};

const taskOptions = {
  entryPoints: { tasks: "tasks/tasks.ts" },
  splitting: true,
  chunkNames: "[name]-[hash]",
  publicPath: "chunk:/",
  loader: Object.fromEntries(
    [".bcmap", ".pfb", ".ttf", ".wasm", ".woff2"].map((type) => [
      type,
      "binary",
    ]),
  ),
  // Libraries resolve paths against their own URL, which a blob's cannot do.
  // No network has this scheme, so a library that tries to load one sends nothing.
  define: { "import.meta.url": '"workbench:/"' },
  // Libraries reach for these only when they find themselves in Node.
  external: ["node:*", "fs", "path", "crypto"],
  alias: { "node:zlib": "./scripts/noZlib.ts" },
};

/** Metro may be reading the folder, so only what changed is touched. */
const writeChanged = async (outdir, outputs) => {
  await mkdir(outdir, { recursive: true });
  for (const output of outputs) {
    const before = await readFile(output.path, "utf8").catch(() => "");
    if (before !== output.text) await writeFile(output.path, output.contents);
  }
};

const removeStale = async (outdir, outputs) => {
  for (const name of await readdir(outdir)) {
    const file = path.join(outdir, name);
    const isStale = outputs.every((output) => output.path !== file);
    if (isStale) await rm(file, { force: true });
  }
};

/** Bundles the workers' code, and the `page` that runs them on a phone. */
export const buildWorkbench = async ({ outdir, page, shouldWatch }) => {
  const writer = {
    name: "write",
    setup: ({ onEnd }) =>
      onEnd(({ outputFiles }) => writeChanged(outdir, outputFiles)),
  };
  const plugins = [folderPlugin, gzipPlugin, ...adapters, writer];
  const start = async (options) => {
    const build = await context({ ...shared, ...options, outdir, plugins });
    const { outputFiles } = await build.rebuild();
    await (shouldWatch ? build.watch() : build.dispose());
    return outputFiles;
  };
  const entryPoints = { page, worker: "worker/main.ts" };
  const outputs = await Promise.all([{ entryPoints }, taskOptions].map(start));
  // Only now: a running Metro fails on a file that goes while it bundles.
  await removeStale(outdir, outputs.flat());
};
