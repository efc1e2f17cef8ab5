import { randomBytes } from "node:crypto";
import type { Config } from "@/startup/config";
import { keepSecret } from "@/startup/keepSecret";
import { isLoopback } from "@/http/loopback";

/** Only a server that no other machine can reach goes without a token. */
export const chooseToken = async (config: Config) => {
  if (config.apiToken) return config.apiToken;
  if (isLoopback(config.host) && !config.publicUrl && !config.isForPhones)
    return undefined;
  return keepSecret(config.tokenFile, () =>
    randomBytes(18).toString("base64url"),
  );
};
