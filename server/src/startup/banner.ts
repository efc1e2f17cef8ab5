import { isIPv6 } from "node:net";
import { renderUnicodeCompact } from "uqr";
import { isEveryAddress } from "@/http/loopback";
import { fingerprintOf } from "@/phone/fingerprint";
import type { PhoneAccess } from "@/phone/preparePhones";
import { networkAddresses } from "@/phone/thisMachine";
import type { Config } from "@/startup/config";

type Listening = Config & { token?: string; phones?: PhoneAccess };

const toUrl = (host: string, port: number | string, scheme = "http") =>
  `${scheme}://${isIPv6(host) ? `[${host}]` : host}:${port}`;

const webLink = (address: string, token: string, path = "/") =>
  `${address}${path}#pair?${new URLSearchParams({ token })}`;

const appLink = (address: string, token: string) =>
  `rightclick://pair?${new URLSearchParams({ address, token })}`;

const codeLines = (link: string) => [
  "Scan this code with the phone's camera. It holds the token, as the links do.",
  renderUnicodeCompact(link, { border: 2 }),
];

const plainLines = (listening: Listening, localUrl: string, token: string) => {
  const { host, port, publicUrl } = listening;
  const reachable = isEveryAddress(host) ? networkAddresses() : [];
  const urls = publicUrl
    ? [publicUrl]
    : reachable.map((address) => toUrl(address, port));
  const links = (urls.length > 0 ? urls : [localUrl]).map((address) =>
    appLink(address, token),
  );
  return [
    ...codeLines(links[0]),
    ...links.map((link) => `  Phone app: ${link}`),
    `  Browser:   ${webLink(publicUrl ?? localUrl, token)}`,
  ];
};

const phoneLines = (
  { name, trust }: PhoneAccess,
  port: number | string,
  token: string,
) => {
  const paired = webLink(toUrl(name, port, "https"), token);
  if (!trust) return [...codeLines(paired), `  Phone:     ${paired}`];
  // By address, which every phone can reach. The page then tries the name.
  const first = webLink(toUrl(trust.address, port), token, "/trust");
  return [
    ...codeLines(first),
    "The phone must show this fingerprint for the certificate:",
    fingerprintOf(trust.authority).replace(/^/gm, "  "),
    "",
    `  Phone:     ${first}`,
    `  Once it trusts the certificate: ${paired}`,
  ];
};

const pairingLines = (listening: Listening, localUrl: string) => {
  const { token, phones, port, publicUrl } = listening;
  if (!token) return ["To let a phone in, use `npm run phone` or --phone."];
  if (!listening.showsToken) {
    return [
      "The pairing code holds the token, so it is shown only in a terminal, or with SHOW_TOKEN=1.",
    ];
  }
  if (!phones) return plainLines(listening, localUrl, token);
  const outerPort = publicUrl ? new URL(publicUrl).port || 443 : port;
  return [
    ...phoneLines(phones, outerPort, token),
    `  Browser:   ${webLink(localUrl, token)}`,
  ];
};

/** What a person needs in order to open the app, here and on a phone. */
export const banner = (listening: Listening) => {
  const { host, port } = listening;
  const localUrl = toUrl(isEveryAddress(host) ? "127.0.0.1" : host, port);
  return [...pairingLines(listening, localUrl), `Ready at ${localUrl}`].join(
    "\n",
  );
};
