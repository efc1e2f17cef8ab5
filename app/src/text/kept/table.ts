import { SQLiteStorage } from "expo-sqlite/kv-store";
import type { Table } from "@/text/kept/types";

export const openTable = <Value>(name: string): Table<Value> => {
  const storage = new SQLiteStorage(name);
  return {
    keys: () => storage.getAllKeys(),
    getMany: async (keys) =>
      (await storage.multiGet(keys)).map(([, json]) =>
        json === null ? undefined : (JSON.parse(json) as Value),
      ),
    set: (key, value) => storage.setItem(key, JSON.stringify(value)),
    // multiRemove locks the database from a second connection, which fails any other write.
    remove: async (keys) => {
      for (const key of keys) await storage.removeItem(key);
    },
    clear: () => storage.clear(),
  };
};
