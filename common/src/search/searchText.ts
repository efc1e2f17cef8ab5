/** Text as a search compares it: without case or accents. */
export const foldForSearch = (text: string) =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();

/** Tests folded text for every word of a query, in any order. */
export const matcherFor = (query: string) => {
  const words = foldForSearch(query).split(/\s+/);
  return (folded: string) => words.every((word) => folded.includes(word));
};
