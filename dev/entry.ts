import { start } from "@/release/start";
import { releaseServices } from "@/release/services";
import { DEV_BIBLE_ENDPOINTS } from "./bible/dev-bible-endpoints";
import { EMULATOR_SETTINGS } from "./firebase-emulators";
import { devMediaStores } from "./media/dev-media-stores";
import { devSockets } from "./sockets/dev-sockets";

start({
  ...releaseServices,
  sockets: devSockets,
  bibleEndpoints: DEV_BIBLE_ENDPOINTS,
  mediaStores: devMediaStores,
  firebase: EMULATOR_SETTINGS,
});
