/** Handlers by key, named as in "ArrowDown", "Shift+Delete" or "Mod+a". Mod is Ctrl or ⌘. */
export type Shortcuts = Partial<Record<string, () => unknown>>;

/** Phones deliver no key events to React Native. */
export const useShortcuts: (
  isActive: boolean,
  shortcuts: Shortcuts,
) => void = () => undefined;
