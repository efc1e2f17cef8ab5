import { isUnspaced } from "@right-click/common/page/scripts";
import startSqlite from "@sqlite.org/sqlite-wasm";
import wasmBinary from "@sqlite.org/sqlite-wasm/sqlite3.wasm";
import { fromByteArray, toByteArray } from "base64-js";

import { nearSpellings } from "../search/nearSpellings";
import { termsOf } from "../search/terms";

type Page = { id: string; number: number; text: string };

/** The start of a word any shorter would match nearly every page. */
const SHORTEST_PREFIX = 3;

/** In the worker's memory: the app stores what `save` gives. */
const FILE = "/index";

/** A page's row id is its document's slot and then its number, so a search looks up no row. */
const NUMBER_BITS = 20;

/** It holds no text, and takes the terms just as `termsOf` parts them. */
const CREATE = `
  CREATE TABLE IF NOT EXISTS documents (slot INTEGER PRIMARY KEY, id UNIQUE);
  CREATE VIRTUAL TABLE IF NOT EXISTS pages USING fts5(
    terms, content = '', contentless_delete = 1,
    tokenize = "ascii tokenchars '.,'");
  CREATE VIRTUAL TABLE temp.vocabulary USING fts5vocab(main, pages, row)`;
const ADD_DOCUMENTS =
  "INSERT OR IGNORE INTO documents (id) SELECT value FROM json_each(?)";
const ADD_PAGES = `
  INSERT INTO pages (rowid, terms)
  SELECT (slot << ${NUMBER_BITS}) + (value ->> 1), value ->> 2
  FROM json_each(?) CROSS JOIN documents ON documents.id = value ->> 0`;
const REMOVE = `
  DELETE FROM pages WHERE rowid >> ${NUMBER_BITS} IN (
    SELECT slot FROM documents WHERE id IN (SELECT value FROM json_each(?)))`;
/** A removed page is only marked, and its words stay until the index is packed. */
const PURGE = "INSERT INTO pages (pages) VALUES ('optimize'); VACUUM";
const KNOWN_TERMS = `
  SELECT term FROM (SELECT DISTINCT value FROM json_each(?))
  CROSS JOIN vocabulary ON term = value`;
const searchBy = (order: "rank" | "rowid") => `
  SELECT json_group_array(json_array(id, number) ORDER BY place), sum(found) FROM (
    SELECT rowid >> ${NUMBER_BITS} AS slot, rowid % ${2 ** NUMBER_BITS} AS number,
      min(${order}) AS place, count(*) AS found
    FROM pages(?) GROUP BY slot
  ) JOIN documents USING (slot)`;

/** Words that are on more pages than this tell none apart, and are slow to rank. */
const MOST_RANKED = 2000;

/** The terms of each word, such as "sheet2", must follow one another. */
const toPhrases = (word: string, isLast: boolean) => {
  const terms = termsOf(word);
  if (terms.some(isUnspaced))
    return terms.map((term) => `"${term}"*`).join(" ");
  const isPrefix = isLast && terms.join("").length >= SHORTEST_PREFIX;
  return terms.length > 0 ? `"${terms.join(" ")}"${isPrefix ? "*" : ""}` : "";
};

/**
 * A full-text index of documents' pages, empty or as it was saved. What may be
 * large crosses the bridge as one string, which the UI thread need not walk.
 */
export const openTextIndex = async ({ saved }: { saved?: string }) => {
  // It would warn that it cannot use OPFS, which the index does not need.
  Object.assign(globalThis, { sqlite3ApiConfig: { warn: () => {} } });
  const { capi, oo1 } = await startSqlite({ wasmBinary } as object);
  if (saved) capi.sqlite3_js_posix_create_file(FILE, toByteArray(saved));
  const database = new oo1.DB(FILE).exec(CREATE);
  const run = (sql: string, items: unknown[]) =>
    void database.exec(sql, { bind: [JSON.stringify(items)] });

  return {
    add: async (pages: Page[]) => {
      run(
        ADD_DOCUMENTS,
        pages.map(({ id }) => id),
      );
      run(
        ADD_PAGES,
        pages.map(({ id, number, text }) => [
          id,
          number,
          termsOf(text).join(" "),
        ]),
      );
    },
    remove: async (ids: string[]) => run(REMOVE, ids),
    purge: async () => void database.exec(PURGE),
    /** For each of the query's words: itself, then the index's words that are one letter off. */
    spellings: async (query: string) =>
      query.split(/\s+/).map((word) => {
        const [term = "", ...more] = termsOf(word);
        const near = more.length > 0 ? [] : nearSpellings(term);
        const known = database.selectValues(KNOWN_TERMS, [
          JSON.stringify(near),
        ]);
        return [word, ...(known as string[])];
      }),
    /**
     * JSON: `[id, page]` for each document that has a spelling of every word on
     * one page, the best first.
     */
    search: async (words: string[][]) => {
      const match = words
        .map((spellings, at) =>
          spellings
            .map((word, rank) =>
              toPhrases(word, rank === 0 && at === words.length - 1),
            )
            .join(" OR "),
        )
        .filter(Boolean)
        .map((choice) => `(${choice})`)
        .join(" AND ");
      const select = (sql: string) =>
        database.selectArray(sql, [match || '""']) as [string, number | null];
      const [hits, pageCount] = select(searchBy("rowid"));
      const isRanked = pageCount && pageCount <= MOST_RANKED;
      return isRanked ? select(searchBy("rank"))[0] : hits;
    },
    save: async () => fromByteArray(capi.sqlite3_js_db_export(database)),
  };
};
