import AsyncStorage from "@react-native-async-storage/async-storage";

/** A write has left the app's memory by the time it resolves. */
export type KeyValues = {
  getItem: (key: string) => Promise<string | null>;
  getAllKeys: () => Promise<readonly string[]>;
  multiSet: (pairs: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
};

export const keyValues: KeyValues = AsyncStorage;
