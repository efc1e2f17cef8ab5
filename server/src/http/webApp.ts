import { fileURLToPath } from "node:url";
import express from "express";
import helmet from "helmet";

const webBuild = fileURLToPath(new URL("../../app/dist", import.meta.url));

/** A file named after its contents' hash never changes. */
const hashedName = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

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

export const serveWebApp = express.static(webBuild, {
  acceptRanges: false,
  setHeaders: (response, path) =>
    response.setHeader(
      "Cache-Control",
      hashedName.test(path)
        ? "public, max-age=31536000, immutable"
        : "no-cache",
    ),
});
