import { t } from "i18next";
import keyBy from "lodash/keyBy";
import sortBy from "lodash/sortBy";
import type { Action } from "@/actions/types";
import { kindOf } from "@/files/fileKinds";
import type { Selection } from "@/files/selection";
import type { FileEntry } from "@/files/types";
import { menuGroups, type MenuItem } from "@/storage/menuItems";

/** An action as the user has shaped it. */
export interface MenuEntry {
  action: Action;
  item: MenuItem;
}

export const menuSections = ["pinned", ...menuGroups] as const;
export type MenuSection = (typeof menuSections)[number];

/** The order of an item never dragged: after those that were, in the default order. */
export const UNPLACED = Number.MAX_SAFE_INTEGER;

const isPinnedByDefault = (action: Action) =>
  action.pinnedIn?.includes("default") ?? false;

const defaultItem = (action: Action): MenuItem => ({
  actionKey: action.key,
  label: "",
  enabled: true,
  pinned: isPinnedByDefault(action),
  group: action.group,
  order: UNPLACED,
  appliesTo: action.appliesTo,
});

/** Lays the user's edits over the actions, so that a new action simply joins them. */
export const buildMenu = (
  actions: Action[],
  edits: readonly MenuItem[],
): MenuEntry[] => {
  const editsByKey = keyBy(edits, "actionKey");
  return sortBy(
    actions.map((action) => ({
      action,
      item: editsByKey[action.key] ?? defaultItem(action),
    })),
    ({ item }) => item.order,
    // The user's own pins come first.
    ({ action, item }) => item.pinned && isPinnedByDefault(action),
  );
};

export const sectionOf = ({ pinned, group }: MenuItem): MenuSection =>
  pinned ? "pinned" : group;

/** The sections that have entries, in the order that they are shown. */
export const bySection = (menu: MenuEntry[]) =>
  menuSections
    .map((section) => ({
      section,
      entries: menu.filter(({ item }) => sectionOf(item) === section),
    }))
    .filter(({ entries }) => entries.length > 0);

/** What people most often want of a document. */
const LEADING_ACTIONS = ["copyText", "officeToPdf"];

/** The group to open on: for documents the one that reads them, wherever the user has put that. */
export const fittingSection = (
  menu: MenuEntry[],
  { entries }: Selection,
): MenuSection => {
  const lead = menu.find(({ action }) => LEADING_ACTIONS.includes(action.key));
  return lead && !entries.some(({ isDir }) => isDir) ? lead.item.group : "file";
};

export const defaultLabel = ({ label }: Action) =>
  typeof label === "string" ? t(label) : label.text;

export const labelOf = ({ action, item }: MenuEntry) =>
  item.label || defaultLabel(action);

const isOfType = (entry: FileEntry, type: Action["appliesTo"]) => {
  if (type === "any") return true;
  return type === "file" ? !entry.isDir : kindOf(entry) === type;
};

/** Whether an action suits every entry of a selection. */
export const fits = (action: Action, selection: Selection) => {
  const { scope = "items", isSingle, appliesTo, when } = action;
  const { entries, isBackground } = selection;
  return (
    scope !== (isBackground ? "items" : "background") &&
    (!isSingle || entries.length === 1) &&
    entries.every((entry) => isOfType(entry, appliesTo)) &&
    (when?.(selection) ?? true)
  );
};
