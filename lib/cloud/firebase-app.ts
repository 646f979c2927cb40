import { type FirebaseApp, getApps, initializeApp } from "firebase/app";
import type { FirebaseSettings } from "./firebase-settings";

/** Returns the one Firebase app. */
export function getFirebaseApp({ options }: FirebaseSettings): FirebaseApp {
  return getApps()[0] ?? initializeApp(options, { automaticDataCollectionEnabled: false });
}
