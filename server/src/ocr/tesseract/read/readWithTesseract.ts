import { isRightToLeft, isUnspaced } from "@right-click/common/page/scripts";
import type { Ribbon } from "@/ocr/ribbon";
import { type Language, respelled } from "@/ocr/tesseract/languages";
import {
  ENGINE_MODE,
  type Session,
  withSession,
} from "@/ocr/tesseract/read/core";
import { lineImage } from "@/ocr/tesseract/read/lineImage";
import { joinSplitNumbers } from "@/ocr/tesseract/read/splitNumbers";
import { DOUBTFUL, isPadded } from "@/ocr/wellRead";
import type { Raster } from "@/pixels/raster";

/** `from` and `to` are shares of the way along the ribbon. */
export type LineWord = {
  text: string;
  from: number;
  to: number;
  confidence: number;
  isInDictionary: boolean;
  /** No space comes before it. */
  isJoined: boolean;
};

type Job = { page: Raster; ribbons: Ribbon[]; language: Language };

const WORD_LEVEL = "5";
const SINGLE_LINE_MODE = "7";
/** Reads less well, but cannot fail to find the line, as the other does on some Arabic. */
const RAW_LINE_MODE = "13";

/** Tesseract boxes each Korean syllable apart; only its plain text has the true spaces. */
const wordsShown = (session: Session, imageWidth: number) => {
  const rows = session
    .GetTSVText(0)
    .split("\n")
    .map((row) => row.split("\t"));
  const line = session.GetUTF8Text();
  const words: Omit<LineWord, "isInDictionary">[] = [];
  // It counts spaces from the left, so misplaces them in right-to-left text.
  const canJoin = !isRightToLeft(line);
  let position = 0;
  for (const row of rows) {
    const text = row[0] === WORD_LEVEL && row[11].trim();
    if (!text) continue;
    const [left, , width, , percent] = row.slice(6, 11).map(Number);
    const last = words.at(-1);
    const touches = canJoin && !!last && line.startsWith(text, position);
    position = line.indexOf(text, position) + text.length;
    const isBetweenIdeographs =
      !!last && isUnspaced(last.text.slice(-1)) && isUnspaced(text[0]);
    const word = {
      text,
      from: left / imageWidth,
      to: (left + width) / imageWidth,
      confidence: percent / 100,
      isJoined: touches || isBetweenIdeographs,
    };
    if (touches && !isUnspaced(text) && !isUnspaced(last.text)) {
      last.text += text;
      last.from = Math.min(last.from, word.from);
      last.to = Math.max(last.to, word.to);
      last.confidence = Math.min(last.confidence, word.confidence);
    } else words.push(word);
  }
  return words;
};

/** The data has never seen rows of "<", and reads letters into them. */
const withPlainPadding = (text: string) =>
  text.replace(/<[<KL]{6,}/g, (padding) => "<".repeat(padding.length));

const isInDictionary = (session: Session, text: string) => {
  const letters = text.replace(/^\P{L}+|[^\p{L}\p{M}]+$/gu, "");
  return letters !== "" && session.IsValidWord(letters) > 0;
};

/** Reads each ribbon as one line, and gives its words in reading order. */
export const readWithTesseract = ({ page, ribbons, language }: Job) =>
  withSession(language, ENGINE_MODE.lstm, (session, show) => {
    session.SetVariable("tessedit_do_invert", "0");
    session.SetVariable("preserve_interword_spaces", "1");
    session.SetVariable(
      "tessedit_char_blacklist",
      language.unusedLetters ?? "",
    );
    return ribbons.map((ribbon): LineWord[] => {
      const image = lineImage(page, {
        ...ribbon,
        height: ribbon.height * (language.headroom ?? 1),
      });
      const readAs = (mode: string) => {
        session.SetVariable("tessedit_pageseg_mode", mode);
        show(image);
        return joinSplitNumbers(wordsShown(session, image.width), image);
      };
      const words = readAs(SINGLE_LINE_MODE);
      return (words.length > 0 ? words : readAs(RAW_LINE_MODE)).map((word) => ({
        ...word,
        text: respelled(withPlainPadding(word.text), language),
        confidence: isPadded(word.text) ? DOUBTFUL : word.confidence,
        isInDictionary: isInDictionary(session, word.text),
      }));
    });
  });
