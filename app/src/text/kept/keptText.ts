import type { PageLayout } from "@right-click/common/page/layout";
import { t } from "i18next";
import compact from "lodash/compact";
import once from "lodash/once";
import range from "lodash/range";
import { v4 as uuid } from "uuid";
import { create } from "zustand";
import { type FileChange, followPath } from "@/files/changes";
import { statEntry } from "@/files/read";
import { openTable } from "@/text/kept/table";
import type { KeptDocument, KeptIndex, PageSummary } from "@/text/kept/types";

/** In each table's name, so that no release misreads another's data. */
const FORMAT_VERSION = 1;

const tableOf = <Value>(contents: string) =>
  openTable<Value>(`kept-text-v${FORMAT_VERSION}-${contents}`);

const documents = tableOf<KeptDocument>("documents");
const layouts = tableOf<PageLayout>("layouts");
const summaries = tableOf<PageSummary>("summaries");
const index = tableOf<KeptIndex>("index");

/** Names what made the index. One made otherwise is not read, and is built anew. */
const INDEX_KEY = "fts5-terms-1";

const catalogue = new Map<string, KeptDocument>();

export const useKeptText = create(() => ({ revision: 0, documentCount: 0 }));

const publish = () =>
  useKeptText.setState(({ revision }) => ({
    revision: revision + 1,
    documentCount: catalogue.size,
  }));

interface PageName {
  id: string;
  number: number;
}

const keyOf = ({ id, number }: PageName) => `${id}/${number}`;

export const pagesOf = ({ id, pageCount }: KeptDocument): PageName[] =>
  range(1, pageCount + 1).map((number) => ({ id, number }));

export const loadCatalogue = once(async () => {
  for (const document of compact(
    await documents.getMany(await documents.keys()),
  ))
    catalogue.set(document.id, document);
  publish();
});

export const documentById = (id: string) => catalogue.get(id);

export const keptDocuments = () => [...catalogue.values()];

export const keptIndex = async () => (await index.getMany([INDEX_KEY]))[0];

/** The words of a text that is dropped must not outlive it in the stored index. */
export const forgetIndex = () => index.clear();

export const keepIndex = async (made: KeptIndex) => {
  if (made.revisions.every(([id]) => catalogue.has(id)))
    await index.set(INDEX_KEY, made);
};

export const keepDocument = async (document: KeptDocument) => {
  catalogue.set(document.id, document);
  await documents.set(document.id, document);
  publish();
};

const drop = async (document: KeptDocument) => {
  const keys = pagesOf(document).map(keyOf);
  catalogue.delete(document.id);
  await forgetIndex();
  await summaries.remove(keys);
  await layouts.remove(keys);
  await documents.remove([document.id]);
  publish();
};

export const clearKeptText = async () => {
  catalogue.clear();
  for (const table of [index, summaries, layouts, documents])
    await table.clear();
  publish();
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

/** A page that has not been read has none. */
export const summariesOf = (pages: PageName[]) =>
  summaries.getMany(pages.map(keyOf));

export const keptPage = async (id: string, number: number) => {
  const [page] = await layouts.getMany([keyOf({ id, number })]);
  if (!page) throw new Error(t("keptText.outdated"));
  return page;
};

/** The layout goes first, so a page with a summary is always whole. */
export const keepPage = async (
  id: string,
  page: PageLayout,
  summary: PageSummary,
) => {
  const key = keyOf({ id, number: page.number });
  await layouts.set(key, page);
  await summaries.set(key, summary);
  const document = catalogue.get(id);
  if (document) await keepDocument({ ...document, revision: uuid() });
};

/** A move that copies gives the file a new date, though it is the same file. */
const move = async (id: string, path: string, lastEventId?: string) => {
  const file = await findFile(path);
  const document = catalogue.get(id);
  if (!document) return;
  const { modifiedAt } = file ?? document;
  await keepDocument({ ...document, path, modifiedAt, lastEventId });
};

export const followFiles = async (changes: FileChange[], eventId?: string) => {
  await loadCatalogue();
  const rewritten = new Set(
    changes.flatMap((change) => (change.kind === "changed" ? change.path : [])),
  );
  for (const document of keptDocuments()) {
    if (eventId && document.lastEventId === eventId) continue;
    const path = followPath(document.path, changes);
    if (!path || rewritten.has(path)) await drop(document);
    else if (path !== document.path) await move(document.id, path, eventId);
  }
};
