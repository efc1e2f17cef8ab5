import { waitFor } from "@testing-library/react-native";
import { importShared } from "@/features/Browser/services/importShared";
import { phone } from "../../support/drives/fakePhone";
import { readFiles, seedFiles } from "../../support/files";

let mockShared = [];
const mockResolve = jest.fn(async () =>
  mockShared.map((payload) => ({
    ...payload,
    contentUri: "file:///app/cache/shared/a.csv",
    originalName: "a.csv",
  })),
);

jest.mock("@/app/navigation");
jest.mock("expo-sharing", () => ({
  getSharedPayloads: () => mockShared,
  getResolvedSharedPayloadsAsync: () => mockResolve(),
  // As in the library, this also deletes the shared files.
  clearSharedPayloads: () => {
    mockShared = [];
    const { Directory } = jest.requireMock("expo-file-system");
    new Directory("file:///app/cache/shared").delete();
  },
}));

beforeEach(async () => {
  mockResolve.mockClear();
  await seedFiles({});
  phone.drives.get("app").seed({ "cache/shared/a.csv": "1,2" });
});

test("a shared file is imported once, before its share is cleared", async () => {
  mockShared = [{ value: "content://other/7", shareType: "text" }];
  importShared();
  importShared();
  await waitFor(() => expect(mockShared).toEqual([]), { timeout: 30_000 });
  expect(await readFiles()).toEqual({ "a.csv": "1,2" });
});

test("a shared link is refused, and never fetched", () => {
  mockShared = [{ value: "https://example.com", shareType: "url" }];
  expect(importShared).toThrow("Only files can be imported");
  expect(mockResolve).not.toHaveBeenCalled();
});
