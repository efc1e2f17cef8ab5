import { disk } from "@/files/disk";
import { grantAccess, openSources } from "@/files/sources";
import { readBytes, readText } from "@/files/read";
import { thumbnailBySystem } from "@/viewing/thumbnailBySystem";
import { FakeDrive } from "../support/drives/FakeDrive";
import { folderGrants, phone } from "../support/drives/fakePhone";
import { seedFiles } from "../support/files";
import { failsWith } from "./support/failsWith";
import { addDrive } from "./support/volumes";

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test("Android lists a slow folder once for many reads of a file", async () => {
  jest.useFakeTimers();
  addDrive("content:// folder", "slow", { "a.txt": "abcdefgh" });
  const { listChildren } = folderGrants;
  const listing = jest
    .spyOn(folderGrants, "listChildren")
    .mockImplementation(async (uri) => {
      await new Promise((resolve) => setTimeout(resolve, 3000));
      return listChildren(uri);
    });
  const readFour = async () => {
    const reads = [0, 1, 2, 3].map((at) => readBytes("/slow/a.txt", at, 1));
    await jest.advanceTimersByTimeAsync(6000);
    return Buffer.concat(await Promise.all(reads)).toString();
  };
  expect([await readFour(), await readFour()]).toEqual(["abcd", "abcd"]);
  expect(listing).toHaveBeenCalledTimes(1);
});

test("Android does not find a file by the name that another app took from it", async () => {
  const drive = addDrive("content:// folder", "card", { "a.txt": "a" });
  await readText("/card/a.txt");
  drive.put(drive.peek(["a.txt"]), drive.root, "b.txt");
  await failsWith(readText("/card/a.txt"), "notFound");
});

test("iOS keeps a folder through one move after another, by renewing its bookmark", async () => {
  const drive = new FakeDrive();
  drive.seed({ "First/a.txt": "a" });
  phone.drives.set("usb", drive);
  await openSources();
  phone.nextPick = "file:///usb/First/";
  await grantAccess("external");

  for (const [from, to] of [
    ["First", "Second"],
    ["Second", "Third"],
  ]) {
    drive.put(drive.peek([from]), drive.root, to);
    phone.moves.set(`file:///usb/${from}/`, `file:///usb/${to}/`);
    await openSources();
    expect(await readText("/external/a.txt")).toBe("a");
  }
});

test("iOS downloads a cloud file before it hands the file on", async () => {
  addDrive("file:// folder", "cloud", { "a.pdf": "a" });
  phone.inCloud.add("file:///cloud/a.pdf");
  await disk.expose("/cloud/a.pdf");
  expect(phone.inCloud.size).toBe(0);
});

test("the system makes the thumbnails that it can, and leaves no copy", async () => {
  await seedFiles({ "a.png": "a", "b.tiff": "b" });
  expect(await thumbnailBySystem("/workspace/a.png", 256)).toMatch(
    /^data:image/,
  );
  expect(phone.drives.get("app").dump(["cache"])).toEqual({
    "ImageManipulator/": "",
  });
  expect(await thumbnailBySystem("/workspace/b.tiff", 256)).toBeNull();
});
