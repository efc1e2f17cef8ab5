import type { Action } from "@/actions/types";
import {
  favouriteIcons,
  listFavourites,
  openFavourite,
} from "@/tools/favouriteItems";

/** One menu item for each favourite folder and app. */
export const favouriteActions = () =>
  listFavourites().map((favourite): Action => ({
    key: `favourite:${favourite.id}`,
    group: "file",
    icon: favouriteIcons[favourite.kind],
    label: { text: favourite.label },
    appliesTo: "any",
    scope: "both",
    run: ({ entries }) => openFavourite(favourite, entries),
  }));
