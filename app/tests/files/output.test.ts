import { onFileChanges } from "@/files/changes";
import { importFiles } from "@/files/importFiles";
import { replaceFile, saveFile, saveFiles, saveFolder } from "@/files/output";
import { WORKSPACE } from "@/files/paths";
import { CHUNK_BYTES, listFolder, readChunks, readText } from "@/files/read";
import { listTrash } from "@/files/trash";
import { FakeDrive } from "../support/drives/FakeDrive";
import { phone } from "../support/drives/fakePhone";
import { readFiles, seedFiles } from "../support/files";
import { failsWith } from "./support/failsWith";

beforeEach(() => seedFiles({ "a.txt": "old" }));

test("outputs saved at the same time each get a free name", async () => {
  const paths = await Promise.all(
    ["1", "2"].map((text) => saveFile(WORKSPACE, "a.txt", text)),
  );
  expect(await Promise.all(paths.map(readText))).toEqual(["1", "2"]);
  expect(Object.keys(await readFiles()).sort()).toEqual([
    "a-2.txt",
    "a-3.txt",
    "a.txt",
  ]);
});

test("an output can't be seen until it is whole, and is then announced", async () => {
  const heard = jest.fn();
  const stopHearing = onFileChanges(heard);
  await saveFile(WORKSPACE, "b.txt", async (write) => {
    await write(Buffer.from("half"));
    expect(await listFolder(WORKSPACE)).toMatchObject([{ name: "a.txt" }]);
  });
  stopHearing();
  expect(heard.mock.calls).toEqual([
    [[{ kind: "created", path: "/workspace/b.txt" }], expect.any(String)],
  ]);
});

test("if one of several outputs fails, none is saved", async () => {
  const saving = saveFiles(WORKSPACE, [
    { name: "b", content: () => "b" },
    { name: "c", content: () => () => Promise.reject(new Error("no")) },
  ]);
  await expect(saving).rejects.toThrow("no");
  expect(await readFiles()).toEqual({ "a.txt": "old" });
});

test.each(["../b", "X/../../b", "/b", "X\\..\\b"])(
  "a folder output refuses the path %s",
  async (path) => {
    const saving = saveFolder(WORKSPACE, "Out", (out) =>
      out.addFile(path, "b"),
    );
    await expect(saving).rejects.toMatchObject({ name: "FileError" });
    expect(await readFiles()).toEqual({ "a.txt": "old" });
  },
);

test("nothing can take the name of the app's own folders", async () => {
  await failsWith(saveFolder(WORKSPACE, ".right-click-trash"), "forbiddenName");
  await failsWith(saveFolder(WORKSPACE, ".RIGHT-click-trash"), "forbiddenName");
});

test("an overwritten file goes to the trash, unless the caller says not", async () => {
  await replaceFile("/workspace/a.txt", "newer");
  await replaceFile("/workspace/a.txt", "newest", { keepOld: false });
  expect(await readFiles()).toEqual({ "a.txt": "newest" });
  const trashed = await listTrash([WORKSPACE]);
  expect(await Promise.all(trashed.map(({ path }) => readText(path)))).toEqual([
    "old",
  ]);
});

test.each(["file:///other/big", "content://other/tree/root/document/"])(
  "imports %s a chunk at a time, and leaves no file in the cache",
  async (uri) => {
    const other = new FakeDrive();
    other.seed({ big: new Uint8Array(CHUNK_BYTES + 5).fill(7) });
    phone.drives.set("other", other);
    const data = uri.endsWith("/") ? uri + other.peek(["big"]).id : uri;

    const [path] = await importFiles([{ name: "a.txt", data }], WORKSPACE);
    const lengths = [];
    await readChunks(path, (chunk) => lengths.push(chunk.length));
    expect([path, lengths]).toEqual(["/workspace/a-2.txt", [CHUNK_BYTES, 5]]);
    // The copy's empty folder goes at the next start.
    const cached = Object.keys(phone.drives.get("app").dump(["cache"]));
    expect(cached.filter((name) => !name.endsWith("/"))).toEqual([]);
    expect(other.peek(["big"])).toBeTruthy();
  },
);

test("a picker's copy stays for a retry, and goes once it is imported", async () => {
  const device = phone.drives.get("app");
  device.seed({ "cache/picked": "secret" });
  const files = [{ name: "b.txt", data: "file:///app/cache/picked" }];

  await failsWith(importFiles(files, "/workspace/Gone"), "notFound");
  expect(device.dump(["cache"])).toEqual({ picked: "secret" });

  await importFiles(files, WORKSPACE);
  expect(await readFiles()).toEqual({ "a.txt": "old", "b.txt": "secret" });
  expect(device.dump(["cache"])).toEqual({});
});
