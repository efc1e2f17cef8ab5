import { randomUUID } from "node:crypto";
import { type Request, type RequestHandler, Router } from "express";
import { ApiError } from "@/apiError";
import { isLoopback } from "@/http/loopback";
import type { PhoneAccess, Trust } from "@/phone/preparePhones";
import { fingerprintOf } from "@/phone/fingerprint";
import trustPage from "@/phone/trustPage.html";
import { trustStrings } from "@/phone/trustStrings";

const isAndroid = (request: Request) =>
  /android/i.test(request.get("user-agent") ?? "");

const stepsFor = (system: string, steps: string[], isOpen: boolean) =>
  `<details ${isOpen ? "open" : ""}><summary>${system}</summary>` +
  `<ol>${steps.map((step) => `<li>${step}</li>`).join("")}</ol></details>`;

const showTrustPage =
  (name: string, { authority, address }: Trust): RequestHandler =>
  (request, response) => {
    const language =
      request.acceptsLanguages("en", "es") === "es" ? "es" : "en";
    const { appleSteps, androidSteps, ...strings } = trustStrings[language];
    const fields: Record<string, string> = {
      ...strings,
      language,
      name,
      address,
      nonce: randomUUID(),
      digits: fingerprintOf(authority),
      steps:
        stepsFor(strings.apple, appleSteps, !isAndroid(request)) +
        stepsFor(strings.android, androidSteps, isAndroid(request)),
    };
    response
      .set(
        "Content-Security-Policy",
        `default-src 'none'; script-src 'nonce-${fields.nonce}'; style-src 'unsafe-inline'; connect-src http: https:`,
      )
      .send(trustPage.replace(/{{(\w+)}}/g, (_, key: string) => fields[key]));
  };

const trustRoutes = (name: string, trust: Trust) =>
  Router()
    .get("/", showTrustPage(name, trust))
    .get("/ping", (_request, response) =>
      response.set("Access-Control-Allow-Origin", "*").status(204).end(),
    )
    .get("/right-click.crt", (request, response) =>
      // Android installs an authority only from a saved file, and iOS only by its type.
      (isAndroid(request)
        ? response.attachment().type("application/octet-stream")
        : response.type("application/x-x509-ca-cert")
      ).send(trust.authority.raw),
    );

const staysOnThisMachine = ({ hostname, socket }: Request) =>
  isLoopback(hostname) &&
  isLoopback(socket.remoteAddress?.replace(/^::ffff:/, "") ?? "");

/** Over plain HTTP, another device gets the way to HTTPS and nothing else. */
export const guardPlainHttp = ({ name, trust }: PhoneAccess) => {
  const router = Router();
  if (trust) router.use("/trust", trustRoutes(name, trust));
  return router.use((request, response, next) => {
    if (request.secure || staysOnThisMachine(request)) return next();
    if (request.method === "GET" && request.path === "/") {
      return response.redirect(
        trust ? "/trust" : `https://${name}:${request.socket.localPort}`,
      );
    }
    throw new ApiError(
      "forbidden_origin",
      "This server answers other devices only over HTTPS.",
    );
  });
};
