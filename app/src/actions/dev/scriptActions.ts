import type { Action } from "@/actions/types";
import { launchScript } from "@/features/Scripts/services/launchScript";
import { isInOneFolder } from "@/features/Scripts/services/runScript";
import { scripts } from "@/storage/scripts";

/** One menu item for each script. */
export const scriptActions = () =>
  scripts.all().map((script): Action => ({
    key: `script:${script.id}`,
    group: "dev",
    icon: "script-text-play-outline",
    label: { text: script.name },
    appliesTo: "any",
    scope: "both",
    when: isInOneFolder,
    run: (selection) => launchScript(script, selection),
  }));
