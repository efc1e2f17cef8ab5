import { t } from "i18next";
import { useMemo } from "react";
import { v4 as uuid } from "uuid";
import * as z from "zod";
import { create } from "zustand";
import { announce } from "@/files/changes";
import { mount, volumeOf } from "@/files/disk";
import { FileError } from "@/files/errors";
import { resumeInterrupted } from "@/files/moves/transaction";
import { claimName, nameKey } from "@/files/names";
import { joinPath, rootOf, segmentsOf } from "@/files/paths";
import { grants } from "@/files/volumes/grants";
import { WORKSPACE_TOKEN } from "@/files/volumes/types";
import { changeSettings } from "@/storage/settings";
import { defineValue } from "@/storage/storedValue";

const grantSchema = z.object({
  id: z.string(),
  name: z.string(),
  token: z.string(),
});

type Grant = z.infer<typeof grantSchema>;

export type Source = {
  id: string;
  kind: "workspace" | "imported" | "external";
  /** The granted folder's own name. `sourceName` has one for every source. */
  name: string;
  root: string;
  access: "granted" | "missing" | "lapsed";
};

const WORKSPACE_GRANT = { id: "workspace", name: "", token: WORKSPACE_TOKEN };
const EXTERNAL_ID = "external";

const stored = defineValue<Grant[]>({
  name: "sources",
  schema: z.array(grantSchema),
  fallback: [],
});

/** The external drive whose locks, favourites and links are in force. */
const lastDriveName = defineValue({
  name: "lastDriveName",
  schema: z.string(),
  fallback: "",
});

/** Where the paths of another external drive wait for its return. */
const shelfOf = (name: string) => `/${EXTERNAL_ID}.${encodeURIComponent(name)}`;

/** Which sources are open now, by id. */
const useOpen = create<Record<string, boolean>>(() => ({}));

export const canGrantFolders = grants.canPick;

const allGrants = () => [WORKSPACE_GRANT, ...stored.get()];

const grantOf = (id: string) => allGrants().find((grant) => grant.id === id);

const describeSources = (granted: Grant[], open: Record<string, boolean>) => {
  const describe = (id: string, kind: Source["kind"]): Source => {
    const grant = [WORKSPACE_GRANT, ...granted].find((kept) => kept.id === id);
    const closed = grant ? "lapsed" : "missing";
    const access = open[id] ? "granted" : closed;
    return { id, kind, name: grant?.name ?? "", root: `/${id}`, access };
  };
  const sources = [
    describe(WORKSPACE_GRANT.id, "workspace"),
    ...granted
      .filter(({ id }) => id !== EXTERNAL_ID)
      .map(({ id }) => describe(id, "imported")),
    describe(EXTERNAL_ID, "external"),
  ];
  // Two folders of one name would look alike wherever they are listed.
  const taken = new Set([nameKey(t("files.sources.workspace"))]);
  return sources.map((source) => ({
    ...source,
    name: source.name && claimName(source.name, taken, true),
  }));
};

export const listSources = () =>
  describeSources(stored.get(), useOpen.getState());

export const useSources = () => {
  const granted = stored.use((all) => all);
  const open = useOpen();
  return useMemo(() => describeSources(granted, open), [granted, open]);
};

export const useSource = (path: string) =>
  useSources().find(({ root }) => root === rootOf(path));

export const sourceName = ({ kind, name }: Source) =>
  name || t(`files.sources.${kind}`);

/** "Workspace/Scans/a.pdf" */
export const displayPath = (path: string) => {
  const source = listSources().find(({ root }) => root === rootOf(path));
  const top = source ? sourceName(source) : t("files.sources.imported");
  return joinPath(top, ...segmentsOf(path).slice(1));
};

/** The path that other apps know an item by. Browsers never tell it. */
export const systemPathOf = (path: string) => {
  const root = volumeOf(path)?.systemPath;
  return root ? joinPath(root, ...segmentsOf(path).slice(1)) : null;
};

const open = async (id: string, mayAsk = false) => {
  const token = grantOf(id)?.token;
  const volume = token ? await grants.open(token, { mayAsk }) : null;
  mount(`/${id}`, volume);
  useOpen.setState({ [id]: volume !== null });
  return volume !== null;
};

export const openSources = () =>
  Promise.allSettled(allGrants().map(({ id }) => open(id)));

/** Another tab may add or remove a source. */
export const followOtherTabsSources = () =>
  stored.subscribe(() => {
    const ids = [
      ...Object.keys(useOpen.getState()),
      ...stored.get().map(({ id }) => id),
    ];
    void Promise.allSettled([...new Set(ids)].map((id) => open(id)));
  });

/** After a failure, finds out whether the source itself has gone. */
export const recheckAccess = (path: string) => open(segmentsOf(path)[0]);

/** A grant that another source shares is that source's too. */
const release = async (token: string) => {
  if (!allGrants().some((grant) => grant.token === token)) {
    await grants.release(token);
  }
};

/**
 * Sources never overlap: a file with two paths could be replaced by itself, or
 * moved past its lock. Gives the path of a folder that is already in a source.
 */
const findOverlap = async ({ id, token }: Grant) => {
  for (const other of allGrants().filter((grant) => grant.id !== id)) {
    const location = await grants.locate(token, other.token);
    if (location) return joinPath(`/${other.id}`, ...location);
    if (await grants.locate(other.token, token)) {
      throw new FileError("holdsSource", displayPath(`/${other.id}`));
    }
  }
  return null;
};

/** Switching a drive off forgets nothing, and another drive inherits nothing. */
const changeDrive = async (old?: Grant, next?: Grant) => {
  const last = old?.name ?? lastDriveName.get();
  if (next && last && next.name !== last) {
    const root = `/${EXTERNAL_ID}`;
    await announce([
      { kind: "moved", from: root, to: shelfOf(last) },
      { kind: "moved", from: shelfOf(next.name), to: root },
    ]);
  }
  await lastDriveName.update(() => next?.name ?? last);
  await changeSettings({ externalGranted: !!next });
};

const keep = async (id: string, grant?: Grant) => {
  const old = grantOf(id);
  await stored.update((all) => [
    ...all.filter((kept) => kept.id !== id),
    ...(grant ? [grant] : []),
  ]);
  if (id === EXTERNAL_ID) await changeDrive(old, grant);
  if (old) await release(old.token);
  await open(id);
};

/** Gives the picked folder's path, or null if the user backs out. */
const pickFor = async (id: string) => {
  const picked = await grants.pick();
  if (!picked) return null;
  try {
    const grant = { id, ...picked };
    const known = await findOverlap(grant);
    if (!known) await keep(id, grant);
    return known ?? `/${id}`;
  } finally {
    await release(picked.token);
  }
};

export const addFolder = () => pickFor(uuid());

/** Asks again for the kept folder, or else for a folder. Call it from a press. */
export const grantAccess = async (id: string) => {
  if (!(await open(id, true))) {
    const path = await pickFor(id);
    if (!path) return false;
    if (path !== `/${id}`) throw new FileError("inSource", displayPath(path));
  }
  void resumeInterrupted();
  return true;
};

/** Forgets a source and leaves its files alone. */
export const removeSource = async (id: string) => {
  await keep(id);
  if (id !== EXTERNAL_ID) await announce([{ kind: "removed", path: `/${id}` }]);
};
