import type { Action } from "@/actions/types";
import {
  addFavouriteFolders,
  isFavouriteFolder,
} from "@/features/Favourites/services/favouriteItems";
import { pathsOfEntries } from "@/files/paths";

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
