import fc from "fast-check";
import { setLocked } from "@/files/marks";
import { listTrash } from "@/files/trash";
import { openScriptFolder, resolveInside } from "@/tools/scripts/scriptFolder";
import { readFiles, seedFiles } from "../support/files";

const FILES = {
  "Work/a.txt": "a",
  "Work/b.txt": "b",
  "Work/Sub/c.txt": "c",
  "diary.txt": "private",
};
const bytes = (text) => new TextEncoder().encode(text);
const open = (root = "/workspace/Work") =>
  openScriptFolder(root, new AbortController().signal);
const trashedNames = async () =>
  (await listTrash(["/workspace"])).map(({ name }) => name).sort();

beforeEach(() => seedFiles(FILES));

test("a path either stays in the folder or is refused", () => {
  const names = fc.array(fc.constantFrom("..", ".", "", "a", "Work"));
  const property = fc.property(names, (parts) => {
    let depth = 0;
    const leaves = parts.some(
      (name) => (depth += name === ".." ? -1 : +/\w/.test(name)) < 0,
    );
    const resolve = () => resolveInside("/workspace/Work", parts.join("/"));
    if (leaves) expect(resolve).toThrow("not inside");
    else expect(resolve()).toMatch(/^\/workspace\/Work(\/\w+)*$/);
  });
  fc.assert(property, { seed: 7, numRuns: 500 });
});

test("nothing outside the folder can be read or changed, nor the trash", async () => {
  const folder = open();
  const calls = [
    () => folder.read("../diary.txt"),
    () => folder.list(".."),
    () => folder.move("a.txt", "../a.txt"),
    () => folder.copy("../diary.txt", "copy.txt"),
    () => folder.remove("."),
    () => open("/workspace").list(".Right-Click-Trash"),
  ];
  for (const call of calls) await expect(call()).rejects.toThrow("not inside");
  expect(await readFiles()).toEqual(FILES);
});

test("locks hold", async () => {
  await setLocked(["/workspace/Work/a.txt", "/workspace/Work/Sub/c.txt"], true);
  const folder = open();
  const calls = [
    () => folder.write("a.txt", bytes("new")),
    () => folder.copy("b.txt", "a.txt"),
    () => folder.move("b.txt", "a.txt"),
    () => folder.move("a.txt", "z.txt"),
    () => folder.remove("Sub"),
  ];
  for (const call of calls)
    await expect(call()).rejects.toThrow("File is locked");
  expect(await readFiles()).toEqual(FILES);
});

test("what a script overwrites or deletes goes to the trash, but not its own drafts", async () => {
  const folder = open();
  for (const text of ["1", "2", "3"]) await folder.write("a.txt", bytes(text));
  await folder.move("a.txt", "b.txt");
  await folder.remove("Sub");

  expect(await readFiles()).toEqual({
    "Work/b.txt": "3",
    "diary.txt": "private",
  });
  expect(await trashedNames()).toEqual(["Sub", "a.txt", "b.txt"]);
});

test("copies trees, makes nested folders and changes a name's case", async () => {
  const folder = open();
  await folder.makeFolder("X/Y");
  await folder.copy("Sub", "X/Y/Z");
  await folder.move("a.txt", "A.txt");
  expect(await readFiles()).toMatchObject({
    "Work/X/Y/Z/c.txt": "c",
    "Work/A.txt": "a",
  });
  await expect(folder.copy("X", "X/Y/X")).rejects.toThrow("inside itself");
  await expect(folder.move("b.txt", "Sub")).rejects.toThrow("already exists");
});
