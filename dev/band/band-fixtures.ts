import type { MemberIdentity } from "@worship/core/band/messages";
import { type Dialer, joinRoom, type MemberSnapshot } from "@worship/core/band/room-member";
import { createLiveItem, type LiveSet, type Position } from "@worship/core/performance/live-set";
import { generateSongs } from "../testing/sample-songs";

export const ROOM_CODE = "K7MQ2X";

export function createSampleSet(songCount: number): LiveSet {
  const items = generateSongs(songCount).map((song, index) =>
    createLiveItem({ id: `item-${index}`, type: "song", label: song.title, song }),
  );
  return { id: "set-1", name: "Saturday", serviceDate: null, items };
}

export function createPosition(itemIndex: number, scrollPos: number = 0): Position {
  return { currentItemId: `item-${itemIndex}`, scrollPos, transposeSemis: 0 };
}

export interface TestMember {
  snapshot: MemberSnapshot;
  onChange?: () => void;
  readonly leave: () => void;
}

let memberCount = 0;

export function joinTestMember(dial: Dialer, identity: Partial<MemberIdentity> = {}): TestMember {
  const deviceId = `device-${memberCount++}`;
  const member: TestMember = {
    snapshot: { status: "connecting", topics: {} },
    leave: joinRoom({
      identity: { code: ROOM_CODE, deviceId, name: "Guitar", role: "musician", ...identity },
      dial,
      onChange: (snapshot) => {
        member.snapshot = snapshot;
        member.onChange?.();
      },
    }),
  };
  return member;
}
