import type { Server } from "node:http";
import type { Socket } from "node:net";
import { createServer, type TlsOptions } from "node:tls";

const tlsHandshake = 0x16;

/** Lets one port take both HTTPS and plain HTTP, told apart by the first byte. */
export const alsoSpeakTls = (server: Server, options: TlsOptions) => {
  const [httpListener] = server.listeners("connection");
  const speakHttp = (socket: Socket) => void httpListener.call(server, socket);
  const tls = createServer(options, speakHttp).on(
    "tlsClientError",
    (_, socket) => socket.destroy(),
  );

  server.removeAllListeners("connection").on("connection", (socket: Socket) => {
    const drop = () => socket.destroy();
    socket.on("error", drop).setTimeout(server.headersTimeout, drop);
    socket.once("readable", () => {
      const first = socket.read(1) as Buffer | null;
      if (!first) return drop();
      socket.setTimeout(0, drop).unshift(first);
      if (first[0] === tlsHandshake) tls.emit("connection", socket);
      else speakHttp(socket);
    });
  });
};
