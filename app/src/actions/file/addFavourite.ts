import type { Action } from "@/actions/types";
import { pathsOfEntries } from "@/files/paths";
import { addFavouriteFolders, isFavouriteFolder } from "@/tools/favouriteItems";

export const addFavourite: Action = {
  key: "addFavourite",
  group: "file",
  icon: "star-plus-outline",
  label: "favourites.add",
  appliesTo: "folder",
  scope: "both",
  when: ({ entries }) => entries.some(({ path }) => !isFavouriteFolder(path)),
  run: ({ entries }) => addFavouriteFolders(pathsOfEntries(entries)),
};
