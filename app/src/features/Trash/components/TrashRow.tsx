import { useTranslation } from "react-i18next";
import { IconButton } from "@/common/components/IconButton";
import { Row } from "@/common/components/Row";
import { describeEntry } from "@/common/format";
import { parentOf } from "@/files/paths";
import { displayPath } from "@/files/sources";
import type { TrashedEntry } from "@/files/trash";
import { EntryIcon } from "@/viewing/EntryIcon";

type TrashRowProps = {
  entry: TrashedEntry;
  onRestore: () => void;
  onDelete: () => void;
};

export const TrashRow = ({ entry, onRestore, onDelete }: TrashRowProps) => {
  const { t } = useTranslation();
  const { name, originalPath, trashedAt } = entry;
  const from = t("trash.from", { folder: displayPath(parentOf(originalPath)) });
  return (
    <Row
      leading={<EntryIcon entry={entry} size={40} />}
      title={name}
      description={`${from}\n${describeEntry({ ...entry, modifiedAt: trashedAt })}`}
      actions={
        <>
          <IconButton
            icon="restore"
            label={t("trash.restoreNamed", { name })}
            onPress={onRestore}
          />
          <IconButton
            icon="delete-forever-outline"
            label={t("trash.deleteNamed", { name })}
            onPress={onDelete}
          />
        </>
      }
    />
  );
};
