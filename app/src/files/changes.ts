import * as z from "zod";
import { ancestorsOf } from "@/files/paths";
import { talkToOtherTabs } from "@/storage/otherTabs";

export const fileChangeSchema = z.union([
  z.object({
    kind: z.enum(["created", "changed", "removed"]),
    path: z.string(),
  }),
  z.object({
    kind: z.enum(["moved", "trashed", "restored"]),
    from: z.string(),
    to: z.string(),
  }),
]);

export type FileChange = z.infer<typeof fileChangeSchema>;

/**
 * The changes of one call happened together, as when two names swap. The
 * operation waits for a listener's promise, so that must change no files.
 * After a kill they may be told again, under the same `eventId`.
 */
type Listener = (changes: FileChange[], eventId?: string) => unknown;

const listeners = new Set<Listener>();
const departuresOf = new WeakMap<FileChange[], Map<string, string | null>>();

export const onFileChanges = (listener: Listener) => {
  listeners.add(listener);
  return () => void listeners.delete(listener);
};

const watchers = new Set<Listener>();

const tellOtherTabs = talkToOtherTabs("fileChanges", (changes: FileChange[]) =>
  watchers.forEach((hear) => hear(changes)),
);

/** For what only shows files and stores nothing: it hears other tabs' changes too. */
export const watchFiles = (watcher: (changes: FileChange[]) => void) => {
  const stopListening = onFileChanges(watcher);
  watchers.add(watcher);
  return () => {
    stopListening();
    watchers.delete(watcher);
  };
};

/** Waits for listeners to store what they keep; their failure undoes nothing. */
export const announce = async (changes: FileChange[], eventId?: string) => {
  if (changes.length === 0) return;
  await Promise.allSettled(
    [...listeners].map(async (hear) => hear(changes, eventId)),
  );
  tellOtherTabs(changes);
};

export const pathsOf = (change: FileChange) =>
  "path" in change ? [change.path] : [change.from, change.to];

/** Indexed once, since many paths are followed through the same changes. */
const indexDepartures = (changes: FileChange[]) => {
  const departures = new Map<string, string | null>();
  for (const change of changes) {
    if ("from" in change) departures.set(change.from, change.to);
    else if (change.kind === "removed") departures.set(change.path, null);
  }
  departuresOf.set(changes, departures);
  return departures;
};

/** Where an item is after the changes, or null if it is gone for good. */
export const followPath = (path: string, changes: FileChange[]) => {
  const departures = departuresOf.get(changes) ?? indexDepartures(changes);
  for (const ancestor of ancestorsOf(path).reverse()) {
    const to = departures.get(ancestor);
    if (to !== undefined) return to && to + path.slice(ancestor.length);
  }
  return path;
};
