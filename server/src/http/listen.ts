import { once } from "node:events";
import {
  createServer,
  type RequestListener,
  type ServerResponse,
} from "node:http";
import type { AddressInfo } from "node:net";
import type { TlsOptions } from "node:tls";
import { alsoSpeakTls } from "@/http/alsoSpeakTls";

/** Longer than a proxy's usual 60 s, so it never reuses a closing connection. */
const keepAliveTimeout = 65_000;

/** Node's five minutes would cut off a large upload on a slow link. */
const requestTimeout = 24 * 60 * 60_000;

const makeLastOnConnection = (response: ServerResponse) => {
  response.shouldKeepAlive = false;
};

export const listen = async (
  app: RequestListener,
  { host, port }: { host: string; port: number },
  tls?: TlsOptions,
) => {
  const running = new Set<ServerResponse>();
  const server = createServer(
    { keepAliveTimeout, requestTimeout },
    (request, response) => {
      if (!server.listening) makeLastOnConnection(response);
      running.add(response);
      response.on("close", () => running.delete(response));
      app(request, response);
    },
  );
  if (tls) alsoSpeakTls(server, tls);
  await once(server.listen(port, host), "listening");

  /** Takes no new connections, and lets the running requests finish. */
  const drain = async () => {
    server.close();
    running.forEach(makeLastOnConnection);
    for (const response of running) await once(response, "close");
    server.closeAllConnections();
  };

  return { port: (server.address() as AddressInfo).port, drain };
};
