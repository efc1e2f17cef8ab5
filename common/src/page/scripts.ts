/** Chinese, Japanese and their full-width punctuation: written without spaces. */
const UNSPACED = "\\u2e80-\\u30ff\\u3400-\\u9fff\\uf900-\\ufaff\\uff00-\\uff9f";
const RIGHT_TO_LEFT =
  "\\u0590-\\u065f\\u066e-\\u06ef\\u06fa-\\u08ff\\ufb1d-\\ufdff\\ufe70-\\ufefc";

const startsUnspaced = new RegExp(`^[${UNSPACED}]`);
const endsUnspaced = new RegExp(`[${UNSPACED}]$`);
const rightToLeftLetter = new RegExp(`[${RIGHT_TO_LEFT}]`);

export const isUnspaced = (text: string): boolean =>
  meetWithoutSpace(text, text);

/** Whether a line break between the two texts stands for no space. */
export const meetWithoutSpace = (before: string, after: string): boolean =>
  endsUnspaced.test(before) || startsUnspaced.test(after);

export const isRightToLeft = (text: string): boolean =>
  rightToLeftLetter.test(text);
