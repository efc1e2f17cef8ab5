import { marksOf, setLocked } from "@/files/marks";
import { saveFile } from "@/files/output";
import { listFolder } from "@/files/read";
import { renameAll } from "@/files/rename";
import { dropStaleMarks } from "@/files/staleMarks";
import { trashItems } from "@/files/trash";
import { disk } from "@/files/disk";
import { readFiles, seedFiles } from "../support/files";

const FILE = "/workspace/X/a.txt";

beforeEach(() => seedFiles({ "X/a.txt": "a", "X/b.txt": "b" }));

test("a refusal names the item that is locked", async () => {
  await setLocked([FILE], true);
  await expect(trashItems(["/workspace/X"])).rejects.toThrow(
    "File is locked: “a.txt”",
  );
});

test("what a locked folder holds shows as locked, and can't be unlocked alone", async () => {
  await setLocked(["/workspace/X"], true);
  expect(await listFolder("/workspace/X")).toMatchObject([
    { locked: true },
    { locked: true },
  ]);
  await expect(setLocked([FILE], false)).rejects.toThrow("“X”");
  await setLocked(["/workspace/X", FILE], false);
  expect(marksOf(FILE).locked).toBe(false);
});

describe("once another app has removed a locked file", () => {
  beforeEach(async () => {
    await setLocked([FILE], true);
    await disk.remove(FILE);
  });

  test.each([
    ["saved", () => saveFile("/workspace/X", "a.txt", "new")],
    [
      "renamed",
      () => renameAll([{ path: "/workspace/X/b.txt", name: "a.txt" }]),
    ],
  ])("a file %s to its name is not locked", async (_, arrive) => {
    await arrive();
    expect(marksOf(FILE).locked).toBe(false);
  });

  test("its folder can be deleted", async () => {
    await dropStaleMarks("/workspace");
    await trashItems(["/workspace/X"]);
    expect(await readFiles()).toEqual({});
  });
});

test("a lock whose file is there stays", async () => {
  await setLocked([FILE], true);
  await dropStaleMarks("/workspace");
  expect(marksOf(FILE).locked).toBe(true);
});
