import { create } from "zustand";

export interface WebApp {
  canInstall: boolean;
  /** Opens the browser's own question, where it has one. */
  install?: () => Promise<unknown>;
  /** Set once a new version has arrived whole. It loads the page afresh. */
  update?: () => void;
}

/** A native build is installed and updated by the system. */
export const useWebApp = create<WebApp>(() => ({ canInstall: false }));

export const startWebApp = async () => {};
