import type { Piece } from "../piece";
import { isFigure } from "../wording";

const YEAR = /^\D{0,3}(?:19|20)\d\d(?:\D{1,3}\d{2,4})?\D?$/;
const NIL = /^(?:[-–—−†‡#*.…]{1,3}|n\.?\/?a\.?)$/i;

/** A figure, or a sign that stands for a missing one. */
export const isValue = ({ text }: Piece): boolean =>
  isFigure(text) || NIL.test(text);

/** A value that is unlikely to be a column's heading. */
export const isAmount = (piece: Piece): boolean =>
  isValue(piece) && !YEAR.test(piece.text);

/** With a tax code after it, perhaps. */
const PRICE = /\d[.,]\d\d-?(?: ?[\p{L}*€£$]{1,3})?$/u;

export const endsInPrice = ({ text }: Piece): boolean => PRICE.test(text);

const LABEL_END = /[:：]$/;

/** A form's label, such as "Date:", with what is filled in after it. */
export const isField = (label: Piece, next?: Piece): boolean =>
  LABEL_END.test(label.text) &&
  next !== undefined &&
  !LABEL_END.test(next.text);
