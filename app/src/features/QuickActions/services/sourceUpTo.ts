import { t } from "i18next";
import { fileSource } from "@/workbench/fileSource";

/** For a tool that holds a whole file in memory. */
export const sourceUpTo = async (megabytes: number, path: string) => {
  const source = await fileSource(path);
  if (source.size <= megabytes * 1e6) return source;
  throw new Error(t("quickActions.tooLarge", { name: source.name, megabytes }));
};
