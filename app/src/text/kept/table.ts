import { defaultDatabaseDirectory, openDatabaseAsync } from "expo-sqlite";
import once from "lodash/once";
import { Platform } from "react-native";
import BlobUtil from "react-native-blob-util";
import type { Table } from "@/text/kept/types";

/** Removed rows are overwritten, so that no dropped text stays in the file. */
const SET_UP = `
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS storage (key TEXT PRIMARY KEY NOT NULL, value TEXT)`;
const AMONG_KEYS = "WHERE key IN (SELECT value FROM json_each(?))";

/** iOS's default is in Documents, which the Files app shows. What lies there moves along. */
const findFolder = once(async () => {
  const shown = defaultDatabaseDirectory as string;
  if (Platform.OS !== "ios") return shown;
  const { dirs, exists, mv } = BlobUtil.fs;
  const folder = `${dirs.LibraryDir}/SQLite`;
  if ((await exists(shown)) && !(await exists(folder))) await mv(shown, folder);
  return folder;
});

export const openTable = <Value>(name: string): Table<Value> => {
  const open = once(async () => {
    const database = await openDatabaseAsync(name, {}, await findFolder());
    await database.execAsync(SET_UP);
    return database;
  });
  const run = async (sql: string, ...values: string[]) =>
    (await open()).getAllAsync<{ key: string; value: string }>(sql, values);

  return {
    keys: async () =>
      (await run("SELECT key FROM storage")).map(({ key }) => key),
    getMany: async (keys) => {
      const rows = await run(
        `SELECT * FROM storage ${AMONG_KEYS}`,
        JSON.stringify(keys),
      );
      const found = new Map(
        rows.map(({ key, value }) => [key, JSON.parse(value) as Value]),
      );
      return keys.map((key) => found.get(key));
    },
    setMany: (entries) =>
      run(
        "INSERT OR REPLACE INTO storage SELECT value ->> 0, value -> 1 FROM json_each(?)",
        JSON.stringify(entries),
      ),
    remove: (keys) =>
      run(`DELETE FROM storage ${AMONG_KEYS}`, JSON.stringify(keys)),
    clear: () => run("DELETE FROM storage"),
  };
};
