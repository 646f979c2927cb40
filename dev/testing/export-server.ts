import { once } from "node:events";
import { createServer, type Server } from "node:http";
import path from "node:path";
import sirv from "sirv";

export const EXPORT_URL = "http://127.0.0.1:8090";

/** Serves the output of `npm run build:dev` at EXPORT_URL. */
export async function startExportServer(): Promise<Server> {
  const { hostname, port } = new URL(EXPORT_URL);
  const server = createServer(
    sirv(path.join(__dirname, "../dist/web"), { single: true, etag: true }),
  );
  await once(server.listen(Number(port), hostname), "listening");
  return server;
}
