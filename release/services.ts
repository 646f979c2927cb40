import { hasMicrophonePermission, startMicrophone } from "@/lib/audio/microphone";
import { openLockScreenSession } from "@/lib/audio/open-lock-screen-session";
import { playClip } from "@/lib/audio/play-clip";
import { PUBLIC_BIBLE_ENDPOINTS } from "@/lib/bible/bible-endpoints";
import type { FirebaseSettings } from "@/lib/cloud/firebase-settings";
import { deviceSockets } from "@/lib/network/device-sockets";
import type { Services } from "@/lib/services/services";
import { openSqliteConnection } from "@/lib/storage/sqlite-connection";
import { releaseMediaStores } from "./media/chosen-directory";

function readFirebaseSettings(): FirebaseSettings | null {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const appId = process.env.EXPO_PUBLIC_FIREBASE_APP_ID;
  return apiKey && projectId && appId ? { options: { apiKey, projectId, appId } } : null;
}

export const releaseServices: Services = {
  openConnection: openSqliteConnection,
  audio: { playClip, hasMicrophonePermission, startMicrophone, openLockScreenSession },
  sockets: deviceSockets,
  bibleEndpoints: PUBLIC_BIBLE_ENDPOINTS,
  mediaStores: releaseMediaStores,
  firebase: readFirebaseSettings(),
};
