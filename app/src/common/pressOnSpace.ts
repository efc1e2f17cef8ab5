import type { KeyboardEvent } from "react";

/** On web, Space presses only buttons. It should also press switches, radio buttons and menu items. */
export const pressOnSpace = (event: KeyboardEvent<HTMLElement>) => {
  if (event.key !== " " || event.currentTarget.tagName === "BUTTON") return;
  event.preventDefault();
  event.currentTarget.click();
};
