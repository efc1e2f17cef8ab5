import { X509Certificate } from "node:crypto";
import { readFile } from "node:fs/promises";
import { isIP, isIPv4 } from "node:net";
import { join } from "node:path";
import { createSecureContext, type TlsOptions } from "node:tls";
import { isEveryAddress } from "@/http/loopback";
import { issue, makeAuthority, makeKey } from "@/phone/certificates";
import { localName, networkAddresses } from "@/phone/thisMachine";
import type { Config } from "@/startup/config";
import { keepSecret } from "@/startup/keepSecret";

/** What a phone must trust first, and the address at which it can fetch that. */
export type Trust = { authority: X509Certificate; address: string };

/** How phones reach this server: over `tls`, at `name`. */
export type PhoneAccess = { tls: TlsOptions; name: string; trust?: Trust };

const chooseAddress = (host: string) => {
  const address = isEveryAddress(host) ? networkAddresses().at(0) : host;
  if (!address) throw new Error("This machine is on no network.");
  if (!isIPv4(address))
    throw new Error("With --phone, HOST must be an IPv4 address.");
  return address;
};

/**
 * Each address gets an authority of its own, all with one key and one subject.
 * So a phone that calls by name goes on trusting when the address changes.
 */
const withOwnAuthority = async (
  { host, certificatesFolder: folder }: Config,
  givenHost?: string,
): Promise<PhoneAccess> => {
  const isAddress = givenHost && isIP(givenHost);
  const name = givenHost && !isAddress ? givenHost : localName();
  const address = chooseAddress(isAddress ? givenHost : host);
  const key = await keepSecret(join(folder, name, "key.pem"), makeKey);
  const cert = await keepSecret(join(folder, name, `${address}.pem`), () =>
    makeAuthority(key, name, address),
  );
  const byName = createSecureContext(await issue({ key, cert }, name));
  return {
    name,
    trust: { authority: new X509Certificate(cert), address },
    // A caller names the host that it wants, unless that is an address.
    tls: {
      ...(await issue({ key, cert }, address)),
      SNICallback: (_name, use) => use(null, byName),
    },
  };
};

export const preparePhones = async (config: Config): Promise<PhoneAccess> => {
  const givenHost = config.publicUrl && new URL(config.publicUrl).hostname;
  if (!config.tlsFiles) return withOwnAuthority(config, givenHost);

  const cert = await readFile(config.tlsFiles.cert);
  const key = await readFile(config.tlsFiles.key);
  const names = new X509Certificate(cert).subjectAltName ?? "";
  const name =
    givenHost ??
    /(?:DNS|IP Address):(?!localhost|127\.)([\w.-]+)(?:,|$)/.exec(names)?.[1];
  if (!name)
    throw new Error("TLS_CERT names no single host, so set PUBLIC_URL too.");
  return { name, tls: { cert, key } };
};
