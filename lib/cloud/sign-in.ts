import { type Auth, connectAuthEmulator, initializeAuth, signInAnonymously } from "firebase/auth";
import { connectFirestoreEmulator, type Firestore, getFirestore } from "firebase/firestore";
import { authPersistence } from "./auth-persistence";
import { getFirebaseApp } from "./firebase-app";
import type { FirebaseSettings } from "./firebase-settings";
import type { FirestoreClient } from "./remote-room";

interface FirebaseServices {
  readonly auth: Auth;
  readonly firestore: Firestore;
}

let services: FirebaseServices | undefined;

function initializeServices(settings: FirebaseSettings): FirebaseServices {
  const app = getFirebaseApp(settings);
  const auth = initializeAuth(app, { persistence: authPersistence });
  const firestore = getFirestore(app);
  if (settings.emulators) {
    const { host, authPort, firestorePort } = settings.emulators;
    connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
    connectFirestoreEmulator(firestore, host, firestorePort);
  }
  return { auth, firestore };
}

/** Signs in anonymously, reusing the stored uid. */
export async function signInToFirestore(settings: FirebaseSettings): Promise<FirestoreClient> {
  const { auth, firestore } = (services ??= initializeServices(settings));
  const { user } = await signInAnonymously(auth);
  return { firestore, uid: user.uid };
}
