import type { Mutex } from "./mutex";

/** Web Locks hold across tabs, which share one workspace. */
export const exclusively: Mutex = async (name, work) =>
  navigator.locks.request(`files:${name}`, work);
