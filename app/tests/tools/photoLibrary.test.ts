import { waitFor } from "@testing-library/react-native";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { addToPhotos } from "@/tools/images/photoLibrary";
import { seedFiles } from "../support/files";

jest.mock("@/common/toast/toast");
jest.mock("expo-media-library", () => ({
  Asset: { create: jest.fn(async () => {}) },
  requestPermissionsAsync: jest.fn(),
}));

beforeEach(async () => {
  jest.clearAllMocks();
  await seedFiles({ "a.jpg": "photo" });
});

test("it asks only to add, then hands over each file that it can", async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: true });
  await addToPhotos(["/workspace/gone.jpg", "/workspace/a.jpg"]);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, ["photo"]);
  await waitFor(() =>
    expect(Asset.create).toHaveBeenCalledWith(
      expect.stringMatching(/^file:.*a\.jpg$/),
    ),
  );
});

test("a refusal says where to allow it", async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false });
  await expect(addToPhotos(["/workspace/a.jpg"])).rejects.toThrow("settings");
  expect(Asset.create).not.toHaveBeenCalled();
});
