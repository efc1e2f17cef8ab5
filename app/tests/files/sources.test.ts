import { marksOf, setLocked } from "@/files/marks";
import { readText, statEntry } from "@/files/read";
import {
  addFolder,
  displayPath,
  grantAccess,
  listSources,
  openSources,
  removeSource,
  systemPathOf,
} from "@/files/sources";
import { moveItems } from "@/files/transfer";
import { documentSystemPath } from "@/files/volumes/documentTree";
import { settings } from "@/storage/settings";
import { loadStoredValues } from "@/storage/storedValue";
import { FakeDrive } from "../support/drives/FakeDrive";
import { phone } from "../support/drives/fakePhone";
import { failsWith } from "./support/failsWith";

const externalAccess = () => listSources().at(-1).access;

const restart = async () => {
  await loadStoredValues();
  await openSources();
};

let usb: FakeDrive;

beforeEach(async () => {
  usb = new FakeDrive(true);
  usb.seed({ "My Scans/2026/a.txt": "a" });
  phone.drives.set("usb", usb);
  await restart();
});

describe.each([
  ["iOS", "file:///usb/"],
  ["Android", "content://usb/tree/root/"],
])("external storage on %s", (_, uri) => {
  test("opens once granted, and again after a restart", async () => {
    expect(await grantAccess("external")).toBe(false);
    expect(externalAccess()).toBe("missing");
    await failsWith(readText("/external/My Scans/2026/a.txt"), "noAccess");

    phone.nextPick = uri;
    expect(await grantAccess("external")).toBe(true);
    await restart();
    expect(await readText("/external/My Scans/2026/a.txt")).toBe("a");
    expect(settings.get().externalGranted).toBe(true);
    expect(phone.released).toEqual([]);
  });

  test("lapses while its drive is away, and needs no picker when it is back", async () => {
    phone.nextPick = uri;
    await grantAccess("external");
    phone.nextPick = null;
    usb.isUnplugged = true;
    await restart();
    expect(externalAccess()).toBe("lapsed");
    usb.isUnplugged = false;
    expect(await grantAccess("external")).toBe(true);
    expect(externalAccess()).toBe("granted");
  });

  test("can be forgotten, which leaves its files", async () => {
    phone.nextPick = uri;
    await grantAccess("external");
    await removeSource("external");
    expect(externalAccess()).toBe("missing");
    expect(phone.released).toEqual(uri.startsWith("content") ? [uri] : []);
    expect(usb.dump()).toEqual({ "My Scans/2026/a.txt": "a" });
  });
});

test("a drive keeps its locks while it is off, and another drive gets none of them", async () => {
  usb.seed({ "Other/2026/a.txt": "another" });
  const isLockedAfterPicking = async (folder) => {
    await removeSource("external");
    phone.nextPick = `file:///usb/${folder}/`;
    await grantAccess("external");
    return marksOf("/external/2026/a.txt").locked;
  };
  await isLockedAfterPicking("My%20Scans");
  await setLocked(["/external/2026/a.txt"], true);
  expect(await isLockedAfterPicking("My%20Scans")).toBe(true);
  expect(await isLockedAfterPicking("Other")).toBe(false);
  expect(await isLockedAfterPicking("My%20Scans")).toBe(true);
});

test("a file keeps its date when it moves to another source", async () => {
  phone.nextPick = "file:///usb/";
  await grantAccess("external");
  usb.get(["My Scans", "2026", "a.txt"]).modifiedMs = Date.UTC(2020, 0, 2);
  await moveItems(["/external/My Scans"], "/workspace");
  const { modifiedAt } = await statEntry("/workspace/My Scans/2026/a.txt");
  expect(modifiedAt).toBe("2020-01-02T00:00:00.000Z");
});

test("two sources of one name are told apart", async () => {
  usb.seed({ "Other/2026/": "" });
  for (const folder of ["My%20Scans", "Other"]) {
    phone.nextPick = `file:///usb/${folder}/2026/`;
    await addFolder();
  }
  expect(listSources().map(({ name }) => name)).toEqual([
    "",
    "2026",
    "2026-2",
    "",
  ]);
});

test("sources never overlap", async () => {
  phone.nextPick = "file:///usb/My%20Scans/";
  const root = await addFolder();
  expect(displayPath(`${root}/2026`)).toBe("My Scans/2026");
  expect(systemPathOf(`${root}/2026`)).toBe("/usb/My Scans/2026");

  expect(await addFolder()).toBe(root);
  phone.nextPick = "file:///usb/My%20Scans/2026/";
  expect(await addFolder()).toBe(`${root}/2026`);
  await failsWith(grantAccess("external"), "inSource");
  phone.nextPick = "file:///usb/";
  await failsWith(addFolder(), "holdsSource");
  expect(listSources().map(({ kind }) => kind)).toEqual([
    "workspace",
    "imported",
    "external",
  ]);
});

test.each([
  [
    "primary%3ADocuments%2FMy%20Scans/",
    "/storage/emulated/0/Documents/My Scans",
  ],
  ["1A2B-3C4D%3A/", "/storage/1A2B-3C4D"],
])("Android's folder %s has the path %s", (id, path) => {
  expect(
    documentSystemPath(
      `content://com.android.externalstorage.documents/tree/${id}`,
    ),
  ).toBe(path);
});
