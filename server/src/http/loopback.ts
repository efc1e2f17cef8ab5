/** Takes a bare host name or address, with or without IPv6's brackets. */
export const isLoopback = (host: string) =>
  /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i.test(host);

export const isEveryAddress = (host: string) =>
  host === "0.0.0.0" || host === "::";
