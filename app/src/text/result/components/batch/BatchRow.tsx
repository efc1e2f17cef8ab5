import { useQuery } from "@tanstack/react-query";
import { t } from "i18next";
import compact from "lodash/compact";
import sumBy from "lodash/sumBy";
import { ActivityIndicator, View } from "react-native";
import { Text } from "react-native-paper";
import { Hint } from "@/common/components/Hint";
import { Icon } from "@/common/components/Icon";
import { Touchable } from "@/common/components/Touchable";
import { describeSaved } from "@/common/format";
import { useAppTheme } from "@/context/useAppTheme";
import { isInTrash, nameOf, parentOf } from "@/files/paths";
import { statEntry } from "@/files/read";
import { displayPath } from "@/files/sources";
import { makeStyles } from "@/hooks/makeStyles";
import {
  documentAt,
  pagesOf,
  summariesOf,
  useKeptText,
} from "@/text/kept/keptText";
import type { BatchFile } from "@/text/reading/batch";
import { caveatsOf, openResult, reasonOf } from "@/text/reading/report";
import { EntryIcon } from "@/viewing/EntryIcon";

const ICON_SIZE = 52;
/** A stamp or a number above the heading says little of a page. */
const WORD = /\p{L}{3}/u;

const useStyles = makeStyles(({ colors, layout }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: layout.padding + 4,
    paddingVertical: 8,
  },
  icon: { width: ICON_SIZE },
  texts: { flex: 1 },
  warning: { color: colors.warning },
}));

/** From the kept text, so that it follows the user's corrections. */
const useGist = (path: string) => {
  const document = useKeptText(() => documentAt(path));
  return useQuery({
    queryKey: ["gist", document?.id, document?.revision],
    queryFn: async () => {
      const pages = compact(
        document ? await summariesOf(pagesOf(document)) : [],
      );
      const lines = pages.find(({ text }) => text)?.text.split("\n");
      return {
        firstLine: lines?.find((line) => WORD.test(line)) ?? lines?.[0],
        doubtCount: sumBy(pages, "doubtCount"),
      };
    },
    gcTime: 0,
  }).data;
};

const describe = (file: BatchFile, firstLine?: string) => {
  if (file.status === "waiting") return t("jobs.queued");
  if (file.status === "reading")
    return file.progress
      ? t("ocr.batch.reading", { percent: Math.round(file.progress * 100) })
      : t("ocr.batch.begun");
  if (file.saved) return describeSaved([file.saved]);
  return (
    reasonOf(file) ??
    firstLine ??
    t(file.isSecret ? "ocr.batch.secret" : "ocr.noText")
  );
};

const StatusIcon = ({ status, skipped, unreadCount }: BatchFile) => {
  const { colors } = useAppTheme();
  if (status === "reading")
    return <ActivityIndicator aria-hidden color={colors.primary} />;
  if (status === "waiting") return <Icon name="clock-outline" />;
  if (status === "failed")
    return <Icon name="alert-circle" color={colors.error} />;
  if (skipped) return <Icon name="minus-circle-outline" />;
  return unreadCount ? (
    <Icon name="alert" color={colors.warning} />
  ) : (
    <Icon name="check-circle" color={colors.success} />
  );
};

export const BatchRow = ({
  file,
  batchId,
}: {
  file: BatchFile;
  batchId: string;
}) => {
  const styles = useStyles();
  const { path } = file;
  const { data: entry } = useQuery({
    queryKey: ["entry", path],
    queryFn: () => statEntry(path),
    gcTime: 0,
  });
  const { firstLine, doubtCount: count = 0 } = useGist(path) ?? {};
  const warnings = [
    ...(count > 0 ? [t("ocr.doubts", { count })] : []),
    ...caveatsOf([{ unreadCount: file.unreadCount }]),
  ];

  return (
    <Touchable
      style={styles.row}
      onPress={() => entry && openResult(entry, { batchId })}
    >
      <View style={styles.icon}>
        {entry && <EntryIcon entry={entry} size={ICON_SIZE} />}
      </View>
      <View style={styles.texts}>
        <Text variant="bodyLarge" numberOfLines={1}>
          {nameOf(path)}
        </Text>
        <Text variant="bodyMedium" numberOfLines={reasonOf(file) ? 3 : 1}>
          {describe(file, firstLine)}
        </Text>
        <Hint variant="bodySmall" numberOfLines={1}>
          {isInTrash(path)
            ? t("ocr.batch.inTrash")
            : displayPath(parentOf(path))}
        </Hint>
        {warnings.length > 0 && (
          <Text variant="bodySmall" style={styles.warning}>
            {warnings.join(" · ")}
          </Text>
        )}
      </View>
      <StatusIcon {...file} />
    </Touchable>
  );
};
