import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { dirname } from "node:path";
import type { Config } from "@/startup/config";
import { isLoopback } from "@/http/loopback";

const readOrMakeToken = async (file: string) => {
  const kept = existsSync(file) && (await readFile(file, "utf8")).trim();
  if (kept) return kept;
  const token = randomBytes(18).toString("base64url");
  await mkdir(dirname(file), { recursive: true });
  await writeFile(file, `${token}\n`, { mode: 0o600 });
  return token;
};

/** Only a server that no other machine can reach goes without a token. */
export const chooseToken = async (config: Config) => {
  if (config.apiToken) return config.apiToken;
  if (isLoopback(config.host) && !config.publicUrl) return undefined;
  return readOrMakeToken(config.tokenFile);
};
