import { existsSync, readdirSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { gunzipSync } from "node:zlib";
import findKey from "lodash/findKey.js";
import { ApiError } from "@/apiError";

export type Language = {
  code: string;
  /** Its .traineddata, which may be gzipped. */
  file: string;
  /** As the script detector names it; unknown for most data that a user added. */
  script?: string;
  /** A user put it in the folder of models. */
  isAdded?: boolean;
  /** Letters that the data knows and the language lacks. */
  unusedLetters?: string;
  /** How much taller to cut its lines, for the signs above and below its letters. */
  headroom?: number;
  /** Letters that the data writes in place of the language's own. */
  respellings?: Record<string, string>;
};

const EXTENSION = ".traineddata";

/** Tesseract's codes, by the script that the detector names. */
const CODES = {
  Latin: `afr aze bos bre cat ceb ces cos cym dan deu eng epo est eus fao fil fin
    fra fry gla gle glg hat hrv hun ind isl ita jav lat lav lit ltz mlt mri msa
    nld nor oci pol por que ron slk slv spa sqi srp_latn sun swa swe tur uzb vie yor`,
  Cyrillic: "rus ukr",
  Greek: "ell",
  Korean: "kor",
  Arabic: "ara",
  Hebrew: "heb",
  Devanagari: "hin",
  Thai: "tha",
  Chinese: "chi_sim chi_sim_vert chi_tra chi_tra_vert",
  Japanese: "jpn jpn_vert",
};

export const CJK_SCRIPTS = ["Chinese", "Japanese"];

export const scriptOf = (code: string) =>
  findKey(CODES, (codes) => codes.split(/\s+/).includes(code));

/** Its data reads columns, from the top down. */
export const isVertical = ({ code }: Language) => code.endsWith("_vert");

const ANCIENT_GREEK_ACCENTS = String.fromCharCode(
  ...Array.from({ length: 256 }, (_, index) => 0x1f00 + index),
);

const QUIRKS: Partial<Record<string, Partial<Language>>> = {
  rus: { unusedLetters: "ҢңӨөҮүҺһЄєІіЇїҐґ" },
  ell: { unusedLetters: ANCIENT_GREEK_ACCENTS, respellings: { "\u00b5": "μ" } },
  ces: { headroom: 1.25 },
  ron: { headroom: 1.25, respellings: { ş: "ș", Ş: "Ș", ţ: "ț", Ţ: "Ț" } },
  slk: { headroom: 1.25 },
  tha: { headroom: 1.4, respellings: { "\u0e4d\u0e32": "\u0e33" } },
};

export const respelled = (text: string, { respellings = {} }: Language) =>
  Object.entries(respellings).reduce(
    (done, [written, meant]) => done.replaceAll(written, meant),
    text,
  );

const packaged = (code: string, data = code): Language => ({
  code,
  script: scriptOf(code),
  file: createRequire(import.meta.url).resolve(
    `@tesseract.js-data/${data}/4.0.0_best_int/${data}${EXTENSION}.gz`,
  ),
  ...QUIRKS[code],
});

export const scriptDetector = packaged("osd");

const builtIn =
  `eng deu fra spa por ces hun pol ron slk tur vie rus ukr ell kor ara heb
  hin tha chi_sim chi_tra jpn jpn_vert`
    .split(/\s+/)
    // The Kyrgyz alphabet holds all of the Russian one.
    .map((code) => packaged(code, code === "rus" ? "kir" : code));

export const languageNamed = (code: string, languages: Language[]) => {
  const language = languages.find((known) => known.code === code);
  if (language) return language;
  const known = languages.map(({ code }) => code).join(", ");
  throw new ApiError(
    "unknown_language",
    `There is no data for the language "${code}". There is for ${known}; a ${EXTENSION} file in MODELS_DIR adds another.`,
  );
};

/** English first; a .traineddata file in `folder` adds a language or replaces one. */
export const findLanguages = (folder?: string): Language[] => {
  const added =
    folder && existsSync(folder)
      ? readdirSync(folder)
          .filter((name) => name.endsWith(EXTENSION))
          .map((name) => path.basename(name, EXTENSION))
          .map((code) => ({
            code,
            script: scriptOf(code),
            ...QUIRKS[code],
            isAdded: true,
            file: path.join(folder, code + EXTENSION),
          }))
      : [];
  const byCode = new Map(
    [...builtIn, ...added].map((language) => [language.code, language]),
  );
  byCode.delete(scriptDetector.code);
  return [...byCode.values()];
};

export const readLanguageData = (file: Language["file"]) =>
  file.endsWith(".gz") ? gunzipSync(readFileSync(file)) : readFileSync(file);
