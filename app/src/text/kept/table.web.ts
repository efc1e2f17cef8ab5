import {
  clear,
  createStore,
  delMany,
  getMany,
  keys,
  setMany,
} from "idb-keyval";
import type { Table } from "@/text/kept/types";

export const openTable = <Value>(name: string): Table<Value> => {
  const store = createStore(name, "values");
  return {
    keys: () => keys<string>(store),
    getMany: (wanted) => getMany<Value | undefined>(wanted, store),
    setMany: (entries) => setMany(entries, store),
    remove: (unwanted) => delMany(unwanted, store),
    clear: () => clear(store),
  };
};
