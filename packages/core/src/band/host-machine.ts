import * as v from "valibot";
import {
  CONTACT_TIMEOUT_MS,
  type Heartbeat,
  heartbeatSchema,
  type HostMessage,
  type MemberIdentity,
  type MemberRole,
  type RejectionReason,
  type RoomTopics,
  type Topic,
  type Update,
} from "./messages";

interface Peer {
  /** Increases with each connection. */
  readonly id: number;
  readonly address: string;
  readonly lastContactMs: number;
  /** Null until the peer has sent a heartbeat, which only a holder of the room's code can encrypt. */
  readonly identity: MemberIdentity | null;
}

interface GuessRecord {
  readonly address: string;
  readonly failureCount: number;
  readonly blockedUntilMs: number;
}

interface HostState {
  readonly updates: { readonly [Entry in Update as Entry["topic"]]?: Entry };
  readonly peers: readonly Peer[];
  readonly guesses: readonly GuessRecord[];
  /** The address at which the newest member reached this device. */
  readonly dialedHost: string | null;
  /** Whether a peer with another protocol version was rejected after the last admission. */
  readonly hasIncompatiblePeer: boolean;
}

export type HostEvent =
  | { readonly type: "connected"; readonly peerId: number; readonly address: string }
  | { readonly type: "received"; readonly peerId: number; readonly message: unknown }
  | { readonly type: "rejected"; readonly peerId: number; readonly reason: RejectionReason }
  | { readonly type: "disconnected"; readonly peerId: number }
  | { readonly type: "published"; readonly topics: RoomTopics }
  | { readonly type: "tick" };

type HostEffect =
  | { readonly type: "send"; readonly peerId: number; readonly message: HostMessage }
  | { readonly type: "close"; readonly peerId: number };

interface HostTransition {
  readonly state: HostState;
  readonly effects: readonly HostEffect[];
}

export const MAX_PEER_COUNT = 128;
/** Keeps one device from occupying every connection without knowing the code. */
const MAX_PENDING_PEERS_PER_ADDRESS = 32;
const FREE_GUESS_COUNT = 2;
const MAX_GUESS_DELAY_MS = 30_000;
const GUESS_RETENTION_MS = 600_000;

/** In sending order: the large set goes last. A display never receives charts, notes or names. */
const TOPICS_BY_ROLE: Record<MemberRole, readonly Topic[]> = {
  musician: ["unplannedItem", "position", "members", "set"],
  display: ["frame"],
};

const ACK: HostMessage = { type: "ack" };
const ipv4Schema = v.pipe(v.string(), v.ipv4());

export function createHostState(): HostState {
  return { updates: {}, peers: [], guesses: [], dialedHost: null, hasIncompatiblePeer: false };
}

function publishTopics(state: HostState, topics: RoomTopics): HostTransition {
  let { updates } = state;
  for (const [topic, value] of Object.entries(topics)) {
    const previous = updates[topic as Topic];
    if (previous?.value === value) continue;
    const revision = (previous?.revision ?? 0) + 1;
    updates = { ...updates, [topic]: { type: "update", topic, revision, value } };
  }
  const effects = state.peers.flatMap(({ id, identity }) =>
    (identity ? TOPICS_BY_ROLE[identity.role] : [])
      .filter((topic) => updates[topic] !== state.updates[topic])
      .map((topic): HostEffect => ({ type: "send", peerId: id, message: updates[topic]! })),
  );
  return { state: { ...state, updates }, effects };
}

function publishMembers(state: HostState, peers: readonly Peer[]): HostTransition {
  const members = peers.flatMap(({ identity }) =>
    identity ? { name: identity.name, role: identity.role } : [],
  );
  return publishTopics(state, { members });
}

function removePeers(state: HostState, shouldRemove: (peer: Peer) => boolean): HostTransition {
  const removedPeers = state.peers.filter(shouldRemove);
  const peers = state.peers.filter((peer) => !shouldRemove(peer));
  const closeEffects = removedPeers.map(({ id }): HostEffect => ({ type: "close", peerId: id }));
  if (!removedPeers.some(({ identity }) => identity))
    return { state: { ...state, peers }, effects: closeEffects };
  const published = publishMembers({ ...state, peers }, peers);
  return { state: published.state, effects: [...closeEffects, ...published.effects] };
}

function isAddressBlocked({ guesses }: HostState, address: string, nowMs: number): boolean {
  return guesses.some((guess) => guess.address === address && nowMs < guess.blockedUntilMs);
}

function recordWrongGuess(state: HostState, address: string, nowMs: number): HostState {
  const previous = state.guesses.find((guess) => guess.address === address);
  const failureCount = (previous?.failureCount ?? 0) + 1;
  const excessCount = failureCount - FREE_GUESS_COUNT;
  const delayMs = excessCount > 0 ? Math.min(1000 * 2 ** excessCount, MAX_GUESS_DELAY_MS) : 0;
  const record = { address, failureCount, blockedUntilMs: nowMs + delayMs };
  return { ...state, guesses: [...state.guesses.filter((guess) => guess !== previous), record] };
}

/** The rejected peer's channel closes itself, once it has sent the reason. */
function recordRejection(
  state: HostState,
  peerId: number,
  reason: RejectionReason,
  nowMs: number,
): HostTransition {
  const peer = state.peers.find(({ id }) => id === peerId);
  if (!peer) return { state, effects: [] };
  if (reason === "incompatible")
    return { state: { ...state, hasIncompatiblePeer: true }, effects: [] };
  const recorded = recordWrongGuess(state, peer.address, nowMs);
  // Each pending connection of a blocked address would otherwise be one more guess.
  return removePeers(
    recorded,
    ({ id, address, identity }) =>
      id !== peerId && !identity && isAddressBlocked(recorded, address, nowMs),
  );
}

/** Answers with every update that the member lacks, so that a lost message repairs itself. */
function answerHeartbeat(state: HostState, peerId: number, heartbeat: Heartbeat): HostEffect[] {
  const missingUpdates = TOPICS_BY_ROLE[heartbeat.role]
    .flatMap((topic) => state.updates[topic] ?? [])
    .filter(({ topic, revision }) => revision > (heartbeat.revisions[topic] ?? 0));
  const messages = missingUpdates.length > 0 ? missingUpdates : [ACK];
  return messages.map((message) => ({ type: "send", peerId, message }));
}

function admitPeer(
  state: HostState,
  peer: Peer,
  heartbeat: Heartbeat,
  nowMs: number,
): HostTransition {
  const { deviceId, name, role } = heartbeat;
  const removed = removePeers(
    state,
    ({ id, identity }) => id < peer.id && identity?.deviceId === deviceId,
  );
  const member = { ...peer, lastContactMs: nowMs, identity: { deviceId, name, role } };
  const peers = removed.state.peers.map((other) => (other === peer ? member : other));
  const published = publishMembers(removed.state, peers);
  const dialedHost = v.is(ipv4Schema, heartbeat.dialedHost)
    ? heartbeat.dialedHost
    : state.dialedHost;
  return {
    state: { ...published.state, peers, dialedHost, hasIncompatiblePeer: false },
    effects: [
      ...removed.effects,
      ...published.effects,
      ...answerHeartbeat(published.state, peer.id, heartbeat),
    ],
  };
}

function receiveMessage(
  state: HostState,
  peerId: number,
  message: unknown,
  nowMs: number,
): HostTransition {
  const peer = state.peers.find(({ id }) => id === peerId);
  if (!peer) return { state, effects: [] };
  const { success, output: heartbeat } = v.safeParse(heartbeatSchema, message);
  if (!success) return { state, effects: [] };
  if (!peer.identity) return admitPeer(state, peer, heartbeat, nowMs);
  const peers = state.peers.map((other) =>
    other === peer ? { ...peer, lastContactMs: nowMs } : other,
  );
  return {
    state: { ...state, peers },
    effects: answerHeartbeat(state, peerId, { ...heartbeat, ...peer.identity }),
  };
}

function addPeer(state: HostState, peer: Peer, nowMs: number): HostTransition {
  const pendingCount = state.peers.filter(
    ({ address, identity }) => address === peer.address && !identity,
  ).length;
  const isFull =
    state.peers.length >= MAX_PEER_COUNT || pendingCount >= MAX_PENDING_PEERS_PER_ADDRESS;
  if (isFull || isAddressBlocked(state, peer.address, nowMs))
    return { state, effects: [{ type: "close", peerId: peer.id }] };
  return { state: { ...state, peers: [...state.peers, peer] }, effects: [] };
}

/** The host's side of the protocol, as a pure function. `nowMs` comes from a monotonic clock. */
export function reduceHost(state: HostState, event: HostEvent, nowMs: number): HostTransition {
  switch (event.type) {
    case "connected": {
      const { peerId: id, address } = event;
      return addPeer(state, { id, address, lastContactMs: nowMs, identity: null }, nowMs);
    }
    case "received":
      return receiveMessage(state, event.peerId, event.message, nowMs);
    case "rejected":
      return recordRejection(state, event.peerId, event.reason, nowMs);
    case "disconnected":
      return removePeers(state, ({ id }) => id === event.peerId);
    case "published":
      return publishTopics(state, event.topics);
    case "tick": {
      const guesses = state.guesses.filter(
        ({ blockedUntilMs }) => nowMs - blockedUntilMs < GUESS_RETENTION_MS,
      );
      return removePeers(
        { ...state, guesses },
        ({ lastContactMs }) => nowMs - lastContactMs >= CONTACT_TIMEOUT_MS,
      );
    }
  }
}
