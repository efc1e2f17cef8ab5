import groupBy from "lodash/groupBy";
import { v4 as uuid } from "uuid";
import * as z from "zod";
import type { FileChange } from "@/files/changes";
import { toStream } from "@/files/content";
import { disk } from "@/files/disk";
import {
  joinPath,
  nameOf,
  parentOf,
  rootOf,
  segmentsOf,
  trashOf,
} from "@/files/paths";
import { exists, readText } from "@/files/read";
import type { Move } from "@/files/types";

/*
 * Each source keeps its own trash, so deleting copies nothing. Items deleted
 * together from one folder share a slot, `<id>/`, described by `<id>.json`.
 */

const labelSchema = z.object({
  version: z.literal(1),
  /** Names from the source's root, so that it holds on another device too. */
  folder: z.array(z.string()),
  trashedAt: z.iso.datetime(),
});

const labelOf = (slot: string) => `${slot}.json`;

export const openSlot = async (folder: string) => {
  const trash = trashOf(folder);
  if (!(await exists(trash))) await disk.createFolder(trash);
  const slot = joinPath(trash, uuid());
  const label: z.infer<typeof labelSchema> = {
    version: 1,
    folder: segmentsOf(folder).slice(1),
    trashedAt: new Date().toISOString(),
  };
  await disk.write(labelOf(slot), toStream(JSON.stringify(label)));
  await disk.createFolder(slot);
  return slot;
};

export const planTrashing = async (paths: string[]) => {
  const steps: Move[] = [];
  for (const [folder, items] of Object.entries(groupBy(paths, parentOf))) {
    const slot = await openSlot(folder);
    for (const from of items) {
      steps.push({ from, to: joinPath(slot, nameOf(from)) });
    }
  }
  const changes = steps.map((step): FileChange => ({
    kind: "trashed",
    ...step,
  }));
  return { steps, changes };
};

/** A slot whose label is lost or damaged restores to the source's root. */
export const describeSlot = async (slot: string) => {
  try {
    const label = labelSchema.parse(JSON.parse(await readText(labelOf(slot))));
    return {
      folder: joinPath(rootOf(slot), ...label.folder),
      trashedAt: label.trashedAt,
    };
  } catch {
    return { folder: rootOf(slot), trashedAt: null };
  }
};

export const closeSlotIfEmpty = async (slot: string) => {
  await disk.removeIfEmpty(slot);
  const isLabelSpare = !(await exists(slot)) && (await exists(labelOf(slot)));
  if (isLabelSpare) await disk.remove(labelOf(slot));
};
