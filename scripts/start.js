import { servePreview } from "./lib/preview";

export default async function start() {
  const port = process.env.PORT || "8081";
  if (!/^\d+$/.test(port) || port > 65535) {
    throw new Error(`PORT must be a number up to 65535, not "${port}".`);
  }
  const { url } = await servePreview(Number(port)).catch((error) => {
    if (error.code !== "EADDRINUSE") throw error;
    throw new Error(`Port ${port} is in use. Set PORT to another.`);
  });
  console.log(`Work Line is running at ${url}`);
}
