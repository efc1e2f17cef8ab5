/** Marks lie on the page's own paper, so they are the same in both themes. */
export const inks = {
  paper: "#ffffff",
  word: "#7c3aed",
  doubt: "#f59e0b",
  hit: "#facc15",
  onHit: "#1c1917",
  currentHit: "#fb923c",
};
