/** Thrown for what has no counterpart here among a PDF's operators. */
export class NotVector extends Error {}

export const numbers = (...values: number[]) =>
  values.map((value) => Math.round(value * 1000) / 1000).join(" ");

export const matrixOf = ({ a, b, c, d, e, f }: DOMMatrix) =>
  numbers(a, b, c, d, e, f);

export const apply = (matrix: DOMMatrix, x: number, y: number) => [
  matrix.a * x + matrix.c * y + matrix.e,
  matrix.b * x + matrix.d * y + matrix.f,
];
