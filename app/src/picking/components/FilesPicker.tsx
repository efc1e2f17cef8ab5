import xorBy from "lodash/xorBy";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/common/components/Button";
import { CheckMark } from "@/common/components/CheckMark";
import { Row } from "@/common/components/Row";
import { describeEntry } from "@/common/format";
import type { FileEntry } from "@/files/types";
import { EntryList } from "@/picking/components/EntryList";
import { PickerFrame } from "@/picking/components/PickerFrame";
import type { FilesRequest } from "@/picking/requests";
import { EntryIcon } from "@/viewing/EntryIcon";

type FilesPickerProps = FilesRequest & {
  title: string;
  onClose: (files: FileEntry[]) => void;
};

/** Files come back in the order that they were ticked, from any folders. */
export const FilesPicker = ({
  title,
  startIn,
  multiple,
  accepts = () => true,
  onClose,
}: FilesPickerProps) => {
  const { t } = useTranslation();
  const [folder, setFolder] = useState(startIn ?? null);
  const [chosen, setChosen] = useState<FileEntry[]>([]);

  const renderFile = (file: FileEntry) => {
    const row = {
      leading: <EntryIcon entry={file} size={36} />,
      title: file.name,
      description: describeEntry(file),
    };
    if (!multiple) return <Row {...row} onPress={() => onClose([file])} />;
    const isChosen = chosen.some(({ path }) => path === file.path);
    return (
      <Row
        {...row}
        role="checkbox"
        aria-checked={isChosen}
        accessory={<CheckMark isChecked={isChosen} />}
        onPress={() => setChosen(xorBy(chosen, [file], "path"))}
      />
    );
  };

  return (
    <PickerFrame
      title={title}
      folder={folder}
      onOpen={setFolder}
      onCancel={() => onClose([])}
      confirm={
        multiple && (
          <Button
            mode="contained"
            disabled={chosen.length === 0}
            onPress={() => onClose(chosen)}
          >
            {t("picker.useFiles", { count: chosen.length })}
          </Button>
        )
      }
    >
      {folder && (
        <EntryList
          folder={folder}
          emptyText={t("picker.noFiles")}
          isOffered={(entry) => entry.isDir || accepts(entry)}
          renderFile={renderFile}
          onOpen={setFolder}
        />
      )}
    </PickerFrame>
  );
};
