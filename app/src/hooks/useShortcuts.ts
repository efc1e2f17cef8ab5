/** Handlers by key, named as tinykeys does: "ArrowDown", "Shift+Delete", "$mod+a". */
export type Shortcuts = Partial<Record<string, () => unknown>>;

/** Phones deliver no key events to React Native. */
export const useShortcuts: (
  isActive: boolean,
  shortcuts: Shortcuts,
) => void = () => undefined;
