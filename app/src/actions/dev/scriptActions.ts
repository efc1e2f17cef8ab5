import type { Action } from "@/actions/types";
import { scripts } from "@/storage/scripts";
import { localised } from "@/tools/scripts/examples";
import { launchScript } from "@/tools/scripts/launchScript";
import { isInOneFolder } from "@/tools/scripts/runScript";

/** One menu item for each script. */
export const scriptActions = () =>
  scripts
    .all()
    .map(localised)
    .map((script): Action => ({
      key: `script:${script.id}`,
      group: "dev",
      icon: "script-text-play-outline",
      label: { text: script.name },
      appliesTo: "any",
      scope: "both",
      when: isInOneFolder,
      run: (selection) => launchScript(script, selection),
    }));
