import { BULLET, ORDINAL } from "../page/listMarkers";
import { isUnspaced } from "../page/scripts";
import type { Piece } from "./piece";

export const startsInLowerCase = (text: string): boolean =>
  text[0] !== text[0].toUpperCase();

/** As Chinese, Arabic and Hindi do, which cannot show that a sentence goes on. */
export const startsWithoutCase = (text: string): boolean =>
  /^\p{Lo}/u.test(text);

export const hasLowerCase = (text: string): boolean =>
  text !== text.toUpperCase();

export const isInCapitals = (text: string): boolean =>
  /[A-Z]{4}/.test(text) && !hasLowerCase(text);

/** The mark of a footnote may follow the full stop. */
export const endsSentence = (text: string): boolean =>
  /[.!?:…。！？：؟।]["'”’“»«)\]」』）\s⁰¹²³⁴-⁹*†■□●]*$|\p{L}{2}\.\d{1,2}$/u.test(
    text,
  );

/** An amount, a date or a range: it has digits, and hardly any letters. */
export const isFigure = (text: string): boolean =>
  /\d/.test(text) && text.replace(/[\d\s!-/:-@€£¥–—−]/g, "").length <= 2;

/** As in "Invoice no: 12". */
export const startsWithLabel = (text: string): boolean =>
  /^[A-Z][^:,]{0,20}[:：] ?\S/.test(text);

const CAPTION_LABEL =
  /^(?:(?:Fig|FIG|Tab|TAB|Abb|Chart|Plate|Photo|Foto|Cuadro|CUADRO|Gráfico|Exhibit|EXHIBIT|Рис)\p{L}*\.?|[图圖図表]) ?(?:[A-Z]{1,3}[-–.]?(?=\d))?[\dIVX]+(?:[.-]\d+)*[a-z]?(?:[.:]? ?$|[.:]? [^a-z]|[.:]\D)|^(?:Photo|PHOTO|Foto)\p{L}*:/u;
const SOURCE_LABEL = /^(?:sources?|notes?|fuente|quelle) ?:/i;

/** "Figure 2 shows" starts a sentence of the text, and "Figure 2. Yield" a caption. */
export const startsCaption = (text: string): boolean =>
  CAPTION_LABEL.test(text);

/** What stands over or under a table, and is no part of it. */
export const startsCaptionOrNote = (text: string): boolean =>
  startsCaption(text) || SOURCE_LABEL.test(text);

export const startsListItem = (text: string): boolean =>
  BULLET.test(text) || ORDINAL.test(text);

/** 1 for "3 Results" or "IV. Results", 2 for "3.1 Yield", and 0 without a number. */
export const sectionDepth = (text: string): number =>
  /^(\d{1,2}(?:\.\d{1,2})*|[IVX]{1,4}(?=\.))\.? [^a-z\d]/
    .exec(text)?.[1]
    .split(".").length ?? 0;

/** Two characters of Chinese or Japanese say about as much as a word. */
export const wordCount = ({ text, spans }: Piece): number =>
  isUnspaced(text) ? text.replaceAll(" ", "").length / 2 : spans.length;
