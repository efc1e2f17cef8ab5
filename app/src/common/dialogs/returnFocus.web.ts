import type * as Native from "./returnFocus";

let lastOnScreen: HTMLElement | undefined;

addEventListener("focusin", ({ target }) => {
  if (target instanceof HTMLElement && target.closest("[role=main]")) {
    lastOnScreen = target;
  }
});

/** The modal's own way fails when a field in it, or a menu before it, had taken the focus. */
export const returnFocus: typeof Native.returnFocus = () => {
  if (document.activeElement === document.body) {
    lastOnScreen?.focus({ preventScroll: true });
  }
};
