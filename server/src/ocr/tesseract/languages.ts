import { existsSync, readdirSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { gunzipSync } from "node:zlib";
import { ApiError } from "@/apiError";

export type Language = {
  code: string;
  /** Its .traineddata, which may be gzipped. */
  file: string;
  /** As the script detector names it; unknown for data that a user added. */
  script?: string;
  /** Letters that the data knows and the language lacks. */
  unusedLetters?: string;
};

const EXTENSION = ".traineddata";

const packaged = (code: string, script?: string): Language => ({
  code,
  script,
  file: createRequire(import.meta.url).resolve(
    `@tesseract.js-data/${code}/4.0.0_best_int/${code}${EXTENSION}.gz`,
  ),
});

export const scriptDetector = packaged("osd");

const ANCIENT_GREEK_ACCENTS = String.fromCharCode(
  ...Array.from({ length: 256 }, (_, index) => 0x1f00 + index),
);

const builtIn = [
  ...["eng", "deu", "fra", "spa", "vie"].map((code) => packaged(code, "Latin")),
  // The Kyrgyz alphabet holds all of the Russian one.
  {
    ...packaged("kir", "Cyrillic"),
    code: "rus",
    unusedLetters: "ҢңӨөҮүЄєІіЇїҐґ",
  },
  packaged("ukr", "Cyrillic"),
  { ...packaged("ell", "Greek"), unusedLetters: ANCIENT_GREEK_ACCENTS },
  packaged("kor", "Korean"),
  packaged("ara", "Arabic"),
  packaged("hin", "Devanagari"),
];

/** Tesseract's codes for languages in the Latin script, Chinese and Japanese. */
const LATIN_OR_CJK = new Set(
  `afr aze bos bre cat ceb ces chi_sim chi_sim_vert chi_tra chi_tra_vert cos cym
  dan deu eng epo est eus fao fil fin fra fry gla gle glg hat hrv hun ind isl
  ita jav jpn jpn_vert lat lav lit ltz mlt mri msa nld nor oci pol por que ron
  slk slv spa sqi srp_latn sun swa swe tur uzb vie yor`.split(/\s+/),
);

/** Whether an engine's first reading of a page is meant for this language. */
export const isLatinOrCjk = (code: string) => LATIN_OR_CJK.has(code);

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
          .map((name) => ({
            code: path.basename(name, EXTENSION),
            file: path.join(folder, name),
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
