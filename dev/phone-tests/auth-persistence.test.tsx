import { afterEach, beforeEach, expect, jest, test } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { deleteApp, initializeApp } from "firebase/app";
import { initializeAuth, signInAnonymously } from "firebase/auth";
import { authPersistence } from "@/lib/cloud/auth-persistence";

let accountCount = 0;

/** Answers the two Identity Toolkit requests of an anonymous sign-in. */
async function answerAuthRequest(url) {
  if (url.includes("accounts:signUp")) accountCount++;
  const localId = `uid-${accountCount}`;
  const body = {
    localId,
    idToken: "id",
    refreshToken: "refresh",
    expiresIn: "3600",
    users: [{ localId }],
  };
  return { ok: true, json: async () => body };
}

/** Runs Firebase's own React Native build, as one launch of the app would. */
async function launchAndSignIn() {
  const app = initializeApp({ apiKey: "key" });
  const { user } = await signInAnonymously(initializeAuth(app, { persistence: authPersistence }));
  await deleteApp(app);
  return user.uid;
}

beforeEach(() => void jest.spyOn(globalThis, "fetch").mockImplementation(answerAuthRequest));
afterEach(() => AsyncStorage.clear());

test("the uid survives a restart", async () => {
  expect(await launchAndSignIn()).toBe(await launchAndSignIn());
});

test("cleared storage gives a new uid", async () => {
  const firstUid = await launchAndSignIn();
  await AsyncStorage.clear();
  expect(await launchAndSignIn()).not.toBe(firstUid);
});

test("sign-in succeeds when storage refuses writes", async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("SQLITE_FULL"));
  expect(await launchAndSignIn()).toBe(`uid-${accountCount}`);
});
