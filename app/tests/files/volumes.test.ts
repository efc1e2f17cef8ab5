import { toStream } from "@/files/content";
import { blobUtil, folderGrants } from "../support/drives/fakePhone";
import { failsWith } from "./support/failsWith";
import { addDrive, VOLUME_KINDS } from "./support/volumes";

describe.each(VOLUME_KINDS)("the Volume contract: %s", (kind) => {
  const open = (files = {}) => addDrive(kind, "a", files);

  test("lists names and kinds, hidden ones too", async () => {
    const { volume } = open({ "X/a.txt": "a", ".b": "b" });
    expect(await volume.list([])).toMatchObject([
      { name: "X", isDir: true },
      { name: ".b", isDir: false },
    ]);
    await failsWith(volume.list(["missing"]), "notFound");
  });

  test("tells a file's size and date, and null for nothing", async () => {
    const drive = open({ "X/a.txt": "four" });
    const { modifiedMs } = drive.peek(["X", "a.txt"]);
    expect(await drive.volume.stat(["X", "a.txt"])).toMatchObject({
      isDir: false,
      details: { size: 4, modifiedMs },
    });
    expect(await drive.volume.stat(["X"])).toMatchObject({ isDir: true });
    expect(await drive.volume.stat(["X", "b.txt"])).toBeNull();
    expect(await drive.volume.stat(["Y", "a.txt"])).toBeNull();
  });

  test("writes in chunks and reads a range", async () => {
    const { volume } = open();
    await volume.write(["a.bin"], async (write) => {
      await write(Uint8Array.of(1, 2, 3));
      await write(Uint8Array.of(4, 5));
    });
    expect([...(await volume.read(["a.bin"], 2, 2))]).toEqual([3, 4]);
    expect([...(await volume.read(["a.bin"], 4, 99))]).toEqual([5]);
  });

  test.each(["a[1].txt", "100% #1 & co.md", "a%20b", "año 📄", "Makefile"])(
    "keeps the name %s",
    async (name) => {
      const drive = open();
      await drive.volume.createFolder([name]);
      await drive.volume.write([name, name], toStream("text"));
      expect(drive.dump()).toEqual({ [`${name}/${name}`]: "text" });
    },
  );

  test("never overwrites, merges or nests", async () => {
    const files = { "a.txt": "a", "b.txt": "b", "X/c": "c", "Y/d": "d" };
    const drive = open(files);
    await failsWith(drive.volume.write(["a.txt"], toStream("new")), "exists");
    await failsWith(drive.volume.createFolder(["X"]), "exists");
    await failsWith(drive.volume.move(["a.txt"], ["b.txt"]), "exists");
    await failsWith(drive.volume.move(["X"], ["Y"]), "exists");
    expect(drive.dump()).toEqual(files);
  });

  test("moves in one step, or says no and changes nothing", async () => {
    const drive = open({ "a.txt": "a", "X/": "" });
    const hasMoved = await drive.volume.move(["a.txt"], ["X", "a.txt"]);
    expect(hasMoved).toBe(!kind.endsWith("without moves"));
    expect(drive.dump()).toEqual(
      hasMoved ? { "X/a.txt": "a" } : { "a.txt": "a", "X/": "" },
    );
  });

  test("removes a folder with all that it holds", async () => {
    const drive = open({ "X/.a": "a", "X/Y/b": "b", c: "c" });
    await drive.volume.remove(["X"]);
    expect(drive.dump()).toEqual({ c: "c" });
    expect(await drive.volume.stat(["X"])).toBeNull();
  });

  test("names the cause of a failure", async () => {
    const drive = open({ "a.txt": "a" });
    const { volume } = drive;
    await failsWith(volume.write(["a:b"], toStream("")), "forbiddenName");
    expect(drive.dump()).toEqual({ "a.txt": "a" });
    drive.capacity = 3;
    await failsWith(volume.write(["big"], toStream("too long")), "full");
    drive.isUnplugged = true;
    await failsWith(volume.read(["a.txt"], 0, 1), "noAccess");
    await failsWith(volume.assertPresent(), "noAccess");
  });

  test("passes on what the writer itself threw", async () => {
    const problem = new TypeError("the tool failed");
    const writing = open().volume.write(["a"], () => Promise.reject(problem));
    await expect(writing).rejects.toBe(problem);
  });
});

describe("a phone's own folder", () => {
  test("is listed without what has gone meanwhile", async () => {
    const { volume } = addDrive("file:// folder", "a", { kept: "" });
    jest.spyOn(blobUtil.fs, "ls").mockResolvedValueOnce(["gone", "kept"]);
    expect(await volume.list([])).toMatchObject([{ name: "kept" }]);
  });

  test("gives names on iOS as they were typed, not decomposed", async () => {
    const { volume } = addDrive("file:// folder", "a", { "cafe\u0301": "" });
    expect(await volume.list([])).toMatchObject([{ name: "caf\u00e9" }]);
  });
});

describe("a provider that misbehaves is caught", () => {
  test("when a document reads as empty", async () => {
    const { volume } = addDrive("content:// folder", "a", { a: "text" });
    jest.spyOn(folderGrants, "read").mockResolvedValueOnce(new Uint8Array());
    await failsWith(volume.read(["a"], 0, 99), "failed");
  });

  test("when it drops what was written before an append", async () => {
    const drive = addDrive("content:// folder", "a");
    const writing = drive.volume.write(["a"], async (write) => {
      await write(Uint8Array.of(1));
      drive.peek(["a"]).bytes = new Uint8Array();
      await write(Uint8Array.of(2));
    });
    await failsWith(writing, "failed");
  });
});
