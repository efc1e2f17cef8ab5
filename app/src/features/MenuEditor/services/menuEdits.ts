import type { Action, Preset } from "@/actions/types";
import { type MenuEntry, sectionOf, UNPLACED } from "@/menu/menu";
import { type MenuGroup, type MenuItem, menuItems } from "@/storage/menuItems";

export const presets = [
  "general",
  "developer",
  "designer",
] as const satisfies Preset[];

const presetsByGroup: Partial<Record<MenuGroup, Preset[]>> = {
  image: ["designer"],
  dev: ["developer"],
};

const edited = ({ item }: MenuEntry, changes: Partial<MenuItem>) => {
  const next = { ...item, ...changes, id: item.actionKey };
  // Its place among its old neighbours means nothing among new ones.
  return sectionOf(next) === sectionOf(item)
    ? next
    : { ...next, order: UNPLACED };
};

export const editItem = (entry: MenuEntry, changes: Partial<MenuItem>) =>
  menuItems.save(edited(entry, changes));

/** Takes all the entries of one section, in their new order. */
export const reorder = (entries: MenuEntry[]) =>
  menuItems.save(...entries.map((entry, order) => edited(entry, { order })));

export const moveTo = (
  section: MenuEntry[],
  entry: MenuEntry,
  position: number,
) => {
  const others = section.filter((other) => other !== entry);
  return reorder([
    ...others.slice(0, position),
    entry,
    ...others.slice(position),
  ]);
};

const stateIn = (preset: Preset, action: Action) => ({
  enabled: (action.presets ?? presetsByGroup[action.group] ?? presets).includes(
    preset,
  ),
  pinned: action.pinnedIn?.includes(preset) ?? false,
});

/** Sets what is on and what is pinned. Labels and groups stay the user's. */
export const applyPreset = (menu: MenuEntry[], preset: Preset) =>
  menuItems.save(
    ...menu.map((entry) => edited(entry, stateIn(preset, entry.action))),
  );

export const setAllEnabled = (menu: MenuEntry[], enabled: boolean) =>
  menuItems.save(...menu.map((entry) => edited(entry, { enabled })));

export const resetMenu = () =>
  menuItems.remove(...menuItems.all().map(({ id }) => id));

/** Makes a sweeping change, and returns the way to take it back. */
export const undoably = async (change: () => Promise<void>) => {
  const before = menuItems.all();
  await change();
  return async () => {
    await resetMenu();
    await menuItems.save(...before);
  };
};
