const databases = new Map<string, Map<string, string>>();
export const keychain = new Map<string, string>();

export const expoSecureStore = {
  getItemAsync: async (key) => keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void keychain.set(key, value),
};

class SQLiteStorage {
  rows = new Map();

  constructor(name) {
    databases.set(name, this.rows);
  }

  getAllKeys = async () => [...this.rows.keys()];
  multiGet = async (keys) =>
    keys.map((key) => [key, this.rows.get(key) ?? null]);
  setItem = async (key, value) => void this.rows.set(key, value);
  removeItem = async (key) => void this.rows.delete(key);
  clear = async () => this.rows.clear();
}

export const expoKeyValueStore = { SQLiteStorage };

/** Every value that is in a database on the device. */
export const storedRows = () =>
  [...databases.values()].flatMap((rows) => [...rows.values()]);
