import sortBy from "lodash/sortBy";
import { foldForSearch, matcherFor } from "@/common/searchText";
import {
  defaultLabel,
  labelOf,
  type MenuEntry,
} from "@/features/ActionMenu/services/menu";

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
