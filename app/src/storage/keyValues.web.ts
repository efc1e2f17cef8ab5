import { createStore, delMany, get, keys, setMany } from "idb-keyval";
import type { KeyValues } from "./keyValues";

const store = createStore("key-values", "entries");

/**
 * IndexedDB, since localStorage reaches the disk only seconds after a write.
 * Release 1.0.0 kept everything there, so it is read until a key is next written.
 */
export const keyValues: KeyValues = {
  getItem: async (key) =>
    (await get<string>(key, store)) ?? localStorage.getItem(key),
  getAllKeys: async () => [
    ...new Set([...(await keys<string>(store)), ...Object.keys(localStorage)]),
  ],
  multiSet: async (pairs) => {
    await setMany(pairs, store);
    pairs.forEach(([key]) => localStorage.removeItem(key));
  },
  multiRemove: (spent) => {
    spent.forEach((key) => localStorage.removeItem(key));
    return delMany(spent, store);
  },
};
