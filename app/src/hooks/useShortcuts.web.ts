import { useEffect, useEffectEvent } from "react";
import { matchKeyBindingPress, parseKeybinding } from "tinykeys";
import type * as Native from "./useShortcuts";

/** In a text field every other key edits the text. */
const KEYS_IN_FIELDS = ["ArrowDown", "ArrowUp", "Escape"];

export const useShortcuts: typeof Native.useShortcuts = (
  isActive,
  shortcuts,
) => {
  const answer = useEffectEvent((event: KeyboardEvent) => {
    const [name = "", shortcut] =
      Object.entries(shortcuts).find(([keys]) =>
        matchKeyBindingPress(event, parseKeybinding(keys)[0]),
      ) ?? [];
    const isTyping = event.target instanceof HTMLInputElement;
    if (
      !shortcut ||
      event.isComposing ||
      (isTyping && !KEYS_IN_FIELDS.includes(name))
    )
      return;
    event.preventDefault();
    event.stopPropagation();
    shortcut();
  });

  useEffect(() => {
    if (!isActive) return;
    const listener = (event: KeyboardEvent) => answer(event);
    // Captured, because React Native's fields and buttons stop keys from bubbling.
    addEventListener("keydown", listener, true);
    return () => removeEventListener("keydown", listener, true);
  }, [isActive]);
};
