import type { Device } from "@/remote/types";

const TOKEN_KEY = "rightclick.serverToken";

/** A browser has no keychain, so the token stays in this origin's own storage. */
export const device: Device = {
  defaultAddress: location.origin,
  hasNetwork: async () => navigator.onLine,
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  onLink: async (listener) => {
    addEventListener("hashchange", () => listener(location.href));
    listener(location.href);
  },
  forgetLink: () => history.replaceState(null, "", location.pathname),
  stage: (bytes) => ({ data: new Blob([bytes]), release: () => {} }),
};
