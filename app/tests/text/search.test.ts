import { openTextIndex } from "@right-click/workbench/tasks/openTextIndex";
import { announce, onFileChanges } from "@/files/changes";
import { replaceFile } from "@/files/output";
import { renameAll, setHidden } from "@/files/rename";
import { moveItems } from "@/files/transfer";
import { deleteForever, trashItems } from "@/files/trash";
import { undoChanges } from "@/files/undo";
import { clearKeptText, keepIndex, keptIndex } from "@/text/kept/keptText";
import { matchingLine } from "@/text/kept/matchingLine";
import { searchKeptText } from "@/text/kept/searchKeptText";
import { refreshIndex } from "@/text/kept/textIndex";
import { withReading } from "@/text/reading/holdReading";
import { indexInBackground } from "@/text/reading/indexer";
import { retype } from "@/text/result/services/retype";
import { openTask } from "@/workbench/runTask";
import { seedFiles } from "../support/files";
import { storedRows } from "../support/keyValueFakes";
import { standIn } from "../support/remoteStandIn";
import { lastWorker } from "../support/workbenchStandIn";
import { pdfOf, read, textsOf } from "./support";

jest.mock("@/remote/remoteTools", () =>
  jest.requireActual("../support/remoteStandIn"),
);
jest.mock("@/workbench/runTask", () =>
  jest.requireActual("../support/workbenchStandIn"),
);

const FILE = "/workspace/X/bill.pdf";

const found = async (query = "cafe", folder = "/workspace") =>
  (await searchKeptText(query, folder)).map(
    ({ entry, pageNumber }) => `${entry.path}:${pageNumber}`,
  );

beforeEach(async () => {
  await seedFiles({ "X/bill.pdf": pdfOf(3), "Y/": "" });
  standIn.text = "Café Müller 12.50\nsheet# 東京都の領収書";
  await read("X/bill.pdf");
});

test.each([
  "MULLER sheet2",
  "sheet2 mül",
  "12.50 sheet2",
  "sheet2 領収書",
  "sheet2 書",
])("finds page 2 by “%s”", async (query) => {
  expect(await found(query)).toEqual([`${FILE}:2`]);
});

test.each([
  ["39.00", "39.00"],
  ["RM39.00", "RM39.00"],
  ["recieved 39.00", "received 39.00"],
  ["receved", "received"],
  ["договар", "договор"],
])("“%s” finds the page as “%s”", async (typed, spelt) => {
  standIn.text = "Received RM39.00 договор";
  await seedFiles({ "Y/slip.png": "a" });
  await read("Y/slip.png");
  const matches = await searchKeptText(typed, "/workspace");
  expect(matches.map(({ query }) => query)).toEqual([spelt]);
});

test("finds the text that files hold, and sends nothing", async () => {
  standIn.calls = [];
  await seedFiles({
    "Y/typed.pdf": pdfOf(2, undefined, ["", "walrus"]),
    "Y/deep/notes.md": `${"filler line\n".repeat(400)}a walrus`,
    "Y/.secret.txt": "walrus",
    "Y/locked.pdf": pdfOf(1, "sesame", ["walrus"]),
  });
  await indexInBackground(["/workspace"]);
  expect((await found("walrus")).sort()).toEqual([
    "/workspace/Y/deep/notes.md:2",
    "/workspace/Y/typed.pdf:2",
  ]);
  expect(standIn.calls).toEqual([]);
});

test("needs every word, and looks only under the folder", async () => {
  expect(await found("cafe tea")).toEqual([]);
  expect(await found("cafe", "/workspace/Y")).toEqual([]);
});

test.each(['"', "*", "cafe OR tea", "terms:cafe", "NEAR(cafe"])(
  "takes “%s” as plain words",
  async (query) => expect(await found(query)).toEqual([]),
);

test("finds a correction in place of the old word", async () => {
  await found();
  await withReading(FILE, undefined, ({ editPage }) =>
    editPage(3, (page) => retype(page, { first: 3, last: 3 }, "invoice")),
  );
  expect(await found("invoice")).toEqual([`${FILE}:3`]);
  expect(await found("sheet3")).toEqual([]);
});

describe("the stored index", () => {
  /** The index's modules as a new start of the app loads them. */
  const restart = () => {
    let started;
    const kept = jest.requireActual("@/text/kept/keptText");
    jest.isolateModules(() => {
      jest.doMock("@/text/kept/keptText", () => kept);
      started = jest.requireActual("@/text/kept/textIndex");
    });
    return started;
  };

  test("leaves a start only the files that changed since", async () => {
    await refreshIndex();
    await seedFiles({ "Y/new.pdf": pdfOf(2) });
    await read("Y/new.pdf");
    const added = [];
    jest.mocked(openTask).mockImplementationOnce(async (_name, input) => {
      const index = await openTextIndex(input);
      const add = (pages) => (added.push(...pages), index.add(pages));
      return { ...index, add };
    });
    expect((await restart().searchIndex("sheet2")).hits).toHaveLength(2);
    expect(added).toHaveLength(2);
  });

  test("loses a dropped file's words without being built anew", async () => {
    standIn.text = "zyzzyva";
    await seedFiles({ "Y/slip.png": "a" });
    await read("Y/slip.png");
    const storedBytes = async () => {
      await refreshIndex();
      return Buffer.from((await keptIndex()).saved, "base64").toString(
        "latin1",
      );
    };
    expect(await storedBytes()).toContain("yzzyva");
    await deleteForever(["/workspace/Y/slip.png"]);
    expect(await storedBytes()).not.toContain("yzzyva");
    expect((await keptIndex()).revisions).toHaveLength(1);
  });

  test("is opened again from its stored copy once the system ends its worker", async () => {
    const { refreshIndex, searchIndex } = restart();
    await refreshIndex();
    lastWorker.hasEnded = true;
    jest.mocked(openTask).mockClear();
    expect((await searchIndex("cafe")).hits).toHaveLength(1);
    expect(jest.mocked(openTask).mock.calls).toMatchObject([
      ["openTextIndex", { saved: expect.any(String) }, {}],
    ]);
  });

  test("is built anew once it proves damaged, in a new worker", async () => {
    await refreshIndex();
    await keepIndex({ ...(await keptIndex()), saved: "AAAA".repeat(999) });
    const { searchIndex } = restart();
    await expect(searchIndex("cafe")).rejects.toThrow("not a database");
    expect(jest.mocked(openTask).mock.lastCall[2].aborted).toBe(true);
    expect((await searchIndex("cafe")).hits).toHaveLength(1);
  });
});

test("gives the best 30 files, each once", async () => {
  const names = Array.from({ length: 31 }, (_, at) => `Y/${at}.pdf`);
  await seedFiles(Object.fromEntries(names.map((name) => [name, pdfOf(2)])));
  await read(names);
  const matches = await searchKeptText("cafe", "/workspace/Y");
  expect(matches).toHaveLength(30);
  expect(new Set(matches.map(({ entry }) => entry.path)).size).toBe(30);
});

test("follows a file whose folder moves", async () => {
  await moveItems(["/workspace/X"], "/workspace/Y");
  expect(await found("sheet1")).toEqual(["/workspace/Y/X/bill.pdf:1"]);
});

test("follows a swap of names once, though it is announced again", async () => {
  await seedFiles({ "X/other.pdf": pdfOf(3) });
  const heard = jest.fn();
  const stopHearing = onFileChanges(heard);
  await renameAll([
    { path: FILE, name: "other.pdf" },
    { path: "/workspace/X/other.pdf", name: "bill.pdf" },
  ]);
  stopHearing();
  await announce(...heard.mock.calls[0]);
  expect(await found("sheet1")).toEqual(["/workspace/X/other.pdf:1"]);
});

test.each([
  ["hidden", () => setHidden([FILE], true)],
  ["in a hidden folder", () => setHidden(["/workspace/X"], true)],
  ["in the trash", () => trashItems([FILE])],
])("stays out of search only while the file is %s", async (_state, putAway) => {
  const changes = await putAway();
  expect(await found()).toEqual([]);
  await undoChanges(changes);
  expect(await found("sheet1")).toEqual([`${FILE}:1`]);
});

test.each([
  ["the file is deleted for good", () => deleteForever([FILE])],
  ["the app rewrites the file", () => replaceFile(FILE, pdfOf(4))],
  [
    "another app rewrites the file",
    () =>
      seedFiles({ "X/bill.pdf": pdfOf(40) }).then(() => textsOf("X/bill.pdf")),
  ],
  ["the user clears it", clearKeptText],
])("is dropped when %s", async (_event, change) => {
  await refreshIndex();
  expect(await found()).toHaveLength(1);
  await change();
  expect(await found()).toEqual([]);
  expect(storedRows()).toEqual([]);
});

test("the matching line starts near the match, and marks it", () => {
  const words = matchingLine(
    "total\none two three four five Totál due\n",
    "total due",
  );
  expect(
    words.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join(""),
  ).toBe("…three four five [Totál ][due]");
});
