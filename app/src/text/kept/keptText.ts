import type { PageLayout } from "@right-click/common/page/layout";
import type { PageSummary } from "@right-click/common/search/pageText";
import { t } from "i18next";
import compact from "lodash/compact";
import once from "lodash/once";
import range from "lodash/range";
import sortBy from "lodash/sortBy";
import throttle from "lodash/throttle";
import { v4 as uuid } from "uuid";
import { create } from "zustand";
import { type FileChange, followPath } from "@/files/changes";
import { statEntry } from "@/files/read";
import { openTable } from "@/text/kept/table";
import type { KeptDocument, KeptIndex, KeptPage } from "@/text/kept/types";

/** In each table's name, so that no release misreads another's data. */
const FORMAT_VERSION = 1;

const tableOf = <Value>(contents: string) =>
  openTable<Value>(`kept-text-v${FORMAT_VERSION}-${contents}`);

const documents = tableOf<KeptDocument>("documents");
const layouts = tableOf<PageLayout>("layouts");
const summaries = tableOf<PageSummary>("summaries");
const index = tableOf<KeptIndex>("index");

/** Names what made the index. One made otherwise is not read, and is built anew. */
const INDEX_KEY = "fts5-terms-2";

const catalogue = new Map<string, KeptDocument>();

const byPath = new Map<string, KeptDocument>();

/** Indexing changes many documents a second, and screens need not follow each. */
const PUBLISH_MS = 300;

export const useKeptText = create(() => ({ revision: 0 }));

const publish = throttle(
  () => useKeptText.setState(({ revision }) => ({ revision: revision + 1 })),
  PUBLISH_MS,
);

const unlist = (id: string) => {
  const path = catalogue.get(id)?.path ?? "";
  if (byPath.get(path)?.id === id) byPath.delete(path);
  catalogue.delete(id);
};

const list = (document: KeptDocument) => {
  if (catalogue.get(document.id)?.path !== document.path) unlist(document.id);
  catalogue.set(document.id, document);
  byPath.set(document.path, document);
};

interface PageName {
  id: string;
  number: number;
}

const keyOf = ({ id, number }: PageName) => `${id}/${number}`;

export const pagesOf = ({ id, pageCount }: KeptDocument): PageName[] =>
  range(1, pageCount + 1).map((number) => ({ id, number }));

export const loadCatalogue = once(async () => {
  const stored = compact(await documents.getMany(await documents.keys()));
  // Two tabs may each keep a file. The server's reading is listed last, and so wins its path.
  sortBy(stored, ({ engine }) => engine !== undefined).forEach(list);
  publish();
});

export const documentById = (id: string) => catalogue.get(id);

/** As far as is known without looking at the file. */
export const documentAt = (path: string) => byPath.get(path);

export const keptDocuments = () => [...catalogue.values()];

export const keptIndex = async () => (await index.getMany([INDEX_KEY]))[0];

/** The words of a text that is dropped must not outlive it in the stored index. */
export const forgetIndex = () => index.clear();

export const hasKeptIndex = async () =>
  (await index.keys()).includes(INDEX_KEY);

export const keepIndex = async (made: KeptIndex) => {
  await forgetIndex();
  if (made.revisions.every(([id]) => catalogue.has(id)))
    await index.setMany([[INDEX_KEY, made]]);
};

export const keepDocument = async (document: KeptDocument) => {
  list(document);
  await documents.setMany([[document.id, document]]);
  publish();
};

const drop = async (document: KeptDocument) => {
  const keys = pagesOf(document).map(keyOf);
  unlist(document.id);
  await forgetIndex();
  await summaries.remove(keys);
  await layouts.remove(keys);
  await documents.remove([document.id]);
  publish();
};

export const clearKeptText = async () => {
  catalogue.clear();
  byPath.clear();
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
  const document = documentAt(path);
  return document && (await currentFileOf(document)) ? document : undefined;
};

/** A page that has not been read has none. */
export const summariesOf = (pages: PageName[]) =>
  summaries.getMany(pages.map(keyOf));

export const keptPage = async (id: string, number: number) => {
  const [page] = await layouts.getMany([keyOf({ id, number })]);
  if (!page) throw new Error(t("keptText.outdated"));
  return page;
};

/** Layouts go first, so a page with a summary is always whole. */
export const keepPages = async (document: KeptDocument, pages: KeptPage[]) => {
  const { id } = document;
  await layouts.setMany(
    pages.flatMap(({ number, layout }) =>
      layout ? [[keyOf({ id, number }), layout]] : [],
    ),
  );
  await summaries.setMany(
    pages.map(({ number, summary }) => [keyOf({ id, number }), summary]),
  );
  // The file may have moved or gone in the meantime.
  const now = catalogue.get(id);
  if (!now) return drop(document);
  const { path, modifiedAt } = now;
  await keepDocument({
    ...now,
    ...document,
    path,
    modifiedAt,
    revision: uuid(),
  });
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
