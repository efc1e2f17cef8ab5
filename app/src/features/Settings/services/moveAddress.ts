import { type ByteSource, bytesSource } from "@right-click/workbench/bytes";
import { getDocumentAsync } from "expo-document-picker";
import { t } from "i18next";
import groupBy from "lodash/groupBy";
import omit from "lodash/omit";
import * as z from "zod";
import { showToast } from "@/common/toast/toast";
import { setFolderIcon, setLocked } from "@/files/marks";
import { saveFile, saveFolder } from "@/files/output";
import { WORKSPACE } from "@/files/paths";
import { listDescendants, listFolder } from "@/files/read";
import { inTurn, withLifetime } from "@/files/task";
import type { ByteStream, Task } from "@/files/types";
import { platformFiles } from "@/files/volumes/platformFiles";
import { startJob } from "@/jobs/jobs";
import { changeSettings, settings } from "@/storage/settings";
import { syncThrough } from "@/sync/syncThrough";
import { listItems } from "@/tools/archive/compressItems";
import { openTask, runTask } from "@/workbench/runTask";

const ARCHIVE_NAME = "right-click.zip";
/** The archive's first entry. The workspace's items follow it. */
const MANIFEST_NAME = ".right-click-move.json";
/** These rest on folders that a browser grants to one address alone. */
const LEFT_BEHIND = [
  "syncEnabled",
  "syncFolder",
  "lastSyncAt",
  "externalGranted",
];

const manifestSchema = z.object({
  version: z.literal(1),
  settings: z.record(z.string(), z.unknown()),
  /** A sync file, or null if there is nothing to sync. */
  records: z.string().nullable(),
  marks: z.array(
    z.object({
      path: z.string(),
      locked: z.boolean(),
      iconId: z.string().nullable(),
    }),
  ),
});

const describeApp = async (signal: AbortSignal) => {
  let records: string | null = null;
  await syncThrough({
    read: async () => null,
    write: async (json) => void (records = json),
  });
  const marks = (await listDescendants(WORKSPACE, signal))
    .filter(({ locked, iconId }) => locked || iconId)
    .map(({ path, locked, iconId }) => ({ path, locked, iconId }));
  const kept = omit(settings.get(), LEFT_BEHIND);
  const json = JSON.stringify({ version: 1, settings: kept, records, marks });
  return bytesSource(MANIFEST_NAME, new TextEncoder().encode(json));
};

const pack = async ({ signal, onProgress }: Required<Task>) => {
  const paths = (await listFolder(WORKSPACE)).map(({ path }) => path);
  const items = [
    {
      path: MANIFEST_NAME,
      modifiedAt: null,
      source: await describeApp(signal),
    },
    ...(await listItems(paths, signal)),
  ];
  // A browser keeps large blobs on its disk.
  const parts: Blob[] = [];
  const write = async (chunk: BlobPart) => void parts.push(new Blob([chunk]));
  await runTask("writeZip", { items, write, onProgress }, signal);
  await platformFiles.download({ name: ARCHIVE_NAME, data: new Blob(parts) });
};

/** Nothing is overwritten. `saved` maps each top item to its path, so a retry goes on. */
const unpack = async (
  source: ByteSource,
  saved: Map<string, string>,
  task: Required<Task>,
) => {
  const refuse = (cause?: unknown): never => {
    throw new Error(t("install.move.notPacked", source), { cause });
  };
  const zip = await openTask("openZip", { source }, task.signal).catch(refuse);
  const contentOf =
    (index: number): ByteStream =>
    (write) =>
      zip.extract(index, "", write);
  const [first, ...entries] = zip.entries.map(({ path, isDir }, index) => {
    const [top, ...rest] = path.split("/").filter(Boolean);
    return { top, inside: rest.join("/"), isDir, index };
  });
  if (first?.top !== MANIFEST_NAME) refuse();
  const parts: BlobPart[] = [];
  await zip.extract(0, "", async (chunk) => void parts.push(chunk));
  const manifest =
    manifestSchema.safeParse(JSON.parse(await new Blob(parts).text())).data ??
    refuse();

  const trees = Object.values(groupBy(entries, "top"));
  await inTurn(trees, task, async ([{ top, isDir, index }, ...within]) => {
    if (saved.has(top)) return;
    const saving = isDir
      ? saveFolder(
          WORKSPACE,
          top,
          ({ addFile, addFolder }) =>
            inTurn(within, {}, ({ inside, isDir, index }) =>
              isDir ? addFolder(inside) : addFile(inside, contentOf(index)),
            ),
          task,
        )
      : saveFile(WORKSPACE, top, contentOf(index), task);
    saved.set(top, await saving);
  });

  for (const { path, locked, iconId } of manifest.marks) {
    const [, , top, ...rest] = path.split("/");
    const now = [saved.get(top), ...rest].join("/");
    await setFolderIcon(now, iconId);
    await setLocked([now], locked);
  }
  await syncThrough({
    read: async () => manifest.records,
    write: async () => {},
  });
  await changeSettings(manifest.settings);
};

/** Downloads the workspace and the settings as one ZIP. */
export const packForMove = () =>
  startJob({
    kind: "moveAddress",
    title: t("install.move.packing"),
    inputs: [WORKSPACE],
    run: pack,
  });

export const unpackAfterMove = async () => {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0].file;
  if (!file) return;
  const source: ByteSource = {
    name: file.name,
    size: file.size,
    read: async (start, length) =>
      new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
  };
  const saved = new Map<string, string>();
  startJob({
    kind: "moveAddress",
    title: t("install.move.unpacking"),
    inputs: [file.name],
    run: (task) =>
      withLifetime(task.signal, (signal) =>
        unpack(source, saved, { ...task, signal }),
      ),
    onDone: () => showToast(t("install.move.unpacked")),
  });
};
