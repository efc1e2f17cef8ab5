import { execFileSync } from "node:child_process";
import fc from "fast-check";
import { layouts, sentences } from "./content";
import type { Sample } from "./score";

const FONTS = [
  "DejaVu Sans",
  "DejaVu Sans Condensed",
  "DejaVu Sans Mono",
  "DejaVu Serif",
  "Liberation Mono",
  "Liberation Sans",
  "Liberation Sans Bold",
  "Liberation Serif",
  "Liberation Serif Italic",
  "Noto Sans",
  "Noto Serif",
];

/** ImageMagick's options, for type that is about 32 pixels high. */
const WEAR = {
  clean: "",
  scan: "-rotate 0.8 -blur 0x0.9 -attenuate 0.5 +noise Gaussian -colorspace Gray -quality 60",
  fax: "-resize 60% -attenuate 0.6 +noise Gaussian -threshold 62%",
  small: "-resize 36%",
  faded: "-blur 0x1.1 +level 55%,92% -attenuate 0.25 +noise Gaussian",
  dark: "-resize 50% +level-colors #e8e8e8,#1c2430",
  photo:
    "-wave 9x1500 -rotate -4 ( +clone -sparse-color Barycentric 0,0,white,1400,500,gray45 ) -compose Multiply -composite -blur 0x1.2 -resize 70% -attenuate 0.3 +noise Gaussian -quality 70",
  sideways: "-rotate 91 -blur 0x0.7",
};

const wearOut = (picture: Buffer, wear: keyof typeof WEAR, seed: number) =>
  execFileSync(
    "convert",
    `-seed ${seed} -background white png:- ${WEAR[wear]} jpg:-`.split(/ +/),
    { input: picture },
  );

const keysOf = <Key extends string>(record: Record<Key, unknown>) =>
  Object.keys(record) as Key[];

/** Every other page is English, and the rest take the other languages in turn. */
const languageAt = (index: number) => {
  const others = keysOf(sentences).filter((code) => code !== "eng");
  return index % 2 ? others[Math.floor(index / 2) % others.length] : "eng";
};

const recipeIn = (language: string) =>
  fc
    .constantFrom(
      ...(language === "eng" ? keysOf(layouts) : (["letter", "list"] as const)),
    )
    .chain((layout) =>
      fc.record({
        layout: fc.constant(layout),
        content: layouts[layout](language),
        font: fc.constantFrom(...FONTS),
        wear: fc.constantFrom(...keysOf(WEAR)),
      }),
    );

/** The same seed gives the same pages, and a longer run starts with those of a shorter one. */
export const seededPages = (
  count: number,
  seed: number,
  languages?: string[],
): Sample[] =>
  Array.from({ length: count }, (_, index) => {
    const language = languages?.[index % languages.length] ?? languageAt(index);
    if (!sentences[language])
      throw new Error(`The languages are: ${keysOf(sentences).join(", ")}`);
    const pageSeed = seed * 10_000 + index;
    const [{ layout, content, font, wear }] = fc.sample(recipeIn(language), {
      seed: pageSeed,
      numRuns: 1,
      unbiased: true,
    });
    return {
      name: [
        index,
        language,
        layout,
        wear,
        ...(content.font ?? font).split(" "),
      ].join("-"),
      kinds: [`language: ${language}`, `layout: ${layout}`, `wear: ${wear}`],
      truth: content.truth,
      load: async () => wearOut(await content.draw(font), wear, pageSeed),
    };
  });
