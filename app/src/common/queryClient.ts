import { QueryClient } from "@tanstack/react-query";

/** Work never waits for the network: offline, a call fails at once and nothing is queued. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      retry: false,
      refetchOnWindowFocus: false,
    },
    mutations: { networkMode: "always" },
  },
});
