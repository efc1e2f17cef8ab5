import { t } from "i18next";
import type { Selection } from "@/actions/types";
import { navigate } from "@/app/navigation";
import { CodeBlock } from "@/common/components/CodeBlock";
import { Dialog } from "@/common/dialogs/Dialog";
import { DialogButtons } from "@/common/dialogs/DialogButtons";
import { showDialog } from "@/common/dialogs/showDialog";
import { approve, isApproved } from "@/features/Scripts/services/approval";
import { displayPath } from "@/files/sources";
import type { Script } from "@/storage/scripts";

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
  navigate("ScriptLog", { script, selection });
};
