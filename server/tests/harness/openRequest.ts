import { once } from "node:events";
import { request as startRequest, type OutgoingHttpHeaders } from "node:http";
import { buffer } from "node:stream/consumers";
import { toForm } from "./startServer";

/** A request whose headers and body the test controls, unlike with `fetch`. */
export const openRequest = (
  url: string,
  method: string,
  headers: OutgoingHttpHeaders,
) => {
  const request = startRequest(url, { method, headers });
  const reply = once(request, "response").then(
    async ([response]) =>
      new Response(await buffer(response), {
        status: response.statusCode,
        headers: response.headers,
      }),
  );
  return { request, reply };
};

/** Resolves once the server has taken the request, with the file still to send. */
export const holdUpload = async (url: string, file: Uint8Array) => {
  const form = new Response(toForm(file));
  const { request, reply } = openRequest(url, "POST", {
    "content-type": form.headers.get("content-type"),
    expect: "100-continue",
  });
  await once(request, "continue");
  return {
    finish: async () => {
      request.end(Buffer.from(await form.arrayBuffer()));
      return reply;
    },
    hangUp: () => {
      request.destroy();
      return reply.catch(() => undefined);
    },
  };
};
