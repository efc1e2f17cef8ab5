import { precacheAndRoute, type PrecacheEntry } from "workbox-precaching";
import { registerRoute } from "workbox-routing";
import { INBOX_CACHE, TOOLS_CACHE } from "./cacheNames";

declare const self: ServiceWorkerGlobalScope;
/** The build lists its files: what the app starts with, and its tools. */
declare const SHELL: PrecacheEntry[];
declare const TOOLS: string[];

const keptPaths = async (cache: Cache) =>
  (await cache.keys()).map(({ url }) => new URL(url).pathname);

/** An update is ready only when it can do offline what the old version could. */
const renewTools = async () => {
  const cache = await caches.open(TOOLS_CACHE);
  const kept = await keptPaths(cache);
  if (kept.length === 0) return;
  await cache.addAll(TOOLS.filter((path) => !kept.includes(path)));
};

const dropOldTools = async () => {
  // Another tab goes on running the old version.
  if ((await self.clients.matchAll()).length > 1) return;
  const cache = await caches.open(TOOLS_CACHE);
  for (const path of await keptPaths(cache))
    if (!TOOLS.includes(path)) await cache.delete(path);
};

const receiveShare = async ({ request }: { request: Request }) => {
  const inbox = await caches.open(INBOX_CACHE);
  for (const file of (await request.formData()).getAll("files")) {
    if (typeof file === "string") continue;
    const query = new URLSearchParams({ name: file.name });
    await inbox.put(`/${crypto.randomUUID()}?${query}`, new Response(file));
  }
  return Response.redirect("/", 303);
};

precacheAndRoute(SHELL);
registerRoute("/share", receiveShare, "POST");

self.addEventListener("install", (event) => event.waitUntil(renewTools()));
self.addEventListener("activate", (event) =>
  event.waitUntil(dropOldTools().then(() => self.clients.claim())),
);
// The page's only message says that nothing would be lost by an update now.
self.addEventListener("message", () => void self.skipWaiting());
