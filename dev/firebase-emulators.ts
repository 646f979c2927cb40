import type { FirebaseSettings } from "@/lib/cloud/firebase-settings";

/** Ports match firebase.json. The `demo-` prefix keeps the Firebase CLI off any real project. */
export const EMULATOR_SETTINGS = {
  options: { apiKey: "demo-api-key", projectId: "demo-worship-music-bible", appId: "demo-app" },
  emulators: { host: "127.0.0.1", authPort: 9099, firestorePort: 8080, functionsPort: 5001 },
} satisfies FirebaseSettings;

export const EMULATOR_ARGUMENTS = [
  "--only",
  "auth,firestore,functions",
  "--project",
  EMULATOR_SETTINGS.options.projectId,
];
