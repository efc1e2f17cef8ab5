import type { Action } from "@/actions/types";
import { navigate } from "@/navigation/navigate";

export const openFavourites: Action = {
  key: "openFavourites",
  group: "file",
  icon: "star-outline",
  label: "favourites.title",
  appliesTo: "any",
  scope: "both",
  run: () => navigate("Favourites"),
};
