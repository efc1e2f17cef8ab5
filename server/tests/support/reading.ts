import assert from "node:assert/strict";
import { after } from "node:test";
import { startServer } from "../harness/startServer";
import { squeeze } from "./texts";

/** A real server for one test file, and short ways to have it read a file. */
export const startReading = async (env?: NodeJS.ProcessEnv) => {
  const server = await startServer(env);
  after(() => server.stop());
  const post = (file: Uint8Array, fields?: Record<string, string>) =>
    server.post("/ocr", file, fields);
  const read = async (file: Uint8Array, fields?: Record<string, string>) => {
    const reply = await post(file, { layout: "true", ...fields });
    const body = await reply.json();
    assert.equal(reply.status, 200, body.error?.message);
    return body;
  };
  const textOf = async (file: Uint8Array, fields?: Record<string, string>) =>
    squeeze((await read(file, fields)).text);
  return { post, read, textOf };
};
