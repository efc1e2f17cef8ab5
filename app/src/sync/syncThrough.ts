import { t } from "i18next";
import isEqual from "lodash/isEqual";
import * as z from "zod";
import { type Collection, mergeSnapshots } from "@/storage/collection";
import { favourites } from "@/storage/favourites";
import { menuItems } from "@/storage/menuItems";
import { scripts } from "@/storage/scripts";
import { sizeTemplates } from "@/storage/sizeTemplates";
import { templates } from "@/storage/templates";
import type { SyncStore } from "@/sync/syncStore";

/** Goes up whenever a synced record gains or changes a field. */
const FORMAT_VERSION = 1;

const fileSchema = z.object({
  version: z.int().positive(),
  collections: z.record(z.string(), z.unknown()),
});

const NEW_FILE = { version: FORMAT_VERSION, collections: {} };
const NO_RECORDS = { records: [], tombstones: [] };

const orDamaged = <Value>(read: () => Value) => {
  try {
    return read();
  } catch (cause) {
    throw new Error(t("sync.damaged"), { cause });
  }
};

const synced = <Fields extends object>(collection: Collection<Fields>) => ({
  subscribe: (onChange: () => void) => collection.subscribe(onChange),
  /** Works out the merge. Nothing changes until `adopt`. */
  mergeWith: (collections: Record<string, unknown>) => {
    const { name, snapshotSchema } = collection;
    const theirs = orDamaged(() =>
      snapshotSchema.parse(collections[name] ?? NO_RECORDS),
    );
    const ours = collection.snapshot();
    const merged = mergeSnapshots(theirs, ours);
    return {
      name,
      merged,
      isNewThere: !isEqual(merged, theirs),
      isNewHere: !isEqual(mergeSnapshots(ours, theirs), ours),
      adopt: () => collection.merge(theirs),
    };
  },
});

/** All that leaves the device: no setting, password or token is among it. */
export const syncedCollections = [
  synced(menuItems),
  synced(templates),
  synced(favourites),
  synced(scripts),
  synced(sizeTemplates),
];

/** Merges both ways. This device changes only once the file is safely written. */
export const syncThrough = async (store: SyncStore) => {
  const text = await store.read();
  const { version, collections } =
    text === null
      ? NEW_FILE
      : orDamaged(() => fileSchema.parse(JSON.parse(text)));
  if (version > FORMAT_VERSION) throw new Error(t("sync.newerVersion"));

  const merges = syncedCollections.map(({ mergeWith }) =>
    mergeWith(collections),
  );
  if (merges.some(({ isNewThere }) => isNewThere)) {
    const ours = merges.map(({ name, merged }) => [name, merged] as const);
    const file = {
      version: FORMAT_VERSION,
      collections: { ...collections, ...Object.fromEntries(ours) },
    };
    await store.write(JSON.stringify(file, null, 2));
  }
  // Storing counts as an edit, and each edit starts another sync.
  for (const { isNewHere, adopt } of merges) if (isNewHere) await adopt();
};
