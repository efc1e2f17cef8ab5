import { spawn } from "node:child_process";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import express from "express";
import { findWebKit } from "../../scripts/systemPrograms";

export type Receive = (text: string, reply: (text: string) => void) => void;

/** What react-native-webview gives a page on iOS, carried over HTTP and in order. */
const BRIDGE = `<script>
  const fromApp = new EventSource("/down");
  fromApp.onmessage = ({ data }) =>
    dispatchEvent(new MessageEvent("message", { data: JSON.parse(data) }));
  let sent = new Promise((resolve) => (fromApp.onopen = resolve));
  ReactNativeWebView = {
    postMessage: (body) => void (sent = sent.then(() => fetch("/up", { method: "POST", body }))),
  };
</script>`;

/** Shows a page in WebKitGTK, the nearest kin of an iPhone's WebView. Gives what closes it. */
export const showInWebKit = async (html: string, receive: Receive) => {
  let reply: (text: string) => void;
  const server = express()
    .get("/", (_request, response) => response.send(BRIDGE + html))
    .get("/down", (_request, response) => {
      reply = (text) => response.write(`data: ${JSON.stringify(text)}\n\n`);
      response.type("text/event-stream").write(":\n\n");
    })
    .post("/up", express.text({ limit: "100mb" }), ({ body }, response) => {
      receive(body, reply);
      response.end();
    })
    .listen(0, "127.0.0.1");
  await once(server, "listening");
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const browser = spawn("xvfb-run", ["-a", String(findWebKit()), url], {
    detached: true,
    stdio: "ignore",
  });
  return () => {
    // Its whole group, which holds the display too.
    process.kill(-Number(browser.pid));
    server.close().closeAllConnections();
  };
};
