/** A shorter word is one letter away from too many others, and a longer is no word. */
const CORRECTABLE = /^\p{L}{4,24}$/u;
/** Unicode keeps an alphabet within a block of this many code points. */
const BLOCK = 128;

const alphabetOf = (term: string) => {
  const first = term.charCodeAt(0) - (term.charCodeAt(0) % BLOCK);
  return Array.from({ length: BLOCK }, (_, at) =>
    String.fromCharCode(first + at),
  ).filter((letter) => /[\p{Ll}\p{Lo}]/u.test(letter));
};

/** The term with one letter changed, added or dropped, or two swapped. */
export const nearSpellings = (term: string) => {
  if (!CORRECTABLE.test(term)) return [];
  const alphabet = alphabetOf(term);
  return [...term, ""].flatMap((own, at) => {
    const [before, after] = [term.slice(0, at), term.slice(at + 1)];
    return [
      before + after,
      before + after.slice(0, 1) + own + after.slice(1),
      ...alphabet.flatMap((other) => [
        before + other + after,
        before + other + own + after,
      ]),
    ];
  });
};
