import { Linking } from "react-native";
import { favouriteActions } from "@/actions/file/favouriteActions";
import { onFileChanges } from "@/files/changes";
import { renameAll } from "@/files/rename";
import { shareFiles } from "@/files/share";
import { deleteForever, trashItems } from "@/files/trash";
import { undoChanges } from "@/files/undo";
import { favourites } from "@/storage/favourites";
import {
  addFavouriteFolders,
  followFavourites,
  listFavourites,
  openFavourite,
} from "@/tools/favouriteItems";
import { seedFiles } from "../support/files";

jest.mock("@/files/share");
jest.mock("@/picking/pick", () => ({}));
onFileChanges(followFavourites);

const menuLabels = () => favouriteActions().map(({ label }) => label.text);
const app = (target) => ({ kind: "app", label: "Notes", target });

test("a favourite follows its folder, sits out the trash, and ends with it", async () => {
  await seedFiles({ "A/B/": "" });
  await addFavouriteFolders(["/workspace/A/B"]);
  const synced = favourites.snapshot();

  await renameAll([
    { path: "/workspace/A", name: "X" },
    { path: "/workspace/A/B", name: "Y" },
  ]);
  expect(listFavourites()).toMatchObject([
    { label: "Y", target: "/workspace/X/Y" },
  ]);

  const trashing = await trashItems(["/workspace/X"]);
  expect(menuLabels()).toEqual([]);
  await undoChanges(trashing);
  expect(menuLabels()).toEqual(["Y"]);

  await deleteForever(["/workspace/X"]);
  expect(listFavourites()).toEqual([]);
  // Another device's folder of that name has gone nowhere.
  expect(favourites.snapshot()).toEqual(synced);
});

test("two favourites of one name show their paths", async () => {
  await seedFiles({ "A/Docs/": "", "B/Docs/": "" });
  await addFavouriteFolders(["/workspace/A/Docs", "/workspace/B/Docs"]);
  expect(menuLabels()).toEqual(["Workspace/A/Docs", "Workspace/B/Docs"]);
});

test("another device's folder says that it is not here", async () => {
  await expect(
    openFavourite({ kind: "folder", label: "Code", target: "/other/Code" }),
  ).rejects.toThrow("not on this device");
});

test("an app opens by its link, or else by the share sheet", async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await openFavourite(app("notes://new"));
  expect(Linking.openURL).toHaveBeenCalledWith("notes://new");

  await openFavourite(app(""), [{ path: "/workspace/a.txt", isDir: false }]);
  expect(shareFiles).toHaveBeenCalledWith(["/workspace/a.txt"]);
});

test.each(["JavaScript:void(0)", "data:text/html,hi", "notes"])(
  "%s is never opened",
  async (link) => {
    await expect(openFavourite(app(link))).rejects.toThrow("did not open");
    expect(Linking.openURL).not.toHaveBeenCalledWith(link);
  },
);
