import { readFileSync } from "node:fs";
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from "@firebase/rules-unit-testing";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  Timestamp,
  updateDoc,
  where,
} from "firebase/firestore";
import { afterAll, beforeEach, test } from "vitest";
import { EMULATOR_SETTINGS } from "@/dev/firebase-emulators";

const ROOM_PATH = "rooms/K7MQ2X";
const NEW_ROOM_PATH = "rooms/ABCDEF";

setLogLevel("silent");
const environment = await initializeTestEnvironment({
  projectId: EMULATOR_SETTINGS.options.projectId,
  firestore: { rules: readFileSync("firestore.rules", "utf8") },
});
const host = environment.authenticatedContext("host").firestore();
const member = environment.authenticatedContext("member").firestore();
const signedOut = environment.unauthenticatedContext().firestore();

function createRoom(overrides = {}) {
  return {
    hostDevice: "host",
    currentItemId: "item-1",
    scrollPos: 1.5,
    transposeSemis: -2,
    updatedAt: serverTimestamp(),
    ...overrides,
  };
}

beforeEach(async () => {
  await environment.clearFirestore();
  await setDoc(doc(host, ROOM_PATH), createRoom());
});
afterAll(() => environment.cleanup());

test.each([
  ["the host can create a room", () => setDoc(doc(host, NEW_ROOM_PATH), createRoom())],
  [
    "the host can update its room",
    () => setDoc(doc(host, ROOM_PATH), createRoom({ scrollPos: 0 })),
  ],
  ["the host can delete its room", () => deleteDoc(doc(host, ROOM_PATH))],
  ["a signed-in user can get a room by its code", () => getDoc(doc(member, ROOM_PATH))],
  ["a signed-in user can see that a code is free", () => getDoc(doc(member, NEW_ROOM_PATH))],
])("%s", (_, request) => assertSucceeds(request()));

test.each([
  ["a signed-out user cannot get a room", () => getDoc(doc(signedOut, ROOM_PATH))],
  [
    "a signed-out user cannot create a room",
    () => setDoc(doc(signedOut, NEW_ROOM_PATH), createRoom()),
  ],
  ["a member cannot list rooms", () => getDocs(collection(member, "rooms"))],
  [
    "a host cannot list its own rooms",
    () => getDocs(query(collection(host, "rooms"), where("hostDevice", "==", "host"))),
  ],
  [
    "a member cannot create a room for another uid",
    () => setDoc(doc(member, NEW_ROOM_PATH), createRoom()),
  ],
  ["a member cannot update a room", () => setDoc(doc(member, ROOM_PATH), createRoom())],
  [
    "a member cannot take a room over",
    () => setDoc(doc(member, ROOM_PATH), createRoom({ hostDevice: "member" })),
  ],
  ["a member cannot delete a room", () => deleteDoc(doc(member, ROOM_PATH))],
  [
    "the host cannot hand its room over",
    () => setDoc(doc(host, ROOM_PATH), createRoom({ hostDevice: "member" })),
  ],
  [
    "the host cannot keep the old updatedAt",
    () => updateDoc(doc(host, ROOM_PATH), { scrollPos: 2 }),
  ],
])("%s", (_, request) => assertFails(request()));

test.each([
  { currentItemId: 7 },
  { currentItemId: "x".repeat(129) },
  { scrollPos: "1" },
  { scrollPos: -0.1 },
  { scrollPos: 10_001 },
  { scrollPos: NaN },
  { transposeSemis: 0.5 },
  { transposeSemis: 12 },
  { transposeSemis: -12 },
  { updatedAt: Timestamp.fromMillis(0) },
  { role: "admin" },
  { isPaid: true },
])("a room with %o is refused", async (fields) => {
  await assertFails(setDoc(doc(host, NEW_ROOM_PATH), createRoom(fields)));
  await assertFails(setDoc(doc(host, ROOM_PATH), createRoom(fields)));
});

test.each(Object.keys(createRoom()))("a room without %s is refused", async (field) => {
  const room = createRoom();
  delete room[field];
  await assertFails(setDoc(doc(host, ROOM_PATH), room));
});

test.each([
  "rooms/ABCDE",
  "rooms/ABCDEFG",
  "rooms/ABCDE0",
  "rooms/abcdef",
  `${ROOM_PATH}/members/host`,
  "roles/host",
  "entitlements/host",
])("a signed-in client cannot write %s", (path) =>
  assertFails(setDoc(doc(host, path), createRoom())),
);
