/** Input past one of these is refused before any work is done on it. */
export const limits = {
  fileBytes: 200 * 1024 * 1024,
  pages: 2000,
  pixelsPerPage: 250_000_000,
} as const;
