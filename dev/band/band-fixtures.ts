import { randomBytes } from "node:crypto";
import { createKeyExchange, type KeyExchange } from "@worship/core/band/key-exchange";
import { createRoomHost, type RoomHost } from "@worship/core/band/room-host";
import { type Dialer, joinRoom, type MemberSnapshot } from "@worship/core/band/room-member";
import { createSecureDialer } from "@worship/core/band/secure-channel";
import * as primitives from "@worship/core/crypto/primitives";
import { createLiveItem, type LiveSet, type Position } from "@worship/core/performance/live-set";
import { generateSongs } from "../testing/sample-songs";

export const ROOM_CODE = "K7MQ2X";

export function createSampleSet(songCount: number): LiveSet {
  const items = generateSongs(songCount).map((song, index) =>
    createLiveItem({ id: `item-${index}`, type: "song", label: song.title, song }),
  );
  return { id: "set-1", name: "Saturday", serviceDate: null, items };
}

export function createReadingSet(translationId: string): LiveSet {
  const item = createLiveItem({
    id: "reading",
    type: "verse",
    label: "Psalm 23",
    verseRef: "PSA 23",
    translationId,
  });
  return { ...createSampleSet(0), items: [item] };
}

export function createPosition(itemIndex: number, scrollPos: number = 0): Position {
  return { currentItemId: `item-${itemIndex}`, scrollPos, transposeSemis: 0 };
}

export function createTestKeyExchange(code: string): KeyExchange {
  return createKeyExchange(primitives, code, randomBytes);
}

export function createTestHost(): RoomHost {
  return createRoomHost(createTestKeyExchange(ROOM_CODE));
}

export interface TestMember {
  snapshot: MemberSnapshot;
  onChange?: () => void;
  readonly leave: () => void;
}

let memberCount = 0;

export function joinTestMember(dial: Dialer): TestMember {
  const deviceId = `device-${memberCount++}`;
  const member: TestMember = {
    snapshot: { status: "connecting", topics: {} },
    leave: joinRoom({
      identity: { deviceId, name: "Guitar", role: "musician" },
      dial,
      onChange: (snapshot) => {
        member.snapshot = snapshot;
        member.onChange?.();
      },
    }),
  };
  return member;
}

/** Joins through the secure channel, as a member does over Wi-Fi or Bluetooth. */
export function joinLocalTestMember(dial: Dialer, code: string = ROOM_CODE): TestMember {
  return joinTestMember(createSecureDialer(dial, createTestKeyExchange(code)));
}
