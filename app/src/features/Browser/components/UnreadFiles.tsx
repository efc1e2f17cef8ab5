import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/common/components/Button";
import { Notice } from "@/common/components/Notice";
import { compareNames } from "@/files/names";
import { pathsOfEntries } from "@/files/paths";
import { makeStyles } from "@/hooks/makeStyles";
import { documentAt, loadCatalogue, useKeptText } from "@/text/kept/keptText";
import { indexInBackground, mayHoldText } from "@/text/reading/indexer";
import { batchFor } from "@/text/reading/ocrJobs";
import { openList } from "@/text/reading/report";
import { filesWithin, hasBeenRead, isReadable } from "@/text/reading/selection";

const useStyles = makeStyles(({ layout }) => ({
  notice: { padding: layout.padding },
}));

/** Also has the folder's own text indexed, which on a drive nothing else does. */
const survey = async (folder: string, signal: AbortSignal) => {
  const [files] = await Promise.all([
    filesWithin(folder, signal),
    loadCatalogue(),
  ]);
  const fresh = files.filter(
    (file) => mayHoldText(file) && !documentAt(file.path),
  );
  void indexInBackground(pathsOfEntries(fresh));
  return pathsOfEntries(files.filter(isReadable));
};

/** A PDF that is protected or damaged has no pages, and is not offered. */
const isUnread = (path: string) =>
  !hasBeenRead(path) && documentAt(path)?.pageCount !== 0;

/** Says how many files a search cannot see into, and offers to read them. */
export const UnreadFiles = ({ folder }: { folder: string }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: paths = [] } = useQuery({
    queryKey: ["readableFiles", folder],
    queryFn: ({ signal }) => survey(folder, signal),
    gcTime: 0,
  });
  const count = useKeptText(() => paths.filter(isUnread).length);
  if (count === 0) return null;

  const read = () =>
    openList(
      batchFor({
        paths: paths.filter(isUnread).sort(compareNames),
        goal: "read",
        isListed: true,
        trustsOwnText: true,
        folder,
      }),
    );
  return (
    <View style={styles.notice}>
      <Notice message={t("keptText.unread", { count })}>
        <Button onPress={read}>{t("keptText.read", { count })}</Button>
      </Notice>
    </View>
  );
};
