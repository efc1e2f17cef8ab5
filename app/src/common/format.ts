import dayjs from "dayjs";
import "dayjs/locale/es";
import localizedFormat from "dayjs/plugin/localizedFormat";
import i18next, { t } from "i18next";
import prettyBytes from "pretty-bytes";
import { nameOf } from "@/files/paths";
import type { FileEntry } from "@/files/types";

dayjs.extend(localizedFormat);

export const formatSize = (bytes: number) =>
  prettyBytes(bytes, {
    locale: i18next.language === "en" ? false : i18next.language,
  });

const NO_BREAK_SPACE = "\u00a0";

/** "Jan 6, 2027 9:41 AM" or "Today 9:41 AM", in the device's time zone. */
export const formatTime = (isoTime: string) => {
  const time = dayjs(isoTime).locale(i18next.language);
  const day = time.isSame(dayjs(), "day")
    ? t("common.today")
    : time.format("ll");
  return `${day} ${time.format("LT").replace(" ", NO_BREAK_SPACE)}`;
};

export type DescribedEntry = FileEntry & { itemCount?: number };

/** Each is empty until the entry's details arrive. */
export const detailsOf = ({
  isDir,
  size,
  modifiedAt,
  itemCount: count,
}: DescribedEntry) => {
  const folderSize =
    count === undefined ? t("browser.folder") : t("browser.items", { count });
  const fileSize = size === null ? "" : formatSize(size);
  return {
    size: isDir ? folderSize : fileSize,
    modified: modifiedAt ? formatTime(modifiedAt) : "",
  };
};

export const describeEntry = (entry: DescribedEntry) =>
  Object.values(detailsOf(entry)).filter(Boolean).join(" · ");

/** Names the one output of a tool, or counts several. */
export const describeSaved = (paths: string[]) =>
  t("common.saved", { count: paths.length, name: nameOf(paths[0]) });

/** A tool's subtitle: one item's name, or how many there are. */
export const describeSelection = (entries: FileEntry[]) =>
  entries.length === 1
    ? entries[0].name
    : t("browser.items", { count: entries.length });
