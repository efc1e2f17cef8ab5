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
    .optional()
    .describe("The address to listen on (127.0.0.1, or all with --phone)"),
  API_TOKEN: z
    .string()
    .regex(/^[!-~]+$/, "must be ASCII, without spaces")
    .optional()
    .describe("The token to require; beyond loopback one is made if unset"),
  SHOW_TOKEN: z
    .stringbool()
    .optional()
    .describe("1 prints the pairing code, even if the output is no terminal"),
  PUBLIC_URL: webAddress
    .optional()
    .describe("The address that a proxy or a container gives this server"),
  TLS_CERT: z
    .string()
    .optional()
    .describe("With --phone, the PEM file of a certificate of your own"),
  TLS_KEY: z.string().optional().describe("The PEM file of its key"),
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

export const readConfig = (
  environment: NodeJS.ProcessEnv,
  isForPhones = false,
) => {
  const filled = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = environmentSchema.safeParse(
    Object.fromEntries(filled),
  );
  if (error) throw new Error(z.prettifyError(error));
  const { TLS_CERT: cert, TLS_KEY: key } = data;
  if ((cert || key) && !(cert && key && isForPhones))
    throw new Error("TLS_CERT and TLS_KEY go together, and with --phone.");

  const models: ModelSource = data.MODELS_DIR
    ? { folder: resolve(data.MODELS_DIR) }
    : { folder: join(userFolders.cache, "models"), hubUrl: data.HF_ENDPOINT };
  return {
    port: data.PORT,
    host: data.HOST ?? (isForPhones ? "0.0.0.0" : "127.0.0.1"),
    isForPhones,
    tlsFiles: cert && key ? { cert, key } : undefined,
    certificatesFolder: join(userFolders.config, "certificates"),
    showsToken: data.SHOW_TOKEN ?? process.stdout.isTTY,
    apiToken: data.API_TOKEN,
    tokenFile: join(userFolders.config, "token"),
    publicUrl: data.PUBLIC_URL,
    models,
    workerCount: data.WORKERS,
  };
};
