import { randomUUID } from "node:crypto";
import { initializeApp } from "firebase/app";
import { connectAuthEmulator, getAuth, signInAnonymously } from "firebase/auth";
import { connectFirestoreEmulator, getFirestore } from "firebase/firestore";
import type { FirestoreClient } from "@/lib/cloud/remote-room";
import { EMULATOR_SETTINGS } from "../firebase-emulators";

/** Signs in to the emulators as a new device. End it with `deleteApp(client.firestore.app)`. */
export async function createEmulatorClient(): Promise<FirestoreClient> {
  const { host, authPort, firestorePort } = EMULATOR_SETTINGS.emulators;
  const app = initializeApp(EMULATOR_SETTINGS.options, randomUUID());
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, firestorePort);
  const { user } = await signInAnonymously(auth);
  return { firestore, uid: user.uid };
}
