import keyBy from "lodash/keyBy";
import { v4 as uuid } from "uuid";
import * as z from "zod";
import { defineValue, type StoredValueOptions } from "@/storage/storedValue";

const stampSchema = z.object({ id: z.string(), updatedAt: z.iso.datetime() });

/** Also a tombstone: what is left of a deleted record, so that its deletion can sync. */
type Stamp = z.infer<typeof stampSchema>;

export type Stored<Fields> = Fields & Stamp;

/** A record to save. Without an `id` it is a new one. */
export type Draft<Fields> = Fields & { id?: string };

export interface Snapshot<Fields> {
  records: Stored<Fields>[];
  tombstones: Stamp[];
}

interface CollectionOptions<Fields> extends Pick<
  StoredValueOptions<unknown>,
  "name" | "migrations"
> {
  /** A record's own fields: `id` and `updatedAt` are added. */
  schema: z.ZodType<Fields>;
  /** What a new install starts with. Any edit or deletion is newer. */
  defaults?: readonly (NoInfer<Fields> & { id: string })[];
}

const stampsOf = <Fields>({ records, tombstones }: Snapshot<Fields>) => [
  ...records,
  ...tombstones,
];

/** A tie goes by content, so that two devices settle it the same way. */
const isNewer = (stamp: Stamp, rival: Stamp) => {
  const lead = Date.parse(stamp.updatedAt) - Date.parse(rival.updatedAt);
  return lead === 0 ? JSON.stringify(stamp) > JSON.stringify(rival) : lead > 0;
};

/** Each id keeps its newer side, record or tombstone. */
export const mergeSnapshots = <Fields>(
  ours: Snapshot<Fields>,
  theirs: Snapshot<Fields>,
): Snapshot<Fields> => {
  const newest = new Map(stampsOf(ours).map((stamp) => [stamp.id, stamp]));
  for (const stamp of stampsOf(theirs)) {
    const rival = newest.get(stamp.id);
    if (!rival || isNewer(stamp, rival)) newest.set(stamp.id, stamp);
  }
  const dead = new Set([...ours.tombstones, ...theirs.tombstones]);
  const winners = [...newest.values()];
  return {
    records: winners.filter(
      (stamp): stamp is Stored<Fields> => !dead.has(stamp),
    ),
    tombstones: winners.filter((stamp) => dead.has(stamp)),
  };
};

/** Dates changes after what they replace, even where another device's clock runs ahead. */
const stamperFor = <Fields>(snapshot: Snapshot<Fields>) => {
  const known = keyBy(stampsOf(snapshot), "id");
  return (id: string): Stamp => {
    const earliest = id in known ? Date.parse(known[id].updatedAt) + 1 : 0;
    return {
      id,
      updatedAt: new Date(Math.max(Date.now(), earliest)).toISOString(),
    };
  };
};

/** A stored list of records, in the order that they were first saved. */
export const defineCollection = <Fields extends object>({
  schema,
  defaults = [],
  ...options
}: CollectionOptions<Fields>) => {
  const snapshotSchema: z.ZodType<Snapshot<Fields>> = z.object({
    records: z.array(z.intersection(schema, stampSchema)),
    tombstones: z.array(stampSchema),
  });
  const updatedAt = new Date(0).toISOString();
  const stored = defineValue({
    ...options,
    schema: snapshotSchema,
    fallback: {
      records: defaults.map((record) => ({ ...record, updatedAt })),
      tombstones: [],
    },
  });

  const write = (
    drafts: readonly Draft<Fields>[],
    deletedIds: readonly string[],
    eventId?: string,
  ) =>
    stored.update((snapshot) => {
      const stamp = stamperFor(snapshot);
      return mergeSnapshots(snapshot, {
        records: drafts.map((draft) => ({
          ...draft,
          ...stamp(draft.id ?? uuid()),
        })),
        tombstones: deletedIds.map(stamp),
      });
    }, eventId);

  const useAll = () => stored.use(({ records }) => records);

  return {
    name: options.name,
    snapshotSchema,
    useAll,
    all: () => stored.get().records,
    find: (id: string | undefined) =>
      stored.get().records.find((record) => record.id === id),
    save: (...drafts: Draft<Fields>[]) => write(drafts, []),
    remove: (...ids: string[]) => write([], ids),
    /** Saves and removes in one step. `eventId` is as for a stored value. */
    write,
    subscribe: stored.subscribe,
    snapshot: stored.get,
    /** Takes in another device's snapshot. */
    merge: (theirs: Snapshot<Fields>) =>
      stored.update((ours) => mergeSnapshots(ours, theirs)),
  };
};

export type Collection<Fields extends object> = ReturnType<
  typeof defineCollection<Fields>
>;
