import {
  foldForSearch,
  matcherFor,
} from "@right-click/common/search/searchText";
import sortBy from "lodash/sortBy";
import { keywords } from "@/i18n/strings/keywords";
import { defaultLabel, labelOf, type MenuEntry } from "@/menu/menu";

/** Those of either language, since people know "zip" and "trash" in any. */
const keywordsOf = (key: string) =>
  Object.values<Record<string, string | undefined>>({ ...keywords })
    .map((byKey) => byKey[key] ?? "")
    .join(" ");

/** An item is found by its name, its first name and its keywords. Enter runs the first match, so the closest leads. */
export const filterMenu = (menu: MenuEntry[], query: string) => {
  const matches = matcherFor(query);
  const start = foldForSearch(query.trim());
  const folded = (entry: MenuEntry) => foldForSearch(labelOf(entry));
  return sortBy(
    menu.filter(({ action, item }) =>
      matches(
        foldForSearch(
          `${item.label} ${defaultLabel(action)} ${keywordsOf(action.key)}`,
        ),
      ),
    ),
    (entry) => folded(entry) !== start,
    (entry) => !folded(entry).startsWith(start),
    (entry) => !matches(folded(entry)),
  );
};
