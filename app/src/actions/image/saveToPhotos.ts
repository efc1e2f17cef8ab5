import type { Action } from "@/actions/types";
import { addToPhotos } from "@/features/Images/services/photoLibrary";
import { pathsOfEntries } from "@/files/paths";

export const saveToPhotos: Action = {
  key: "saveToPhotos",
  group: "image",
  icon: "image-plus",
  label: "images.photos.title",
  appliesTo: "image",
  presets: ["general", "designer"],
  run: ({ entries }) => addToPhotos(pathsOfEntries(entries)),
};
