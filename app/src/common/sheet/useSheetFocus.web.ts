import { useEffect } from "react";
import { closeSheet } from "@/common/sheet/sheetStore";
import { useShortcuts } from "@/hooks/useShortcuts";
import type * as Native from "./useSheetFocus";

const CONTROLS = "input, button, [role^=menuitem], [role=radio], [role=switch]";

/** Also lets the arrows walk through it, sends typing to its field, and gives the focus back. */
export const useSheetFocus: typeof Native.useSheetFocus = (
  panelRef,
  isOpen,
) => {
  const panel = () => panelRef.current as unknown as HTMLElement;

  const step = (by: 1 | -1) => {
    const controls = [...panel().querySelectorAll<HTMLElement>(CONTROLS)];
    const at = controls.findIndex(
      (control) => control === document.activeElement,
    );
    const firstItem = panel().querySelector<HTMLElement>("[role=menuitem]");
    const next =
      at < 0 && by > 0
        ? (firstItem ?? controls[0])
        : controls.at((Math.max(at, 0) + by) % controls.length);
    next?.focus();
  };

  useShortcuts(isOpen, {
    ArrowDown: () => step(1),
    ArrowUp: () => step(-1),
    Escape: closeSheet,
  });

  useEffect(() => {
    if (!isOpen) return;
    const sheet = panelRef.current as unknown as HTMLElement;
    const opener = document.activeElement as HTMLElement | null;
    const typeIntoField = ({ key, ctrlKey, metaKey }: KeyboardEvent) => {
      if (/^\S$/u.test(key) && !ctrlKey && !metaKey)
        sheet.querySelector("input")?.focus();
    };
    sheet.focus({ preventScroll: true });
    addEventListener("keydown", typeIntoField, true);
    return () => {
      removeEventListener("keydown", typeIntoField, true);
      // A dialog or a screen that the sheet opened may have taken the focus.
      if (
        document.activeElement?.contains(sheet) ||
        sheet.contains(document.activeElement)
      )
        opener?.focus({ preventScroll: true });
    };
  }, [panelRef, isOpen]);
};
