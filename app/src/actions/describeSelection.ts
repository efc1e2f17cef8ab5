import { t } from "i18next";
import type { FileEntry } from "@/files/types";

/** A tool's subtitle: one item's name, or how many there are. */
export const describeSelection = (entries: FileEntry[]) =>
  entries.length === 1
    ? entries[0].name
    : t("browser.items", { count: entries.length });
