import type { PageLayout } from "@right-click/common/page/layout";
import { t } from "i18next";
import compact from "lodash/compact";
import once from "lodash/once";
import range from "lodash/range";
import { create } from "zustand";
import { openTable } from "@/features/KeptText/services/table";
import type {
  KeptDocument,
  PageSummary,
} from "@/features/KeptText/services/types";
import { type FileChange, followPath } from "@/files/changes";
import { statEntry } from "@/files/read";

/** In each table's name, so that no release misreads another's data. */
const FORMAT_VERSION = 1;

const tableOf = <Value>(contents: string) =>
  openTable<Value>(`kept-text-v${FORMAT_VERSION}-${contents}`);

const documents = tableOf<KeptDocument>("documents");
const layouts = tableOf<PageLayout>("layouts");
export const summaries = tableOf<PageSummary>("summaries");

const catalogue = new Map<string, KeptDocument>();

/** `changedKeys` are the pages that the latest revision saved or dropped. */
export const useKeptText = create(() => ({
  revision: 0,
  documentCount: 0,
  changedKeys: [] as string[],
}));

const publish = (changedKeys: string[] = []) =>
  useKeptText.setState(({ revision }) => ({
    revision: revision + 1,
    documentCount: catalogue.size,
    changedKeys,
  }));

const keyOf = (id: string, pageNumber: number) => `${id}/${pageNumber}`;

const keysOf = ({ id, pageCount }: KeptDocument) =>
  range(1, pageCount + 1).map((number) => keyOf(id, number));

export const loadCatalogue = once(async () => {
  for (const document of compact(
    await documents.getMany(await documents.keys()),
  ))
    catalogue.set(document.id, document);
  publish();
});

export const documentById = (id: string) => catalogue.get(id);

export const keepDocument = async (document: KeptDocument) => {
  catalogue.set(document.id, document);
  await documents.set(document.id, document);
  publish();
};

const drop = async (document: KeptDocument) => {
  const keys = keysOf(document);
  catalogue.delete(document.id);
  await summaries.remove(keys);
  await layouts.remove(keys);
  await documents.remove([document.id]);
  publish(keys);
};

export const clearKeptText = async () => {
  const keys = await summaries.keys();
  catalogue.clear();
  for (const table of [summaries, layouts, documents]) await table.clear();
  publish(keys);
};

const findFile = (path: string) => statEntry(path).catch(() => undefined);

/**
 * The document's file, unless another app has changed it, which drops its
 * text. A file out of reach keeps its text: its drive may come back.
 */
export const currentFileOf = async (document: KeptDocument) => {
  const file = await findFile(document.path);
  if (!file) return undefined;
  if (file.size === document.size && file.modifiedAt === document.modifiedAt)
    return file;
  await drop(document);
  return undefined;
};

export const keptDocumentAt = async (path: string) => {
  await loadCatalogue();
  for (const document of catalogue.values())
    if (document.path === path && (await currentFileOf(document)))
      return document;
  return undefined;
};

/** By page, from the first. A page that has not been read has none. */
export const keptSummaries = (document: KeptDocument) =>
  summaries.getMany(keysOf(document));

export const keptPage = async (id: string, pageNumber: number) => {
  const [page] = await layouts.getMany([keyOf(id, pageNumber)]);
  if (!page) throw new Error(t("keptText.outdated"));
  return page;
};

/** The layout goes first, so a page with a summary is always whole. */
export const keepPage = async (
  id: string,
  page: PageLayout,
  summary: PageSummary,
) => {
  const key = keyOf(id, page.number);
  await layouts.set(key, page);
  await summaries.set(key, summary);
  publish([key]);
};

/** A move that copies gives the file a new date, though it is the same file. */
const move = async (
  document: KeptDocument,
  path: string,
  lastEventId?: string,
) => {
  const { modifiedAt } = (await findFile(path)) ?? document;
  await keepDocument({ ...document, path, modifiedAt, lastEventId });
};

export const followFiles = async (changes: FileChange[], eventId?: string) => {
  await loadCatalogue();
  const rewritten = new Set(
    changes.flatMap((change) => (change.kind === "changed" ? change.path : [])),
  );
  for (const document of [...catalogue.values()]) {
    if (eventId && document.lastEventId === eventId) continue;
    const path = followPath(document.path, changes);
    if (!path || rewritten.has(path)) await drop(document);
    else if (path !== document.path) await move(document, path, eventId);
  }
};
