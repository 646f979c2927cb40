import { encodeMessage } from "@worship/core/band/framing";
import type { HostMessage } from "@worship/core/band/messages";
import type { Dialer } from "@worship/core/band/room-member";
import type { Position } from "@worship/core/performance/live-set";
import {
  deleteDoc,
  doc,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  onSnapshot,
  runTransaction,
  serverTimestamp,
  setDoc,
  type Timestamp,
} from "firebase/firestore";

export interface FirestoreClient {
  readonly firestore: Firestore;
  readonly uid: string;
}

interface RemoteRoom {
  readonly code: string;
  writePosition(position: Position): Promise<void>;
  deleteRoom(): Promise<void>;
}

interface ClaimOptions {
  readonly preferredCode: string;
  readonly createCode: () => string;
  readonly position: Position;
}

const MAX_CLAIM_ATTEMPTS = 5;

function getRoomReference({ firestore }: FirestoreClient, code: string): DocumentReference {
  return doc(firestore, "rooms", code);
}

function createRoomData(
  hostDevice: string,
  { currentItemId, scrollPos, transposeSemis }: Position,
): DocumentData {
  return { hostDevice, currentItemId, scrollPos, transposeSemis, updatedAt: serverTimestamp() };
}

/** Creates a room, or resumes this uid's own. A code that another host holds is replaced. */
export async function claimRemoteRoom(
  client: FirestoreClient,
  { preferredCode, createCode, position }: ClaimOptions,
): Promise<RemoteRoom> {
  for (let attempt = 0; attempt < MAX_CLAIM_ATTEMPTS; attempt++) {
    const code = attempt === 0 ? preferredCode : createCode();
    const reference = getRoomReference(client, code);
    const isClaimed = await runTransaction(client.firestore, async (transaction) => {
      const room = await transaction.get(reference);
      if (room.exists() && room.get("hostDevice") !== client.uid) return false;
      transaction.set(reference, createRoomData(client.uid, position));
      return true;
    });
    if (isClaimed)
      return {
        code,
        writePosition: (latest) => setDoc(reference, createRoomData(client.uid, latest)),
        deleteRoom: () => deleteDoc(reference),
      };
  }
  throw new Error(`Other hosts hold all ${MAX_CLAIM_ATTEMPTS} attempted room codes`);
}

/** Presents a room document as a host's byte stream, so that one member implementation serves all. */
export function createRemoteDialer(signIn: () => Promise<FirestoreClient>, code: string): Dialer {
  let lastUpdatedAt: Timestamp | null = null;
  let revision = 0;

  function convertSnapshot(snapshot: DocumentSnapshot): HostMessage | null {
    if (snapshot.metadata.fromCache) return null;
    if (!snapshot.exists())
      return lastUpdatedAt ? { type: "ended" } : { type: "rejected", reason: "wrong-code" };
    const { currentItemId, scrollPos, transposeSemis, updatedAt } = snapshot.data();
    // A new subscription repeats the last write, which is no sign that the host is still there.
    if (lastUpdatedAt?.isEqual(updatedAt)) return null;
    lastUpdatedAt = updatedAt;
    const value = { currentItemId, scrollPos, transposeSemis };
    return { type: "update", topic: "position", revision: ++revision, value };
  }

  return async ({ onData }) => {
    const unsubscribe = onSnapshot(
      getRoomReference(await signIn(), code),
      { includeMetadataChanges: true },
      (snapshot) => {
        const message = convertSnapshot(snapshot);
        if (message) onData(encodeMessage(message));
      },
      // After a refusal the contact timeout redials, which spaces out the billed attempts.
      () => undefined,
    );
    return { remoteHost: "firestore", write: async () => undefined, close: unsubscribe };
  };
}
