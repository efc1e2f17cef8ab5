import { fileURLToPath } from "node:url";
import { banner } from "@/startup/banner";
import type { Config } from "@/startup/config";
import { chooseEngine } from "@/startup/chooseEngine";
import { createApp } from "@/http/app";
import { listen } from "@/http/listen";
import { preparePhones } from "@/phone/preparePhones";
import { chooseToken } from "@/startup/token";
import { tuneV8 } from "@/startup/tuneV8";
import { log } from "@/log";
import { createPool } from "@/workers/pool";
import { keepFreeingSharedMemory } from "@/workers/sharedMemory";

const workerFile = fileURLToPath(new URL("worker.js", import.meta.url));

/** npm and the command pass on a Ctrl-C that has arrived already: it is no second. */
const echoMs = 1000;

/** Resolves at the first signal. A second Ctrl-C then ends the process at once. */
const stopSignal = async () => {
  await new Promise((resolve) =>
    process.on("SIGINT", resolve).on("SIGTERM", resolve),
  );
  setTimeout(() => process.removeAllListeners("SIGINT"), echoMs);
};

/** Resolves once the server has been told to stop and its requests are done. */
export const serve = async (config: Config) => {
  // A hang-up rejects all of a request's tasks, even those not yet awaited.
  process.on("unhandledRejection", (err) =>
    log.error({ err }, "stray failure"),
  );
  tuneV8();
  keepFreeingSharedMemory();
  const token = await chooseToken(config);
  const phones = config.isForPhones ? await preparePhones(config) : undefined;
  const pool = createPool({ workerFile, size: config.workerCount });
  const engine = await chooseEngine(config.models, pool);
  const app = createApp({ config, token, phones, pool, engine });
  const { port, drain } = await listen(app, config, phones?.tls);
  const stopped = stopSignal();
  process.send?.({ port });
  console.log(engine.advice ?? "Reading with PP-OCRv6.");
  console.log(banner({ ...config, port, token, phones }));

  await stopped;
  const drained = drain();
  log.info("stopping once the running requests finish");
  await drained;
  await pool.close();
};
