import { readdirSync, readFileSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import type { Plugin } from "esbuild";
import subsetFont from "subset-font";
import { inProject } from "../paths";

const fromApp = createRequire(inProject("app/package.json"));
const ICON_CODES =
  "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json";

const codeIn = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => readFileSync(join(folder, path), "utf8"));

/** The icons that the app or Paper names, whole or by a start such as `content-${mode}`. */
const findUsedIcons = () => {
  const paper = dirname(fromApp.resolve("react-native-paper/package.json"));
  const code = [inProject("app/src"), join(paper, "src")].flatMap(codeIn);
  const quoted = new Set(code.join().match(/(?<=["'`])[a-z][\w-]*/g));
  const starts = [...quoted].filter((text) => text.endsWith("-"));
  return Object.entries<number>(fromApp(ICON_CODES)).filter(
    ([name]) =>
      quoted.has(name) || starts.some((start) => name.startsWith(start)),
  );
};

const everyLetter = () =>
  Array.from({ length: 0xffff }, (_, code) => String.fromCodePoint(code));

/** Packs the fonts as WOFF2, and leaves out the 7,000 icons that no screen shows. */
export const smallFonts: Plugin = {
  name: "smallFonts",
  setup: ({ onResolve, onLoad }) => {
    const icons = findUsedIcons();
    onLoad({ filter: /MaterialCommunityIcons\.json$/ }, () => ({
      contents: JSON.stringify(Object.fromEntries(icons)),
      loader: "json",
    }));
    onResolve({ filter: /\.ttf$/ }, ({ path, importer }) => ({
      path: createRequire(importer).resolve(path).replace(/ttf$/, "woff2"),
    }));
    onLoad({ filter: /\.woff2$/ }, async ({ path }) => {
      const kept = path.endsWith("Icons.woff2")
        ? icons.map(([, code]) => String.fromCodePoint(code))
        : everyLetter();
      const font = await readFile(path.replace(/woff2$/, "ttf"));
      return {
        contents: await subsetFont(font, kept.join(""), {
          targetFormat: "woff2",
        }),
        loader: "file",
      };
    });
  },
};
