import { once } from "node:events";
import { createBibleApiServer, DEV_ESV_KEYS } from "../bible/bible-api-server";
import { BIBLE_SERVER_PORT, DEV_BIBLE_ENDPOINTS } from "../bible/dev-bible-endpoints";

export async function startServer(): Promise<string[]> {
  await once(createBibleApiServer().listen(BIBLE_SERVER_PORT, "127.0.0.1"), "listening");
  return [`Bible services: ${DEV_BIBLE_ENDPOINTS.freeUseApi} (ESV key "${DEV_ESV_KEYS.accepted}")`];
}
