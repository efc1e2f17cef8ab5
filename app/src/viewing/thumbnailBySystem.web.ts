import type * as Native from "./thumbnailBySystem";

/** In a browser, the workbench has the system's decoders. */
export const thumbnailBySystem: typeof Native.thumbnailBySystem = async () =>
  null;
