import pull from "lodash/pull";
import type * as Native from "./backButton";

const TRAP = "trap";
const listeners: (() => void)[] = [];

/** One extra history entry stands for every step that the app can go back. */
const setTrap = () => history.state !== TRAP && history.pushState(TRAP, "");

let wasOnTrap = false;

addEventListener("popstate", () => {
  // A changed fragment also pops, but onto an entry that has one.
  if (!wasOnTrap || history.state === TRAP || location.hash) return;
  const listener = listeners.at(-1);
  if (!listener) return history.back();
  setTrap();
  listener();
});

export const onBackButton: typeof Native.onBackButton = (listener) => {
  listeners.push(listener);
  setTrap();
  wasOnTrap = true;
  return () => void pull(listeners, listener);
};
