import { useState } from "react";
import { TextField } from "@/common/components/TextField";
import { Dialog } from "@/common/dialogs/Dialog";
import { DialogButtons } from "@/common/dialogs/DialogButtons";
import { showDialog } from "@/common/dialogs/showDialog";
import { messageOf } from "@/i18n/messageOf";

interface Prompt {
  title: string;
  message?: string;
  label: string;
  initialValue?: string;
  /** How much of the initial value starts selected: a name without its extension, say. */
  selectedLength?: number;
  confirmLabel?: string;
  isSecret?: boolean;
  /** Runs before the dialog closes. What it throws is shown under the field, and the text is kept. */
  submit?: (text: string) => unknown;
}

const PromptDialog = ({
  initialValue = "",
  selectedLength = initialValue.length,
  close,
  ...question
}: Prompt & { close: (answer: string | null) => void }) => {
  const [text, setText] = useState(initialValue);
  const [isUntouched, setUntouched] = useState(true);
  const [isBusy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  const accept = async () => {
    if (isBusy) return;
    setBusy(true);
    try {
      await question.submit?.(text);
      close(text);
    } catch (failure) {
      setError(messageOf(failure));
      setBusy(false);
    }
  };

  return (
    <Dialog
      title={question.title}
      message={question.message}
      onDismiss={() => close(null)}
      buttons={
        <DialogButtons
          confirmLabel={question.confirmLabel}
          onCancel={() => close(null)}
          onConfirm={accept}
        />
      }
    >
      <TextField
        autoFocus
        label={question.label}
        value={text}
        error={error}
        secureTextEntry={question.isSecret}
        selection={isUntouched ? { start: 0, end: selectedLength } : undefined}
        onSelectionChange={() => setUntouched(false)}
        onChangeText={(typed) => {
          setText(typed);
          setUntouched(false);
          setError(undefined);
        }}
        onSubmitEditing={accept}
      />
    </Dialog>
  );
};

/** Asks for a line of text. Resolves with null if the user cancels. */
export const prompt = (question: Prompt) =>
  showDialog<string | null>((close) => (
    <PromptDialog {...question} close={close} />
  ));
