import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/common/components/Button";
import { IconButton } from "@/common/components/IconButton";
import { EntryList } from "@/picking/components/EntryList";
import { NewFolderField } from "@/picking/components/NewFolderField";
import { PickerFrame } from "@/picking/components/PickerFrame";
import type { FolderRequest } from "@/picking/requests";

type FolderPickerProps = FolderRequest & {
  title: string;
  onClose: (folder: string | null) => void;
};

export const FolderPicker = ({
  title,
  startIn,
  confirmLabel,
  excluded = [],
  accepts = () => true,
  onClose,
}: FolderPickerProps) => {
  const { t } = useTranslation();
  const [folder, setFolder] = useState(startIn ?? null);
  const [isNaming, setNaming] = useState(false);
  const open = (next: string | null) => {
    setNaming(false);
    setFolder(next);
  };

  return (
    <PickerFrame
      title={title}
      folder={folder}
      onOpen={open}
      onCancel={() => onClose(null)}
      tool={
        folder && (
          <IconButton
            icon="folder-plus-outline"
            label={t("fileActions.labels.newFolder")}
            aria-expanded={isNaming}
            onPress={() => setNaming(!isNaming)}
          />
        )
      }
      confirm={
        <Button
          mode="contained"
          disabled={!folder || !accepts(folder)}
          onPress={() => onClose(folder)}
        >
          {confirmLabel ?? t("picker.useFolder")}
        </Button>
      }
    >
      {folder && isNaming && (
        <NewFolderField parent={folder} onCreated={open} />
      )}
      {folder && (
        <EntryList
          folder={folder}
          emptyText={t("picker.noFolders")}
          isOffered={({ isDir, path }) => isDir && !excluded.includes(path)}
          onOpen={open}
        />
      )}
    </PickerFrame>
  );
};
