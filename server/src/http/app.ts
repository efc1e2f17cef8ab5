import type { HealthReply } from "@right-click/common/api/health";
import compression from "compression";
import express from "express";
import type { ChosenEngine } from "@/startup/chooseEngine";
import type { Config } from "@/startup/config";
import { guardAccess } from "@/http/access";
import { refuseUnknownRoute, replyWithError } from "@/http/errors";
import { backgroundRemovalRoute } from "@/http/routes/backgroundRemoval";
import { ocrRoute } from "@/http/routes/ocr";
import { createUploadHandlers } from "@/http/uploadRoute";
import { securityHeaders, serveWebApp } from "@/http/webApp";
import { guardPlainHttp } from "@/phone/guardPlainHttp";
import type { PhoneAccess } from "@/phone/preparePhones";
import type { Pool } from "@/workers/pool";
import { version } from "../../../package.json";

type Parts = {
  config: Config;
  token?: string;
  phones?: PhoneAccess;
  pool: Pool;
  engine: ChosenEngine;
};

export const createApp = ({ config, token, phones, pool, engine }: Parts) => {
  const health = (): HealthReply => ({
    status: "ok",
    version,
    engine: engine.name,
    advice: engine.advice,
  });
  const handleUpload = createUploadHandlers(pool);

  return (
    express()
      .set("trust proxy", config.publicUrl && !phones ? 1 : false)
      .set("etag", false)
      .use(securityHeaders, compression())
      .use(
        phones ? guardPlainHttp(phones) : (_request, _response, next) => next(),
      )
      // The app's files hold no secret, and a browser needs them in order to pair.
      .use(serveWebApp)
      .use(guardAccess(token))
      .get("/health", (_request, response) => response.json(health()))
      .post("/ocr", handleUpload(ocrRoute((...page) => engine.read(...page))))
      .post(
        "/background-removal",
        handleUpload(backgroundRemovalRoute(config.models)),
      )
      .use(refuseUnknownRoute, replyWithError)
  );
};
