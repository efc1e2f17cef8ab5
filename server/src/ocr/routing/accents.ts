import { best, shareOf } from "@right-click/common/layout/lists";
import {
  changeWords,
  keepWords,
  searchByPlace,
  wordsIn,
} from "@right-click/common/page/runs";
import type { TextRun, Word } from "@right-click/common/page/words";
import once from "lodash/once.js";
import type { Engine } from "@/ocr/engine";
import { lengthened } from "@/ocr/ribbon";
import { searchByLine } from "@/ocr/routing/suspects";
import {
  type Language,
  languageNamed,
  respelled,
} from "@/ocr/tesseract/languages";
import { lineReader, readRuns } from "@/ocr/tesseract/lineReader";
import { DOUBTFUL } from "@/ocr/wellRead";

type Alphabet = {
  code: string;
  /** Letters that give the language away. */
  telltale: RegExp;
  /** Its other accented letters, and those that PP-OCRv6 mistakes them for. */
  others: string;
};

const ALPHABETS: Alphabet[] = [
  { code: "tur", telltale: /[ığĞşŞİ]/, others: "çöüâîûșìíǧ" },
  { code: "ron", telltale: /[ăĂșȘțȚţŢşŞ]/, others: "âîãǎ" },
  // Before Czech, so that it wins where no letter is Czech alone.
  { code: "slk", telltale: /[ľĽťŤďĎňŇčČšŠžŽ]/, others: "áéíóúýäôĺŕ" },
  { code: "ces", telltale: /[ěĚřŘůŮťŤďĎňŇčČšŠžŽ]/, others: "áéíóúýĕü" },
  { code: "hun", telltale: /[őŐűŰ]/, others: "áéíóöúüõôûũōū" },
  { code: "pol", telltale: /[ąĄęĘłŁńŃśŚźŹżŻćĆ]/, others: "óž" },
];

/** A page is in a language if this share of its words give it away. */
const PAGE_SHARE = 0.04;
/** Tesseract is this sure only of a clear word in its dictionary. */
const CERTAIN = 0.93;
/** Or it must be this much surer, to change letters as well as add accents. */
const CLEAR_LEAD = 0.3;
/** Below this, Tesseract's accents are a guess. */
const PLAUSIBLE = 0.4;

/** In line heights: Tesseract wants more room at the ends of a line. */
const END_MARGIN = 0.3;

const ACCENTED = /(?![a-zA-Z])\p{Script=Latin}/gu;
const isName = ({ text }: Word) => /^\P{L}*\p{Lu}/u.test(text);

/** Whether the alphabet has all the accented letters of a word. */
const canSpell = ({ telltale, others }: Alphabet, { text }: Word) =>
  (text.match(ACCENTED) ?? []).every(
    (letter) => telltale.test(letter) || others.includes(letter.toLowerCase()),
  );

const givesAway = (alphabet: Alphabet, word: Word) =>
  alphabet.telltale.test(word.text) && canSpell(alphabet, word);

/** A caron beside a tall letter passes for an apostrophe, so punctuation is left out. */
const lettersOf = (text: string) => text.replace(/[^\p{L}\p{N}]/gu, "");

/** Whether `text` is `accented` with some accents or accented letters mistaken or lost. */
const lacksAccentsOf = (accented: string, text: string) => {
  const pattern = lettersOf(accented).replace(ACCENTED, ".?");
  return (
    pattern.includes("?") &&
    new RegExp(`^${pattern}$`, "iu").test(lettersOf(text))
  );
};

const accentCount = (text: string) => text.match(ACCENTED)?.length ?? 0;

/** PP-OCRv6 reads worn letters better, and Tesseract their accents. */
const isBetter = ({ text, confidence }: Word, word: Word) => {
  if (text === word.text) return confidence > word.confidence;
  if (lacksAccentsOf(text, word.text))
    return confidence >= Math.min(PLAUSIBLE, word.confidence);
  const addsAccents = accentCount(text) > accentCount(word.text);
  const needed = Math.min(
    CERTAIN,
    addsAccents ? word.confidence + CLEAR_LEAD : 1,
  );
  return confidence >= needed && Math.abs(text.length - word.text.length) <= 2;
};

/** Names that give a language away, with the rest of each name. */
const namesIn = (runs: TextRun[], alphabet: Alphabet) =>
  runs.flatMap(({ words }) =>
    words.filter(
      (word, at) =>
        (isName(word) || word.confidence < DOUBTFUL) &&
        words
          .slice(Math.max(0, at - 1), at + 2)
          .some((near) => isName(near) && givesAway(alphabet, near)),
    ),
  );

/**
 * PP-OCRv6 drops or mistakes many accents of some languages, with no sign of
 * doubt. Where the accents that are left show such a language, on a whole page
 * or in a name, Tesseract reads those lines again and its accents are taken.
 */
export const withAccents =
  (engine: Engine, languages: Language[]): Engine =>
  async (page, hints, workers) => {
    const first = await engine(page, hints, workers);
    const words = wordsIn(first.runs);
    const shareIn = (alphabet: Alphabet) =>
      shareOf(words, (word) => !isName(word) && givesAway(alphabet, word));
    const main = hints.language
      ? ALPHABETS.find(({ code }) => code === hints.language)
      : best(
          ALPHABETS.filter((alphabet) => shareIn(alphabet) >= PAGE_SHARE),
          shareIn,
        );
    const changes = new Map<Word, Word>();
    const scraps = new Set<Word>();
    const searches = once(() => ({
      wordsAt: searchByPlace(first.runs),
      wordsOn: searchByLine(first.runs),
    }));
    for (const alphabet of main ? [main] : ALPHABETS) {
      const doubted = new Set(
        (main ? words : namesIn(first.runs, alphabet)).filter((word) =>
          canSpell(alphabet, word),
        ),
      );
      if (doubted.size === 0) continue;
      const language = languageNamed(alphabet.code, languages);
      const { wordsAt, wordsOn } = searches();
      const rivalsOf = searchByPlace(
        await readRuns(
          first.lines
            .filter((line) => wordsOn(line).some((word) => doubted.has(word)))
            .map((line) => lengthened(line, END_MARGIN)),
          language,
          lineReader(page, workers),
        ),
      );
      for (const word of doubted) {
        const [rival, ...more] = rivalsOf(word);
        if (main)
          changes.set(word, { ...word, text: respelled(word.text, language) });
        if (!rival || more.length > 0 || !isBetter(rival, word)) continue;
        const { text, confidence } = rival;
        if (!main && confidence <= (changes.get(word)?.confidence ?? 0))
          continue;
        // A lost letter lies outside the word's box, and may have been read as a word of its own.
        const lost = text.length - word.text.length;
        const { box } = lost > 0 ? rival : word;
        changes.set(word, { ...word, text, confidence, box });
        for (const other of wordsAt(rival))
          if (other !== word && other.text.length <= lost) scraps.add(other);
      }
    }
    if (changes.size === 0) return first;
    return {
      ...first,
      runs: changeWords(
        keepWords(first.runs, (word) => !scraps.has(word)),
        (word) => changes.get(word) ?? word,
      ),
    };
  };
