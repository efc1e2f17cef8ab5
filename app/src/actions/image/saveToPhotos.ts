import type { Action } from "@/actions/types";
import { pathsOfEntries } from "@/files/paths";
import { addToPhotos } from "@/tools/images/photoLibrary";

export const saveToPhotos: Action = {
  key: "saveToPhotos",
  group: "image",
  icon: "image-plus",
  label: "images.photos.title",
  appliesTo: "image",
  presets: ["general", "designer"],
  run: ({ entries }) => addToPhotos(pathsOfEntries(entries)),
};
