import {
  foldForSearch,
  matcherFor,
} from "@right-click/common/search/searchText";
import sortBy from "lodash/sortBy";
import { defaultLabel, labelOf, type MenuEntry } from "@/menu/menu";

/** A renamed item is still found by its first name. Enter runs the first match, so the closest leads. */
export const filterMenu = (menu: MenuEntry[], query: string) => {
  const matches = matcherFor(query);
  const start = foldForSearch(query.trim());
  const folded = (entry: MenuEntry) => foldForSearch(labelOf(entry));
  return sortBy(
    menu.filter(
      (entry) =>
        matches(folded(entry)) ||
        matches(foldForSearch(defaultLabel(entry.action))),
    ),
    (entry) => folded(entry) !== start,
    (entry) => !folded(entry).startsWith(start),
  );
};
