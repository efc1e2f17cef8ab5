import { t } from "i18next";
import { confirm } from "@/common/dialogs/confirm";
import { attempt } from "@/common/toast/toast";
import { heldReading } from "@/text/reading/holdReading";

/** A protected file's corrections go with its screen, so the user is asked first. */
export const leaveResult = (path: string, leave: () => void) =>
  attempt(async () => {
    const mayLeave =
      !heldReading(path)?.state.getState().hasUnsavedEdits ||
      (await confirm({
        title: t("common.discard.title"),
        message: t("ocr.editor.notKept"),
        confirmLabel: t("common.discard.confirm"),
        isDestructive: true,
      }));
    if (mayLeave) leave();
  });
