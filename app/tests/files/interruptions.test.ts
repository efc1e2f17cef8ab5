import { marksOf, setFolderIcon, setLocked } from "@/files/marks";
import { journal } from "@/files/moves/journal";
import { replaceFile, saveFolder } from "@/files/output";
import { readText } from "@/files/read";
import { renameAll } from "@/files/rename";
import { copyItems, moveItems } from "@/files/transfer";
import { listTrash, trashItems } from "@/files/trash";
import { withoutTrash } from "../support/files";
import { FAULTS, restart, runWithFault } from "./support/faults";
import { addDrive, VOLUME_KINDS } from "./support/volumes";

const HERE = { "X/a": "aaa", "X/S/.b": "bbb", c: "ccc", "Y/c": "old here" };
const THERE = { c: "old there" };
const replace = { onConflict: async () => "replace" as const };

/** Each has the only state, besides the one before, that it may end in. */
const operations = {
  "a move within a source, with Replace": {
    run: (task) => moveItems(["/a/X", "/a/c"], "/a/Y", { ...task, ...replace }),
    after: [{ "Y/X/a": "aaa", "Y/X/S/.b": "bbb", "Y/c": "ccc" }, THERE],
  },
  "a move to another source, with Replace": {
    run: (task) => moveItems(["/a/X", "/a/c"], "/b", { ...task, ...replace }),
    after: [{ "Y/c": "old here" }, { "X/a": "aaa", "X/S/.b": "bbb", c: "ccc" }],
  },
  "a swap of names": {
    run: (task) =>
      renameAll(
        [
          { path: "/a/X", name: "c" },
          { path: "/a/c", name: "X" },
        ],
        task,
      ),
    after: [
      { "c/a": "aaa", "c/S/.b": "bbb", X: "ccc", "Y/c": "old here" },
      THERE,
    ],
  },
  "a delete": {
    run: (task) => trashItems(["/a/X", "/a/Y/c"], task),
    after: [{ c: "ccc", "Y/": "" }, THERE],
  },
  "a tool's output": {
    run: (task) =>
      saveFolder(
        "/b",
        "c",
        async (out) => {
          await out.addFile("one", "111");
          await out.addFile("in/two", "222");
        },
        task,
      ),
    after: [HERE, { ...THERE, "c-2/one": "111", "c-2/in/two": "222" }],
  },
  "an overwrite": {
    run: (task) => replaceFile("/b/c", "new", { ...task, keepOld: false }),
    after: [HERE, { c: "new" }],
  },
};

describe.each(VOLUME_KINDS)("a fault at every write: %s", (kind) => {
  describe.each(Object.entries(operations))("%s", (_, { run, after }) => {
    test.each(FAULTS)("ends finished or undone after a %s", async (fault) => {
      for (let nthWrite = 0; ; nthWrite++) {
        const drives = [addDrive(kind, "a", HERE), addDrive(kind, "b", THERE)];
        const { wasHit, error } = await runWithFault(fault, nthWrite, run);
        await restart({ a: kind, b: kind });

        const state = drives.map((drive) => withoutTrash(drive.dump()));
        if (fault === "glitch" && error?.code === "originalsKept") {
          expect(state[1]).toEqual(after[1]);
        } else {
          expect(error ? [after, [HERE, THERE]] : [after]).toContainEqual(
            state,
          );
        }
        expect(await journal.ids()).toEqual([]);
        if (!wasHit) return expect(error).toBeUndefined();
      }
    });
  });

  test("a lock follows a rename that the next start finishes", async () => {
    for (let nthWrite = 0, wasHit = true; wasHit; nthWrite++) {
      const drive = addDrive(kind, "a", { "X/a": "a" });
      await setLocked(["/a/Y/a"], false);
      await setLocked(["/a/X/a"], true);
      ({ wasHit } = await runWithFault("kill", nthWrite, () =>
        renameAll([{ path: "/a/X", name: "Y" }]),
      ));
      await restart({ a: kind });
      expect(marksOf(`/a/${Object.keys(drive.dump())[0]}`).locked).toBe(true);
    }
  });

  test("an icon stays on its folder through a swap of names", async () => {
    for (let nthWrite = 0, wasHit = true; wasHit; nthWrite++) {
      const drive = addDrive(kind, "a", { "P/starred": "", "Q/plain": "" });
      await setFolderIcon("/a/P", "star");
      await setFolderIcon("/a/Q", null);
      ({ wasHit } = await runWithFault("kill", nthWrite, () =>
        renameAll([
          { path: "/a/P", name: "Q" },
          { path: "/a/Q", name: "P" },
        ]),
      ));
      await restart({ a: kind });
      const starred = "P/starred" in drive.dump() ? "/a/P" : "/a/Q";
      expect(marksOf(starred).iconId).toBe("star");
    }
  });

  test("a copy edited before the next start undoes it is in the trash", async () => {
    let drive;
    for (let nthWrite = 0; drive?.dump()["Y/one"] !== "1"; nthWrite++) {
      await restart(drive ? { a: kind } : {});
      drive = addDrive(kind, "a", { one: "1", two: "2", three: "3", "Y/": "" });
      await runWithFault("kill", nthWrite, () =>
        copyItems(["/a/one", "/a/two", "/a/three"], "/a/Y"),
      );
    }
    drive.append(drive.get(["Y", "one"]), new TextEncoder().encode(" edited"));
    drive.seed({ "Y/three": "in the way" });
    await restart({ a: kind });

    expect(withoutTrash(drive.dump())).toEqual({
      one: "1",
      two: "2",
      three: "3",
      "Y/three": "in the way",
    });
    const trashed = await listTrash(["/a"]);
    const edited = trashed.find((item) => item.originalPath === "/a/Y/one");
    expect(await readText(edited.path)).toBe("1 edited");
    expect(await journal.ids()).toEqual([]);
  });
});
