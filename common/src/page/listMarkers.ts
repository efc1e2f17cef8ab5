/** A dash or star is a bullet only before a space: "-5" is an amount. */
export const BULLET = /^(?:[•●○◦▪■□◆◇►▶➢✓✔☐·‣・]\s*|[-–*]\s+)/;

/** "1.", "2)", "(a)", "iv." or "①" at the start of a text. */
export const ORDINAL =
  /^(?:(?:\d{1,3}[.)]|\(?(?:\d{1,3}|[a-z]|[ivx]{2,4})\)|(?:[a-z]|[ivx]{2,4})\.)\s|[①-⑳]|\d{1,2}、)/;
