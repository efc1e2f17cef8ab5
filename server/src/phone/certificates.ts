import "reflect-metadata";
import { createPrivateKey, createPublicKey, webcrypto } from "node:crypto";
import { isIP } from "node:net";
import { AsnConvert } from "@peculiar/asn1-schema";
import * as asn1 from "@peculiar/asn1-x509";
import * as x509 from "@peculiar/x509";

const algorithm = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
const dayMs = 24 * 60 * 60 * 1000;
const authorityDays = 10 * 365;
/** Within the 398 days of Apple's and Chrome's strictest rule. */
const serverDays = 396;

/** Starts a day ago, for a phone whose clock is behind. */
const validFor = (days: number) => ({
  notBefore: new Date(Date.now() - dayMs),
  notAfter: new Date(Date.now() + days * dayMs),
});

const forServersOnly = new x509.ExtendedKeyUsageExtension([
  x509.ExtendedKeyUsage.serverAuth,
]);

/** A kind of name that is left out would be free, so `hosts` has both kinds. */
const limitedTo = (hosts: string[]) => {
  const subtrees = hosts.map(
    (host) =>
      new asn1.GeneralSubtree({
        base: new asn1.GeneralName(
          isIP(host) ? { iPAddress: `${host}/32` } : { dNSName: host },
        ),
      }),
  );
  const permittedSubtrees = new asn1.GeneralSubtrees(subtrees);
  return new x509.Extension(
    asn1.id_ce_nameConstraints,
    true,
    AsnConvert.serialize(new asn1.NameConstraints({ permittedSubtrees })),
  );
};

const importKeys = async (key: string) => ({
  privateKey: await webcrypto.subtle.importKey(
    "jwk",
    createPrivateKey(key).export({ format: "jwk" }),
    algorithm,
    false,
    ["sign"],
  ),
  publicKey: await webcrypto.subtle.importKey(
    "jwk",
    createPublicKey(key).export({ format: "jwk" }),
    algorithm,
    true,
    ["verify"],
  ),
});

/** Keys and certificates are PEM throughout. */
export const makeKey = async () => {
  const { subtle } = webcrypto;
  const { privateKey } = await subtle.generateKey(algorithm, true, ["sign"]);
  const key = await subtle.exportKey("pkcs8", privateKey);
  return x509.PemConverter.encode(key, "PRIVATE KEY");
};

/** An authority that can vouch for one server's name and IPv4 address alone. */
export const makeAuthority = async (
  key: string,
  name: string,
  address: string,
) => {
  const keys = await importKeys(key);
  const certificate = await x509.X509CertificateGenerator.createSelfSigned({
    name: [{ CN: [`Right Click on ${name}`.slice(0, 64)] }],
    keys,
    signingAlgorithm: algorithm,
    ...validFor(authorityDays),
    extensions: [
      new x509.BasicConstraintsExtension(true, 0, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
      forServersOnly,
      limitedTo([name, address]),
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
    ],
  });
  return certificate.toString();
};

export type Credentials = { key: string; cert: string };

/** A new key, and its certificate for `host`. */
export const issue = async (
  authority: Credentials,
  host: string,
): Promise<Credentials> => {
  const key = await makeKey();
  const issuer = await importKeys(authority.key);
  const certificate = await x509.X509CertificateGenerator.create({
    subject: "CN=Right Click server",
    issuer: new x509.X509Certificate(authority.cert).subjectName,
    publicKey: (await importKeys(key)).publicKey,
    signingKey: issuer.privateKey,
    signingAlgorithm: algorithm,
    ...validFor(serverDays),
    extensions: [
      new x509.BasicConstraintsExtension(false, undefined, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
      forServersOnly,
      new x509.SubjectAlternativeNameExtension([
        { type: isIP(host) ? "ip" : "dns", value: host },
      ]),
      await x509.AuthorityKeyIdentifierExtension.create(issuer.publicKey),
    ],
  });
  return { key, cert: certificate.toString() };
};
