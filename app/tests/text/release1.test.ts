import { toText } from "@right-click/common/export/text";
import { statEntry } from "@/files/read";
import { searchKeptText } from "@/text/kept/searchKeptText";
import { withReading } from "@/text/reading/holdReading";
import { openTask } from "@/workbench/runTask";
import { openTextIndex } from "@right-click/workbench/tasks/openTextIndex";
import { seedFiles } from "../support/files";
import { databasePaths, expoSqlite } from "../support/keyValueFakes";

jest.mock("@/workbench/runTask", () =>
  jest.requireActual("../support/workbenchStandIn"),
);

const box = [
  [0, 0],
  [9, 0],
  [9, 9],
  [0, 9],
];
const path = "/workspace/bill.png";

/** As release 1.0.0 wrote it. */
const storeOld = async (table, key, value) => {
  const database = await expoSqlite.openDatabaseAsync(
    `kept-text-v1-${table}`,
    {},
    "/Documents/SQLite",
  );
  await database.execAsync(
    "CREATE TABLE storage (key TEXT PRIMARY KEY NOT NULL, value TEXT)",
  );
  await database.getAllAsync("INSERT INTO storage VALUES (?, ?)", [
    key,
    JSON.stringify(value),
  ]);
};

test("text kept by 1.0.0 leaves iOS's Documents, and opens with its corrections", async () => {
  jest
    .mocked(openTask)
    .mockImplementation((_name, input) => openTextIndex(input));
  await seedFiles({ "bill.png": "a" });
  const { size, modifiedAt } = await statEntry(path);
  const words = [{ text: "Smyth", box, confidence: 1, isFromTextLayer: false }];
  const rows = [[{ lines: [{ box, confidence: 0.5, words }] }, { lines: [] }]];
  await storeOld("documents", "d", {
    id: "d",
    path,
    size,
    modifiedAt,
    pageCount: 1,
    engine: "pp-ocrv6",
    revision: "r",
  });
  await storeOld("summaries", "d/1", {
    text: "Smyth\n",
    doubtCount: 0,
    hasFailed: false,
  });
  await storeOld("layouts", "d/1", {
    number: 1,
    width: 9,
    height: 9,
    rotation: 0,
    blocks: [{ type: "table", box, rows }],
  });
  await storeOld("index", "fts5-terms-1", {
    saved: "AAAA",
    revisions: [["d", "r"]],
  });

  expect(
    toText(await withReading(path, undefined, ({ loadPages }) => loadPages())),
  ).toBe("Smyth");
  expect(await searchKeptText("smyth", "/workspace")).toHaveLength(1);
  expect(
    databasePaths().filter((each) => !each.startsWith("/Library/")),
  ).toEqual([]);
});
