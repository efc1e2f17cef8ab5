import { t } from "i18next";
import * as z from "zod";
import { create, useStore } from "zustand";
import { createStore } from "zustand/vanilla";
import { keyValues } from "@/storage/keyValues";
import { exclusively } from "@/storage/mutex";
import { talkToOtherTabs } from "@/storage/otherTabs";

export interface StoredValueOptions<Value> {
  name: string;
  schema: z.ZodType<Value>;
  fallback: Value;
  /** The first turns version 1 into 2, and so on. Only ever append. */
  migrations?: readonly ((older: unknown) => unknown)[];
}

export interface StoredValue<Value> {
  get: () => Value;
  /** A hook. `select` must return a value that is already there, not a new object. */
  use: <Part>(select: (value: Value) => Part) => Part;
  subscribe: (onChange: (value: Value) => void) => () => void;
  /**
   * Resolves once the change is stored. If it rejects, nothing has changed.
   * An `eventId` is stored with it, so a repeat of that event changes nothing.
   */
  update: (change: (value: Value) => Value, eventId?: string) => Promise<void>;
}

type Saved<Value> = { value: Value; lastEventId?: string };

const envelopeSchema = z.object({
  version: z.int().positive(),
  data: z.unknown(),
  lastEventId: z.string().optional(),
});

const loaders = new Map<string, () => Promise<unknown>>();

// Data that can no longer be read gets its notice in the Browser.
const tellOtherTabs = talkToOtherTabs("storedValues", (key: string) =>
  Promise.allSettled([loaders.get(key)?.()]),
);

/** The keys whose data could not be read. They refuse every write. */
export const useUnreadableKeys = create<string[]>(() => []);

const markUnreadable = (key: string, isUnreadable: boolean) =>
  useUnreadableKeys.setState((keys) => {
    if (keys.includes(key) === isUnreadable) return keys;
    return isUnreadable
      ? [...keys, key]
      : keys.filter((other) => other !== key);
  }, true);

/** Reads every stored value. The app waits for this before its first screen. */
export const loadStoredValues = () =>
  Promise.allSettled([...loaders.values()].map((load) => load()));

/** Moves unreadable data to keys of its own, so that saving works again. */
export const setAsideUnreadable = async () => {
  for (const key of useUnreadableKeys.getState()) {
    const text = await keyValues.getItem(key);
    if (text !== null)
      await keyValues.multiSet([[`${key}.unreadable.${Date.now()}`, text]]);
    await keyValues.multiRemove([key]);
    tellOtherTabs(key);
  }
  await loadStoredValues();
};

/** One stored value, kept as `{ version, data }`. */
export const defineValue = <Value>({
  name,
  schema,
  fallback,
  migrations = [],
}: StoredValueOptions<Value>): StoredValue<Value> => {
  const key = `rightclick.${name}`;
  const version = migrations.length + 1;
  const store = createStore(() => fallback);
  let knownText: string | null = null;
  let knownEventId: string | undefined;

  const parse = (text: string) => {
    const saved = envelopeSchema.parse(JSON.parse(text));
    if (saved.version > version)
      throw new RangeError(`${key} has version ${saved.version}`);
    const value = schema.parse(
      migrations
        .slice(saved.version - 1)
        .reduce((data, migrate) => migrate(data), saved.data),
    );
    return { value, lastEventId: saved.lastEventId };
  };

  const adopt = ({ value, lastEventId }: Saved<Value>, text: string | null) => {
    knownText = text;
    knownEventId = lastEventId;
    store.setState(value, true);
  };

  const read = async () => {
    try {
      const text = await keyValues.getItem(key);
      if (text !== knownText)
        adopt(text === null ? { value: fallback } : parse(text), text);
      markUnreadable(key, false);
    } catch (cause) {
      markUnreadable(key, true);
      throw new Error(t("common.unreadableData"), { cause });
    }
  };

  loaders.set(key, () => exclusively(key, read));

  const useValue = <Part>(select: (value: Value) => Part) =>
    useStore(store, select);

  return {
    get: store.getState,
    use: useValue,
    subscribe: store.subscribe,
    update: (change, eventId) =>
      exclusively(key, async () => {
        // Another browser tab may have saved since this one last looked.
        await read();
        if (eventId && eventId === knownEventId) return;
        const lastEventId = eventId ?? knownEventId;
        const value = schema.parse(change(store.getState()));
        const text = JSON.stringify({ version, data: value, lastEventId });
        await keyValues.multiSet([[key, text]]);
        tellOtherTabs(key);
        adopt({ value, lastEventId }, text);
      }),
  };
};
