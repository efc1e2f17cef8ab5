export const exitWithError = (error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
};
