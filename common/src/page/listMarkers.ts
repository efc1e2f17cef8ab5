/**
 * A dash or star is a bullet only before a space: "-5" is an amount, and "- 5 -"
 * a page's number. A hollow bullet is often typed or read as another ring.
 */
export const BULLET =
  /^(?:[•●○◦▪■□◆◇►▶➢✓✔☐·‣・]\s*|[-–*]\s+(?!\d+ [-–]$)|[o。] (?=\p{Lu}|$))/u;

/** "1.", "2)", "(a)", "iv." or "①" at the start of a text, but not a telephone's area code. */
export const ORDINAL =
  /^(?!\(\d+\) \d{3})(?:(?:\d{1,3}[.)]|\(?(?:\d{1,3}|[a-z]|[ivx]{2,4})\)|(?:[a-z]|[ivx]{2,4})\.)\s|[①-⑳]|\d{1,2}、)/;
