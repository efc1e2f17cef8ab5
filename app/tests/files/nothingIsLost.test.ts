import { marksOf, setLocked } from "@/files/marks";
import { replaceFile, saveFile } from "@/files/output";
import { renameAll, setHidden } from "@/files/rename";
import { copyItems, moveItems } from "@/files/transfer";
import {
  deleteForever,
  listTrash,
  restoreItems,
  trashItems,
} from "@/files/trash";
import { withoutTrash } from "../support/files";
import { failsWith } from "./support/failsWith";
import { addDrive, VOLUME_KINDS } from "./support/volumes";

const always = (resolution) => ({ onConflict: async () => resolution });
const COMPOSED = "caf\u00e9.txt";
const DECOMPOSED = "cafe\u0301.txt";

describe.each(VOLUME_KINDS)("nothing is lost: %s", (kind) => {
  const open = (files = {}, name = "a", traits = {}) => {
    const drive = addDrive(kind, name, files, traits);
    return Object.assign(drive, { files: () => withoutTrash(drive.dump()) });
  };

  describe.each([true, false])(
    "names (the drive ignores case: %s)",
    (isExfat) => {
      test("a rename that only changes case", async () => {
        const drive = open({ "a.txt": "a", "x/b": "b" }, "a", { isExfat });
        await renameAll([
          { path: "/a/a.txt", name: "A.TXT" },
          { path: "/a/x", name: "X" },
        ]);
        expect(drive.files()).toEqual({ "A.TXT": "a", "X/b": "b" });
      });

      test("a rename onto a name equal but for case or Unicode form", async () => {
        const files = { "a.txt": "a", "B.txt": "b", [COMPOSED]: "c" };
        const drive = open(files, "a", { isExfat });
        for (const name of ["b.TXT", DECOMPOSED]) {
          await failsWith(renameAll([{ path: "/a/a.txt", name }]), "exists");
        }
        expect(drive.files()).toEqual(files);
      });

      test("a paste onto such a name is a conflict", async () => {
        const drive = open(
          { [`X/${DECOMPOSED}`]: "new", "CAFÉ.TXT": "old" },
          "a",
          { isExfat },
        );
        const onConflict = jest.fn(async () => "keepBoth" as const);
        await moveItems([`/a/X/${DECOMPOSED}`], "/a", { onConflict });
        expect(onConflict).toHaveBeenCalledTimes(1);
        expect(drive.files()).toEqual({
          "X/": "",
          "CAFÉ.TXT": "old",
          "cafe\u0301-2.txt": "new",
        });
      });
    },
  );

  test("a folder with twin names moved to a drive that can't hold both", async () => {
    const files = { "X/a": "lower", "X/A": "upper" };
    const source = open(files, "a", { isExfat: false });
    const target = open({}, "b");
    await expect(moveItems(["/a/X"], "/b")).rejects.toThrow();
    expect([source.files(), target.dump()]).toEqual([files, {}]);
  });

  test("a name that the destination forbids, or that its provider would change", async () => {
    const files = { "X/fine": "1", "X/a:b": "2" };
    const source = open(files, "a", { isExfat: false });
    const target = open({ c: "3" }, "b");
    await failsWith(moveItems(["/a/X"], "/b"), "forbiddenName");
    await failsWith(
      renameAll([{ path: "/b/c", name: "why?" }]),
      "forbiddenName",
    );
    await failsWith(saveFile("/b", "<out>", "4"), "forbiddenName");
    expect([source.files(), target.dump()]).toEqual([files, { c: "3" }]);
  });

  test("cut and paste into the same folder", async () => {
    const drive = open({ "X/a": "a" });
    expect(await moveItems(["/a/X/a"], "/a/X", always("replace"))).toEqual([]);
    expect(drive.dump()).toEqual({ "X/a": "a" });
  });

  test("Replace onto itself", async () => {
    const drive = open({ "a.txt": "a" });
    await copyItems(["/a/a.txt"], "/a", always("replace"));
    expect(drive.dump()).toEqual({ "a.txt": "a", "a-2.txt": "a" });
  });

  test("Replace onto the folder that holds the item", async () => {
    const drive = open({ "X/X/a": "a", "X/b": "b" });
    await moveItems(["/a/X/X"], "/a", always("replace"));
    expect(drive.dump()).toEqual({ "X-2/a": "a", "X/b": "b" });
  });

  test("a folder into its own descendant, also within a multi-selection", async () => {
    const files = { b: "b", "X/Y/a": "a" };
    const drive = open(files);
    for (const transfer of [moveItems, copyItems]) {
      await failsWith(transfer(["/a/X"], "/a/X"), "intoItself");
      await failsWith(transfer(["/a/b", "/a/X"], "/a/X/Y"), "intoItself");
    }
    expect(drive.dump()).toEqual(files);
  });

  test("a folder selected along with its own child", async () => {
    const drive = open({ "X/a": "a", "Y/": "" });
    await moveItems(["/a/X/a", "/a/X"], "/a/Y");
    expect(drive.dump()).toEqual({ "Y/X/a": "a" });
  });

  test("two selected items of one name", async () => {
    const drive = open({ "X/a": "1", "Y/a": "2", "Z/a": "old" });
    await moveItems(["/a/X/a", "/a/Y/a"], "/a/Z", always("replace"));
    expect(drive.files()).toMatchObject({ "Z/a": "1", "Z/a-2": "2" });
  });

  describe.each(["a", "b"])("from source a to source %s", (to) => {
    const openBoth = (here, there) => {
      const source = open(here);
      const target = to === "a" ? source : open({}, to);
      target.seed(there);
      return {
        source,
        target,
        all: () => ({ ...source.files(), ...target.files() }),
      };
    };

    test("Skip leaves the source", async () => {
      const { all } = openBoth({ "X/a": "new", "X/b": "b" }, { "Y/a": "old" });
      await moveItems(["/a/X/a", "/a/X/b"], `/${to}/Y`, always("skip"));
      expect(all()).toEqual({ "X/a": "new", "Y/a": "old", "Y/b": "b" });
    });

    test("a folder takes its hidden and empty children along", async () => {
      const { all } = openBoth(
        { "X/.git/HEAD": "h", "X/.env": "e", "X/E/": "" },
        { "Y/": "" },
      );
      await moveItems(["/a/X"], `/${to}/Y`);
      expect(all()).toEqual({
        "Y/X/.git/HEAD": "h",
        "Y/X/.env": "e",
        "Y/X/E/": "",
      });
    });

    test("a child that the platform won't list is not deleted with its folder", async () => {
      const { all } = openBoth(
        { "X/a": "a", "X/b.lnk": "unlisted" },
        { "Y/": "" },
      );
      await moveItems(["/a/X"], `/${to}/Y`);
      expect(Object.values(all()).sort()).toEqual(["a", "unlisted"]);
    });

    test("Replace keeps the old file when the new one does not fit", async () => {
      const files = [{ "X/a": "new".repeat(200) }, { "Y/a": "old" }] as const;
      const { all, target } = openBoth(...files);
      target.capacity = target.root.size + 500;
      await failsWith(
        copyItems(["/a/X/a"], `/${to}/Y`, always("replace")),
        "full",
      );
      expect(all()).toEqual({ ...files[0], ...files[1] });
    });

    test("Replace sends the old file to the trash", async () => {
      const { all } = openBoth({ "X/a": "new" }, { "Y/a": "old" });
      await moveItems(["/a/X/a"], `/${to}/Y`, always("replace"));
      await restoreItems(await listTrash([`/${to}`]));
      expect(all()).toEqual({ "X/": "", "Y/a": "new", "Y/a-2": "old" });
    });
  });

  test("a drive that fills in mid-move", async () => {
    const files = { a: "a".repeat(50), "X/b": "b".repeat(50) };
    const [source, target] = [open(files), open({}, "b")];
    target.capacity = 70;
    await failsWith(moveItems(["/a/a", "/a/X"], "/b"), "full");
    expect([source.dump(), target.dump()]).toEqual([files, {}]);
  });

  test("a file that changes or appears while its folder is being moved", async () => {
    const [source, target] = [
      open({ "X/a": "one", "X/b": "b" }),
      open({}, "b"),
    ];
    const onProgress = (fraction: number) => {
      if (fraction < 1) return;
      source.seed({ "X/late": "late" });
      Object.assign(source.peek(["X", "a"]), {
        bytes: Buffer.from("two"),
        modifiedMs: Date.now(),
      });
    };
    await moveItems(["/a/X"], "/b", { onProgress });
    expect(source.dump()).toEqual({ "X/a": "two", "X/late": "late" });
    expect(target.dump()).toEqual({ "X/a": "one", "X/b": "b" });
  });

  test("a move from a read-only drive keeps the copy and says so", async () => {
    const [source, target] = [open({ a: "a" }), open({}, "b")];
    source.isReadOnly = true;
    await failsWith(moveItems(["/a/a"], "/b"), "originalsKept");
    expect([source.dump(), target.dump()]).toEqual([{ a: "a" }, { a: "a" }]);
  });

  test("two same-named items in the trash", async () => {
    const drive = open({ "X/a": "first", "Y/a": "other" });
    await trashItems(["/a/X/a", "/a/Y/a"]);
    await saveFile("/a/X", "a", "second");
    await trashItems(["/a/X/a"]);
    await restoreItems(await listTrash(["/a"]));
    const files = drive.files();
    expect([files["X/a"], files["X/a-2"]].sort()).toEqual(["first", "second"]);
    expect(files["Y/a"]).toBe("other");
    expect(await listTrash(["/a"])).toEqual([]);
  });

  test("a locked file, by itself or by way of its parent folder", async () => {
    const files = { "X/Y/a": "locked", "Z/X/b": "b", "Z/a": "a" };
    const drive = open(files);
    await setLocked(["/a/X/Y/a"], true);
    const attempts = [
      ...["/a/X/Y/a", "/a/X"].flatMap((path) => [
        () => moveItems([path], "/a/Z"),
        () => trashItems([path]),
        () => deleteForever([path]),
      ]),
      () => renameAll([{ path: "/a/X/Y/a", name: "b" }]),
      () => setHidden(["/a/X/Y/a"], true),
      () => replaceFile("/a/X/Y/A", "new"),
      () => copyItems(["/a/Z/a"], "/a/X/Y", always("replace")),
      () => moveItems(["/a/Z/X"], "/a", always("replace")),
    ];
    for (const attempt of attempts) await failsWith(attempt(), "locked");
    expect(drive.dump()).toEqual(files);
  });

  test("a locked folder guards what it holds", async () => {
    open({ "X/a": "a" });
    await setLocked(["/a/X"], true);
    await failsWith(trashItems(["/a/X/a"]), "locked");
    await failsWith(saveFile("/a/X", "b", "b"), "locked");
  });

  test("a lock follows a renamed parent, and goes with a forced delete", async () => {
    const drive = open({ "X/a": "a", "Y/a": "b" });
    await setLocked(["/a/X/a"], true);
    await renameAll([
      { path: "/a/X", name: "Y" },
      { path: "/a/Y", name: "X" },
    ]);
    expect(["/a/X/a", "/a/Y/a"].map((path) => marksOf(path).locked)).toEqual([
      false,
      true,
    ]);
    await deleteForever(["/a/Y"], { overrideLocks: true });
    expect(drive.dump()).toEqual({ "X/a": "b" });
    expect(marksOf("/a/Y/a").locked).toBe(false);
  });
});
