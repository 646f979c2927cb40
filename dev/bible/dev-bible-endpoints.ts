import type { BibleEndpoints } from "@/lib/bible/bible-endpoints";

export const BIBLE_SERVER_PORT = 8092;

export const DEV_BIBLE_ENDPOINTS: BibleEndpoints = {
  freeUseApi: `http://127.0.0.1:${BIBLE_SERVER_PORT}`,
  esvApi: `http://127.0.0.1:${BIBLE_SERVER_PORT}`,
};
