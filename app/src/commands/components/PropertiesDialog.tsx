import { useQuery } from "@tanstack/react-query";
import sumBy from "lodash/sumBy";
import { useTranslation } from "react-i18next";
import { Fact } from "@/commands/components/Fact";
import { Button } from "@/common/components/Button";
import { Notice } from "@/common/components/Notice";
import { Dialog } from "@/common/dialogs/Dialog";
import { formatTime, formatSize } from "@/common/format";
import { kindOf } from "@/files/fileKinds";
import { isRoot, parentOf, pathsOfEntries } from "@/files/paths";
import { listTree, statEntry } from "@/files/read";
import { displayPath } from "@/files/sources";
import { inTurn } from "@/files/task";
import type { FileEntry } from "@/files/types";

const measure = async (paths: string[], signal: AbortSignal) => {
  const items = await inTurn(paths, { signal }, statEntry);
  const folders = items.filter(({ isDir }) => isDir);
  const inside = await inTurn(folders, { signal }, ({ path }) =>
    listTree(path, signal),
  );
  return {
    bytes: sumBy([...items, ...inside.flat()], ({ size }) => size ?? 0),
    insideCount: sumBy(inside, "length"),
    modifiedAt: items[0].modifiedAt,
  };
};

export const PropertiesDialog = ({
  entries,
  onClose,
}: {
  entries: FileEntry[];
  onClose: () => void;
}) => {
  const { t } = useTranslation();
  const paths = pathsOfEntries(entries);
  const { data, error } = useQuery({
    queryKey: ["properties", paths],
    queryFn: ({ signal }) => measure(paths, signal),
    gcTime: 0,
  });

  const [first] = entries;
  const only = entries.length === 1 ? first : null;
  const counting = error ? null : t("fileActions.facts.counting");
  const yesOrNo = (isSo: boolean) =>
    t(`fileActions.facts.${isSo ? "yes" : "no"}`);
  const countItems = (count: number) => t("browser.items", { count });
  const isOneFolder = new Set(paths.map(parentOf)).size === 1;
  const facts = {
    kind: only && t(`fileActions.kinds.${kindOf(only)}`),
    size: data
      ? t("fileActions.facts.bytes", {
          size: formatSize(data.bytes),
          count: data.bytes,
        })
      : counting,
    contains:
      entries.some(({ isDir }) => isDir) &&
      (data ? countItems(data.insideCount) : counting),
    where:
      isOneFolder && !isRoot(first.path) && displayPath(parentOf(first.path)),
    modified: only && data?.modifiedAt && formatTime(data.modifiedAt),
    locked: only && yesOrNo(only.locked),
    hidden: only && yesOrNo(only.hidden),
  };
  const name = isRoot(first.path) ? displayPath(first.path) : first.name;

  return (
    <Dialog
      title={only ? name : countItems(entries.length)}
      onDismiss={onClose}
      buttons={<Button onPress={onClose}>{t("common.close")}</Button>}
    >
      {(Object.keys(facts) as (keyof typeof facts)[]).map((key) =>
        facts[key] ? (
          <Fact
            key={key}
            label={t(`fileActions.facts.${key}`)}
            value={facts[key]}
          />
        ) : null,
      )}
      {error && <Notice tone="error" message={error.message} />}
    </Dialog>
  );
};
