import { start } from "@/release/start";
import { releaseServices } from "@/release/services";
import { EMULATOR_SETTINGS } from "./firebase-emulators";
import { devMediaStores } from "./media/dev-media-stores";

start({ ...releaseServices, mediaStores: devMediaStores, firebase: EMULATOR_SETTINGS });
