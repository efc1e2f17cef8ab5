import { t } from "i18next";
import { CodeBlock } from "@/common/components/CodeBlock";
import { Dialog } from "@/common/dialogs/Dialog";
import { DialogButtons } from "@/common/dialogs/DialogButtons";
import { showDialog } from "@/common/dialogs/showDialog";
import type { Selection } from "@/files/selection";
import { displayPath } from "@/files/sources";
import type { Script } from "@/storage/scripts";
import { approve, isApproved } from "@/tools/scripts/approval";
import { startScript } from "@/tools/scripts/startScript";

const confirmRun = (script: Script, folder: string) =>
  showDialog<boolean>((close) => (
    <Dialog
      title={t("scripts.confirmTitle", { name: script.name })}
      message={t(
        isApproved(script) ? "scripts.confirm" : "scripts.confirmSynced",
        { folder: displayPath(folder) },
      )}
      onDismiss={() => close(false)}
      buttons={
        <DialogButtons
          confirmLabel={t("scripts.run")}
          onCancel={() => close(false)}
          onConfirm={() => close(true)}
        />
      }
    >
      {!isApproved(script) && <CodeBlock text={script.body} />}
    </Dialog>
  ));

/** Asks first if the script wants that or came by sync, then runs it in its log. */
export const launchScript = async (script: Script, selection: Selection) => {
  if (script.confirmBeforeRun || !isApproved(script)) {
    if (!(await confirmRun(script, selection.folder))) return;
    await approve(script);
  }
  startScript(script, selection);
};
