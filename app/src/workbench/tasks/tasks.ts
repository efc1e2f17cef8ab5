/**
 * Everything that the workbench can do. Each module exports a function named
 * as its key, and is loaded when that task first runs.
 */
export const tasks = {
  makeThumbnail: () => import("./makeThumbnail"),
};
