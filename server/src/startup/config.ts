import { availableParallelism } from "node:os";
import { join, resolve } from "node:path";
import envPaths from "env-paths";
import { z } from "zod";
import type { ModelSource } from "@/models/obtainModels";

export type Config = ReturnType<typeof readConfig>;

/** Each worker holds its own models, so memory grows with their number. */
const maxDefaultWorkers = 8;

const userFolders = envPaths("mac-right-click-utility", { suffix: "" });

const webAddress = z
  .url({ protocol: /^https?$/ })
  .transform((url) => url.replace(/\/+$/, ""));

export const environmentSchema = z.object({
  PORT: z.coerce
    .number()
    .int()
    .min(0)
    .max(65_535)
    .default(3000)
    .describe("The port to listen on (3000)"),
  HOST: z
    .string()
    .default("127.0.0.1")
    .describe("The address to listen on (127.0.0.1); 0.0.0.0 lets phones in"),
  API_TOKEN: z
    .string()
    .regex(/^[!-~]+$/, "must be ASCII, without spaces")
    .optional()
    .describe("The token to require; beyond loopback one is made if unset"),
  PUBLIC_URL: webAddress
    .optional()
    .describe("The address that a proxy in front of this server has"),
  MODELS_DIR: z
    .string()
    .optional()
    .describe("A folder of models to use as it is, with nothing downloaded"),
  HF_ENDPOINT: webAddress
    .default("https://huggingface.co")
    .describe("The hub, or its mirror, that models are downloaded from"),
  WORKERS: z.coerce
    .number()
    .int()
    .min(1)
    .default(Math.min(availableParallelism(), maxDefaultWorkers))
    .describe(`Worker threads (one a core, up to ${maxDefaultWorkers})`),
});

export const readConfig = (environment: NodeJS.ProcessEnv) => {
  const filled = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = environmentSchema.safeParse(
    Object.fromEntries(filled),
  );
  if (error) throw new Error(z.prettifyError(error));

  const models: ModelSource = data.MODELS_DIR
    ? { folder: resolve(data.MODELS_DIR) }
    : { folder: join(userFolders.cache, "models"), hubUrl: data.HF_ENDPOINT };
  return {
    port: data.PORT,
    host: data.HOST,
    apiToken: data.API_TOKEN,
    tokenFile: join(userFolders.config, "token"),
    publicUrl: data.PUBLIC_URL,
    models,
    workerCount: data.WORKERS,
  };
};
