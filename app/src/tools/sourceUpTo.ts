import { t } from "i18next";
import { fileSource } from "@/workbench/fileSource";

export const tooLarge = (name: string, megabytes: number) =>
  new Error(t("quickActions.tooLarge", { name, megabytes }));

/** For a tool that holds a whole file in memory. */
export const sourceUpTo = async (megabytes: number, path: string) => {
  const source = await fileSource(path);
  if (source.size <= megabytes * 1e6) return source;
  throw tooLarge(source.name, megabytes);
};
