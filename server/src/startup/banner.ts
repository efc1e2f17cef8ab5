import { isIPv6 } from "node:net";
import { networkInterfaces } from "node:os";
import { renderUnicodeCompact } from "uqr";
import type { Config } from "@/startup/config";

type Listening = Pick<Config, "host" | "port" | "publicUrl"> & {
  token?: string;
};

const isEveryAddress = (host: string) => host === "0.0.0.0" || host === "::";

const toUrl = (host: string, port: number) =>
  `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;

const networkHosts = () =>
  Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);

const pairingLines = (addresses: string[], token: string) => {
  const links = addresses.map(
    (address) => `rightclick://pair?${new URLSearchParams({ address, token })}`,
  );
  return [
    "To pair a phone, scan this code or open a link. Both hold the token.",
    renderUnicodeCompact(links[0], { border: 2 }),
    ...links.map((link) => `  Phone app: ${link}`),
  ];
};

/** What a person needs in order to open the app, here and on a phone. */
export const banner = ({ host, port, publicUrl, token }: Listening) => {
  const localUrl = toUrl(isEveryAddress(host) ? "127.0.0.1" : host, port);
  const ready = `Ready at ${localUrl}`;
  if (!token) return `To let a phone in, start with HOST=0.0.0.0.\n${ready}`;

  const reachable = isEveryAddress(host) ? networkHosts() : [];
  const urls = reachable.map((address) => toUrl(address, port));
  const addresses = publicUrl
    ? [publicUrl]
    : urls.length > 0
      ? urls
      : [localUrl];
  return [
    ...pairingLines(addresses, token),
    `  Browser:   ${publicUrl ?? localUrl}/#pair?${new URLSearchParams({ token })}`,
    ready,
  ].join("\n");
};
