import { createHash, timingSafeEqual } from "node:crypto";
import cors from "cors";
import type { Request, RequestHandler } from "express";
import { ipKeyGenerator, rateLimit } from "express-rate-limit";
import { ApiError } from "@/apiError";
import { isLoopback } from "@/http/loopback";

const wrongTokensPerMinute = 20;

const parseOrigin = (origin: string) =>
  URL.canParse(origin) ? new URL(origin) : undefined;

/**
 * With no token, the caller must be on this machine and no other site's page.
 * A rebound host name shows in `Host`, and a proxy in its forwarding headers.
 */
const refuseOutsiders: RequestHandler = (request, _response, next) => {
  const { host, origin, forwarded } = request.headers;
  const isProxied = forwarded ?? request.headers["x-forwarded-for"];
  if (isProxied || !isLoopback(request.hostname)) {
    throw new ApiError(
      "forbidden_origin",
      "This server answers only at localhost. Set HOST or PUBLIC_URL to reach it from elsewhere.",
    );
  }
  if (origin && parseOrigin(origin)?.host !== host) {
    throw new ApiError(
      "forbidden_origin",
      "This server takes no calls from other web pages.",
    );
  }
  next();
};

/** The web app on the user's own machine may call a server it has paired with. */
const allowLocalPages = cors({
  origin: (origin, allow) =>
    allow(null, isLoopback(parseOrigin(origin ?? "")?.hostname ?? "")),
  exposedHeaders: "Retry-After",
  maxAge: 600,
});

const digest = (text: string) => createHash("sha256").update(text).digest();

const bearerOf = (request: Request) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];

const requireToken = (token: string): RequestHandler[] => {
  const holdsToken = (request: Request) =>
    timingSafeEqual(digest(bearerOf(request) ?? ""), digest(token));

  /** Past the limit even the right token waits, or guessing could go on. */
  const limitGuesses = rateLimit({
    limit: wrongTokensPerMinute,
    skip: async (request): Promise<boolean> => {
      if (!bearerOf(request)) return true;
      const guesses = await limitGuesses.getKey(
        ipKeyGenerator(request.ip ?? ""),
      );
      return (
        holdsToken(request) && (guesses?.totalHits ?? 0) < wrongTokensPerMinute
      );
    },
    handler: (_request, _response, next) =>
      next(
        new ApiError("too_many_requests", "Too many wrong tokens were tried."),
      ),
    validate: { xForwardedForHeader: false, forwardedHeader: false },
  });

  const checkToken: RequestHandler = (request, response, next) => {
    if (holdsToken(request)) return next();
    response.set("WWW-Authenticate", "Bearer");
    throw new ApiError(
      "unauthorized",
      "The token is missing or wrong. Open the pairing link that the server printed.",
    );
  };

  return [allowLocalPages, limitGuesses, checkToken];
};

export const guardAccess = (token: string | undefined) =>
  token ? requireToken(token) : [refuseOutsiders];
