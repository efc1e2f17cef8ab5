import { waitFor } from "@testing-library/react-native";
import { importShared } from "@/features/Browser/services/importShared";
import { platformFiles } from "@/files/volumes/platformFiles";
import { cancelJob, retryJob, useJobs } from "@/jobs/jobs";
import { phone } from "../../support/drives/fakePhone";
import { readFiles, seedFiles } from "../../support/files";

const COPIES = ["cache", "expo-sharing"];

let mockShared = [];
/** As on Android, each call makes a copy in the cache. */
const mockResolve = jest.fn(async () => {
  const folder = mockResolve.mock.calls.length;
  phone.drives.get("app").seed({ [`${folder}/a.csv`]: "1,2" }, COPIES);
  return mockShared.map((payload) => ({
    ...payload,
    contentUri: `file:///app/cache/expo-sharing/${folder}/a.csv`,
    originalName: "a.csv",
  }));
});

jest.mock("@/navigation/navigate");
jest.mock("expo-sharing", () => ({
  getSharedPayloads: () => mockShared,
  getResolvedSharedPayloadsAsync: () => mockResolve(),
  // As in the library, this also deletes the shared files.
  clearSharedPayloads: () => {
    mockShared = [];
    const { Directory } = jest.requireMock("expo-file-system");
    const copies = new Directory("file:///app/cache/expo-sharing");
    if (copies.exists) copies.delete();
  },
}));

const cachedContents = () =>
  Object.values(phone.drives.get("app").dump(COPIES)).join("");

const lastJob = () => useJobs.getState().jobs.at(-1);
const until = (status) =>
  waitFor(() => expect(lastJob().status).toBe(status), { timeout: 30_000 });

beforeEach(async () => {
  mockResolve.mockClear();
  await seedFiles({});
});

test("a shared file is imported once, before its share is cleared", async () => {
  mockShared = [{ value: "content://other/7", shareType: "text" }];
  importShared();
  importShared();
  await until("done");
  expect(await readFiles()).toEqual({ "a.csv": "1,2" });
  expect([mockShared, cachedContents()]).toEqual([[], ""]);
});

test("a share that fails leaves no copy, and can be retried", async () => {
  mockShared = [{ value: "content://other/8" }];
  phone.drives.get("app").capacity = 4;
  importShared();
  await until("failed");
  expect(cachedContents()).toBe("");
  phone.drives.get("app").capacity = Infinity;
  retryJob(lastJob().id);
  await until("done");
  expect(await readFiles()).toEqual({ "a.csv": "1,2" });
});

test("a share that is cancelled leaves nothing, and is not offered again", async () => {
  mockShared = [{ value: "content://other/9" }];
  importShared();
  cancelJob(lastJob().id);
  await until("cancelled");
  expect([mockShared, cachedContents()]).toEqual([[], ""]);
});

test("copies that an earlier run left go, and the rest of the cache stays", async () => {
  const drive = phone.drives.get("app");
  drive.seed({ "expo-sharing/1/a": "a", "ImagePicker/b": "b", c: "c" }, [
    "cache",
  ]);
  await platformFiles.discardLeftovers();
  expect(drive.dump(["cache"])).toEqual({ c: "c" });
});

test("a shared link is refused, and never fetched", () => {
  mockShared = [{ value: "https://example.com", shareType: "url" }];
  expect(importShared).toThrow("Only files can be imported");
  expect(mockResolve).not.toHaveBeenCalled();
});
