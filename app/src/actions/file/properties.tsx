import type { Action } from "@/actions/types";
import { PropertiesDialog } from "@/commands/components/PropertiesDialog";
import { showDialog } from "@/common/dialogs/showDialog";

export const properties: Action = {
  key: "properties",
  group: "file",
  icon: "information-outline",
  label: "fileActions.labels.properties",
  appliesTo: "any",
  scope: "both",
  run: ({ entries }) =>
    showDialog((close) => (
      <PropertiesDialog entries={entries} onClose={close} />
    )),
};
