import {
  type ConflictAnswer,
  ConflictDialog,
} from "@/commands/components/ConflictDialog";
import { runOperation } from "@/commands/operations";
import { showDialog } from "@/common/dialogs/showDialog";
import { clearClipboard, holdItems, readClipboard } from "@/files/clipboard";
import { FileError } from "@/files/errors";
import { statEntry } from "@/files/read";
import {
  type Conflict,
  copyItems,
  moveItems,
  type Resolution,
} from "@/files/transfer";

/** Asks about each conflict of one operation, until an answer is meant for all. */
export const askAboutConflicts = () => {
  let standing: Resolution | undefined;
  return async ({ incoming, existing, remaining }: Conflict) => {
    if (standing) return standing;
    const [newer, older] = await Promise.all(
      [incoming, existing].map(statEntry),
    );
    const answer = await showDialog<ConflictAnswer | null>((close) => (
      <ConflictDialog
        incoming={newer}
        existing={older}
        remaining={remaining}
        onClose={close}
      />
    ));
    if (!answer) throw new FileError("cancelled");
    if (answer.isForAll) standing = answer.resolution;
    return answer.resolution;
  };
};

/** A paste that fails or is cancelled leaves the items on the clipboard. */
export const pasteInto = (folder: string) => {
  const { mode, paths } = readClipboard();
  if (mode === "none") return;
  const transfer = mode === "cut" ? moveItems : copyItems;
  runOperation(mode === "cut" ? "move" : "copy", paths, async (task) => {
    clearClipboard();
    try {
      const onConflict = askAboutConflicts();
      return await transfer(paths, folder, { ...task, onConflict });
    } catch (error) {
      if (readClipboard().mode === "none") holdItems(mode, paths);
      throw error;
    }
  });
};
