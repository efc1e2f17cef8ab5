import { Dialog } from "@/common/dialogs/Dialog";
import { DialogButtons } from "@/common/dialogs/DialogButtons";
import { showDialog } from "@/common/dialogs/showDialog";

interface Question {
  title: string;
  message?: string;
  confirmLabel?: string;
  isDestructive?: boolean;
}

export const confirm = ({ title, message, ...button }: Question) =>
  showDialog<boolean>((close) => (
    <Dialog
      title={title}
      message={message}
      onDismiss={() => close(false)}
      buttons={
        <DialogButtons
          {...button}
          onCancel={() => close(false)}
          onConfirm={() => close(true)}
        />
      }
    />
  ));
