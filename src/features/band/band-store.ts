import type { HostSnapshot } from "@worship/core/band/room-host";
import type { MemberSnapshot } from "@worship/core/band/room-member";
import { MEMBER_ROLES, type RoomTopics } from "@worship/core/band/messages";
import { type Transport, TRANSPORTS } from "@worship/core/band/room-address";
import { createRoomCode } from "@worship/core/band/room-code";
import { randomUUID } from "expo-crypto";
import * as v from "valibot";
import { create } from "zustand";
import { getRandomBytes } from "@/lib/device/random-bytes";
import { createSettingsStore } from "@/lib/settings/create-settings-store";

const hostingSchema = v.object({
  code: v.string(),
  /** Differs from `code` only when another church's remote room holds that code. */
  remoteCode: v.string(),
  transports: v.array(v.picklist(TRANSPORTS)),
});

const membershipSchema = v.object({
  code: v.string(),
  name: v.string(),
  role: v.picklist(MEMBER_ROLES),
  transport: v.picklist(TRANSPORTS),
  /** The host's address, or empty to search for it. */
  address: v.string(),
  /** Random for each membership. It lets the host replace this device's previous connection. */
  deviceId: v.string(),
});

export type Membership = v.InferOutput<typeof membershipSchema>;

/** Device state, stored so that a restarted app hosts or rejoins the same room. */
export const useBandSession = createSettingsStore(
  "band-session",
  v.object({
    hosting: v.fallback(v.nullable(hostingSchema), null),
    membership: v.fallback(v.nullable(membershipSchema), null),
    lastMemberName: v.fallback(v.string(), ""),
  }),
);

export type TransportProblem = "denied" | "poweredOff" | "unsupported" | "unavailable";
export type TransportStatus = "starting" | "ready" | TransportProblem;

interface HostStatus extends HostSnapshot, Partial<Record<Transport, TransportStatus>> {
  readonly port: number | null;
}

export const useHostStatus = create<HostStatus>(() => ({
  members: [],
  dialedHost: null,
  hasIncompatiblePeer: false,
  port: null,
}));

/** What this device shares whenever it hosts. */
export const useHostedTopics = create<RoomTopics>(() => ({}));

export const useJoinedRoom = create<MemberSnapshot & { problem: TransportProblem | null }>(() => ({
  status: "connecting",
  topics: {},
  problem: null,
}));

export function publishToBand(topics: RoomTopics): void {
  useHostedTopics.setState(topics);
}

export function generateRoomCode(): string {
  return createRoomCode(getRandomBytes);
}

/** The room opens with its first transport and ends with its last. */
export function setTransportHosted(transport: Transport, isHosted: boolean): void {
  const { hosting } = useBandSession.getState();
  const code = hosting?.code ?? generateRoomCode();
  const transports = TRANSPORTS.filter((candidate) =>
    candidate === transport ? isHosted : hosting?.transports.includes(candidate),
  );
  useBandSession.setState({
    hosting: transports.length > 0 ? { code, remoteCode: code, ...hosting, transports } : null,
  });
}

export function joinBand(details: Omit<Membership, "deviceId">): void {
  useJoinedRoom.setState(useJoinedRoom.getInitialState());
  useBandSession.setState({
    hosting: null,
    membership: { ...details, deviceId: randomUUID() },
    lastMemberName: details.name,
  });
}

/** Ends the hosted room, or leaves the joined one. */
export function leaveBand(): void {
  useBandSession.setState({ hosting: null, membership: null });
  useJoinedRoom.setState(useJoinedRoom.getInitialState());
}
