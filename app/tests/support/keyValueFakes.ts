import startSqlite from "./sqliteWasm";

const databases = new Map();
export const keychain = new Map<string, string>();

export const expoSecureStore = {
  getItemAsync: async (key) => keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void keychain.set(key, value),
};

let sqlite;

/** Real SQLite, with a database in memory for each path. */
export const expoSqlite = {
  defaultDatabaseDirectory: "/Documents/SQLite",
  openDatabaseAsync: async (name, _options, folder) => {
    const { oo1 } = await (sqlite ??= startSqlite());
    const path = `${folder}/${name}`;
    const database = databases.get(path) ?? new oo1.DB();
    databases.set(path, database);
    return {
      execAsync: async (sql) => database.exec(sql),
      getAllAsync: async (sql, values) => database.selectObjects(sql, values),
    };
  },
};

export const databasePaths = () => [...databases.keys()];

/** For a stand-in file system: whether a folder holds databases, and moving it. */
export const databaseFolders = {
  dirs: { LibraryDir: "/Library" },
  exists: async (folder) =>
    databasePaths().some((path) => path.startsWith(`${folder}/`)),
  mv: async (from, to) => {
    for (const [path, database] of [...databases]) {
      databases.delete(path);
      databases.set(path.replace(from, to), database);
    }
  },
};

/** Every value that is in a database on the device. */
export const storedRows = () =>
  [...databases.values()].flatMap((database) =>
    database.selectValues("SELECT value FROM storage"),
  );
