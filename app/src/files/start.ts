import { resumeInterrupted } from "@/files/moves/transaction";
import { openSources } from "@/files/sources";

/** Call it once stored values are loaded. Interrupted moves go on behind the first screen. */
export const startFiles = async () => {
  await openSources();
  void resumeInterrupted();
};
