import { join } from "node:path";
import { fileURLToPath } from "node:url";
import express, { type RequestHandler } from "express";
import helmet from "helmet";

const webBuild = fileURLToPath(new URL("../../app/dist", import.meta.url));

/** A file named after its contents' hash never changes. */
const hashedName = /-[A-Z2-7]{8}\.\w+$/;

const local = ["'self'", "blob:", "data:"];

export const securityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: local,
      scriptSrc: ["'self'", "blob:", "'wasm-unsafe-eval'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      // The user may point the app at a server with any address.
      connectSrc: [...local, "http:", "https:"],
      objectSrc: ["'none'"],
      baseUri: ["'self'"],
      formAction: ["'none'"],
      frameAncestors: ["'self'"],
    },
  },
  // HTTPS ends at a proxy, and HSTS would bind the whole of its domain.
  strictTransportSecurity: false,
});

const serveFolder = (folder: string, headers: Record<string, string> = {}) =>
  express.static(folder, {
    acceptRanges: false,
    setHeaders: (response, path) =>
      response.set({
        ...headers,
        "Cache-Control": hashedName.test(path)
          ? "public, max-age=31536000, immutable"
          : "no-cache",
      }),
  });

const servePlain = serveFolder(webBuild);
/** The build leaves packed copies of its large files here, under the same names. */
const servePacked = serveFolder(join(webBuild, ".gzip"), {
  "Content-Encoding": "gzip",
});

export const serveWebApp: RequestHandler = (request, response, next) => {
  const asItIs = () => void servePlain(request, response, next);
  if (request.acceptsEncodings("gzip")) servePacked(request, response, asItIs);
  else asItIs();
};
