import { once } from "node:events";
import http from "node:http";
import sirv from "sirv";
import { cachedBuild, expo } from "./project";

const INPUTS = ["src", "App.js", "index.js", "app.json", "babel.config.js", "package-lock.json"];

export const buildPreview = () =>
  cachedBuild("web", INPUTS, async (out) => {
    console.error("Building the app for the web…");
    await expo(["export", "--platform", "web", "--output-dir", out]);
  });

/** Expo's own server listens on every interface, so the export is served here instead. */
export async function servePreview(port) {
  const server = http.createServer(sirv(await buildPreview(), { dev: true }));
  await once(server.listen(port, "127.0.0.1"), "listening");
  return { server, url: `http://127.0.0.1:${server.address().port}/` };
}
