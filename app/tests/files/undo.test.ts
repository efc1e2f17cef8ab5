import { marksOf, setFolderIcon } from "@/files/marks";
import { saveFile } from "@/files/output";
import { renameAll, setHidden } from "@/files/rename";
import { copyItems, duplicateItems, moveItems } from "@/files/transfer";
import {
  deleteForever,
  listTrash,
  restoreItems,
  trashItems,
} from "@/files/trash";
import { undoChanges } from "@/files/undo";
import { withoutTrash } from "../support/files";
import { addDrive } from "./support/volumes";

const HERE = { a: "a", b: "b", "X/a": "x", "X/.b": "hidden", "X/b": "seen" };
const replace = { onConflict: async () => "replace" as const };

let drives;
const state = () => drives.map((drive) => withoutTrash(drive.dump()));

beforeEach(() => {
  drives = [
    addDrive("file:// folder", "a", HERE),
    addDrive("web folder", "b", { a: "there" }),
  ];
});

test.each(
  Object.entries({
    "a move that replaced": () => moveItems(["/a/a"], "/a/X", replace),
    "a move that kept both": () => moveItems(["/a/a", "/a/b"], "/a/X"),
    "a move to another source": () =>
      moveItems(["/a/a", "/a/X"], "/b", replace),
    "a copy that replaced": () => copyItems(["/a/a"], "/b", replace),
    "a duplicate": () => duplicateItems(["/a/X", "/a/a"]),
    "a delete": () => trashItems(["/a/a", "/a/X/a"]),
    "a hide onto a taken name": () => setHidden(["/a/X/b"], true),
    "a swap": () =>
      renameAll([
        { path: "/a/a", name: "b" },
        { path: "/a/b", name: "a" },
      ]),
    "a rename of a folder and its child": () =>
      renameAll([
        { path: "/a/X", name: "Y" },
        { path: "/a/X/a", name: "c" },
      ]),
  }),
)("undoes %s", async (_, operate) => {
  const before = state();
  const changes = await operate();
  expect(state()).not.toEqual(before);
  await undoChanges(changes);
  expect(state()).toEqual(before);
});

test("an undo never overwrites what has taken the old place", async () => {
  const changes = await trashItems(["/a/a"]);
  await saveFile("/a", "a", "newcomer");
  await undoChanges(changes);
  expect(state()[0]).toMatchObject({ a: "newcomer", "a-2": "a" });
});

test("a restore rebuilds the folder that the item came from", async () => {
  await trashItems(["/a/X/a"]);
  await deleteForever(["/a/X"]);
  await restoreItems(await listTrash(["/a"]));
  expect(drives[0].dump()).toEqual({
    a: "a",
    b: "b",
    "X/a": "x",
    ".right-click-trash/": "",
  });
});

test("an item whose trash label is damaged restores to the top", async () => {
  drives[1].seed({
    ".right-click-trash/1/c": "c",
    ".right-click-trash/1.json": "{",
  });
  await restoreItems(await listTrash(["/b"]));
  expect(state()[1]).toEqual({ a: "there", c: "c" });
});

test("a folder's icon goes to the trash with it, and comes back", async () => {
  await setFolderIcon("/a/X", "star");
  const changes = await trashItems(["/a/X"]);
  expect(marksOf("/a/X").iconId).toBeNull();
  await undoChanges(changes);
  expect(marksOf("/a/X").iconId).toBe("star");
});
