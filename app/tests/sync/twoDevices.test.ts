import fc from "fast-check";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

let folder;
const filePath = () => join(folder, "settings.json");

/** A SyncStore on a folder of this machine. */
const store = {
  read: () => readFile(filePath(), "utf8").catch(() => null),
  write: (json) => writeFile(filePath(), json),
};

/** The app's stored data, loaded afresh on an async-storage of its own. */
const newDevice = () => {
  jest.resetModules();
  const load = (path) => jest.requireActual(path);
  load("@/i18n/i18n");
  const { syncThrough } = load("@/sync/syncThrough");
  return {
    ...load("@/storage/templates"),
    ...load("@/storage/scripts"),
    ...load("@/tools/scripts/approval"),
    sync: (through = store) => syncThrough(through),
  };
};

const template = (id, body) => ({
  id,
  body,
  name: id,
  extension: "md",
  createdAt: new Date(0).toISOString(),
});
const bodies = ({ templates }) =>
  Object.fromEntries(templates.all().map(({ id, body }) => [id, body]));

const syncAll = async (...devices) => {
  for (const device of [...devices, ...devices]) await device.sync();
};

let phone, tablet, now;

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), "sync-"));
  [phone, tablet] = [newDevice(), newDevice()];
  now = 1_000_000;
  jest.spyOn(Date, "now").mockImplementation(() => now++);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await rm(folder, { recursive: true });
});

test("the newer edit wins, whichever device syncs first", async () => {
  await phone.templates.save(template("a", "older"), template("b", "phone"));
  await tablet.templates.save(template("a", "newer"));
  await syncAll(tablet, phone);
  expect(bodies(phone)).toEqual({ a: "newer", b: "phone" });
  expect(bodies(tablet)).toEqual(bodies(phone));
});

test("a deletion syncs, and an example that is deleted stays so on a new device", async () => {
  await phone.scripts.remove("example-sort");
  await syncAll(phone, tablet);
  expect(tablet.scripts.all().map(({ id }) => id)).toEqual(["example-count"]);
});

test("a script that arrives or changes by sync needs approval", async () => {
  const script = {
    id: "s",
    name: "Hi",
    language: "shell",
    body: "echo 1",
    confirmBeforeRun: false,
  };
  const isApprovedOn = (device) => device.isApproved(device.scripts.find("s"));
  await phone.saveScript(script);
  await syncAll(phone, tablet);
  expect([phone, tablet].map(isApprovedOn)).toEqual([true, false]);

  await tablet.saveScript({ ...script, body: "echo 2" });
  await syncAll(tablet, phone);
  expect([phone, tablet].map(isApprovedOn)).toEqual([false, true]);
});

test("the file holds the five collections and nothing else", async () => {
  await phone.sync();
  const { collections, ...rest } = JSON.parse(await store.read());
  expect(rest).toEqual({ version: 1 });
  expect(Object.keys(collections).sort()).toEqual([
    "favourites",
    "menuItems",
    "scripts",
    "sizeTemplates",
    "templates",
  ]);
});

test.each([
  ["cut short", (json) => json.slice(0, -20), "is damaged"],
  ["empty", () => "", "is damaged"],
  [
    "with a bad record",
    (json) => json.replace('"shell"', '"perl"'),
    "is damaged",
  ],
  [
    "from a newer release",
    (json) => json.replace('"version": 1', '"version": 2'),
    "newer version",
  ],
])("a file that is %s changes neither side", async (_, spoil, message) => {
  await tablet.templates.save(template("theirs", "x"));
  await tablet.sync();
  const spoiled = spoil(await store.read());
  await store.write(spoiled);
  await phone.templates.save(template("ours", "y"));

  await expect(phone.sync()).rejects.toThrow(message);

  expect(await store.read()).toBe(spoiled);
  expect(bodies(phone)).toEqual({ ours: "y" });
});

test("a failed write leaves the device as it was", async () => {
  await tablet.templates.save(template("theirs", "x"));
  await tablet.sync();
  await phone.templates.save(template("ours", "y"));
  const readOnly = {
    ...store,
    write: () => Promise.reject(new Error("read-only")),
  };

  await expect(phone.sync(readOnly)).rejects.toThrow("read-only");

  expect(bodies(phone)).toEqual({ ours: "y" });
});

test("a side that gains nothing is not written to", async () => {
  await phone.templates.save(template("a", "x"));
  await phone.sync();
  const write = jest.fn();
  await tablet.sync({ ...store, write });
  expect(bodies(tablet)).toEqual({ a: "x" });
  tablet.templates.subscribe(write);
  await tablet.sync({ ...store, write });
  expect(write).not.toHaveBeenCalled();
});

test("after any edits, deletions and syncs, both hold each record's last change", async () => {
  const step = fc.record({
    isPhone: fc.boolean(),
    kind: fc.constantFrom("save", "remove", "sync"),
    key: fc.constantFrom("a", "b", "c"),
  });
  const expected = {};
  const property = fc.asyncProperty(fc.array(step), async (steps) => {
    for (const { isPhone, kind, key } of steps) {
      const { templates, sync } = isPhone ? phone : tablet;
      if (kind === "sync") await sync();
      if (kind === "save")
        await templates.save(template(key, (expected[key] = `${now}`)));
      if (kind === "remove")
        await templates.remove(key).then(() => (expected[key] = undefined));
    }
    await syncAll(phone, tablet);
    expect(bodies(phone)).toEqual(expected);
    expect(bodies(tablet)).toEqual(expected);
  });
  await fc.assert(property, { seed: 7, numRuns: 50 });
});
