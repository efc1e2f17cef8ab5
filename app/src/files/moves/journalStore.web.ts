import { createStore, delMany, get, keys, setMany } from "idb-keyval";
import type { JournalStore } from "./journalStore";

const store = createStore("journal", "entries");

/**
 * IndexedDB, since localStorage reaches the disk only seconds after a write.
 * Release 1.0.0 kept its journal there, so it is still read.
 */
export const journalStore: JournalStore = {
  getItem: async (key) =>
    (await get<string>(key, store)) ?? localStorage.getItem(key),
  getAllKeys: async () => [
    ...new Set([...(await keys<string>(store)), ...Object.keys(localStorage)]),
  ],
  multiSet: (pairs) => setMany(pairs, store),
  multiRemove: (spent) => {
    spent.forEach((key) => localStorage.removeItem(key));
    return delMany(spent, store);
  },
};
