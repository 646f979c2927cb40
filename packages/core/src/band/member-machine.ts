import * as v from "valibot";
import {
  CONTACT_TIMEOUT_MS,
  type HostMessage,
  hostMessageSchema,
  type RoomTopics,
} from "./messages";

export type MemberStatus =
  | "connecting"
  /** No host has answered within CONTACT_TIMEOUT_MS of the start. Dialling continues. */
  | "unreachable"
  | "connected"
  | "reconnecting"
  | "wrong-code"
  | "incompatible"
  | "ended";

export interface MemberState {
  readonly status: MemberStatus;
  /** Kept through a lost link, so that the last chart or slide stays on screen. */
  readonly topics: RoomTopics;
  /** Valid for one link only, because a restarted host counts from 1 again. */
  readonly revisions: Readonly<Record<string, number>>;
  readonly lastContactMs: number;
}

export type MemberEvent =
  | { readonly type: "linkOpened" }
  /** Part of a message arrived. Over Bluetooth a set can take longer than CONTACT_TIMEOUT_MS. */
  | { readonly type: "bytesReceived" }
  | { readonly type: "received"; readonly message: unknown }
  | { readonly type: "tick" };

export function createMemberState(nowMs: number): MemberState {
  return { status: "connecting", topics: {}, revisions: {}, lastContactMs: nowMs };
}

export function isFinalStatus(status: MemberStatus): boolean {
  return status === "wrong-code" || status === "incompatible" || status === "ended";
}

export function isJoinedStatus(status: MemberStatus): boolean {
  return status === "connected" || status === "reconnecting";
}

function applyMessage(state: MemberState, message: HostMessage, nowMs: number): MemberState {
  if (message.type === "ended") return { ...state, status: "ended" };
  if (message.type === "rejected") {
    // A host that refuses a code which it accepted before has opened a new room.
    const hasRoomEnded = message.reason === "wrong-code" && isJoinedStatus(state.status);
    return { ...state, status: hasRoomEnded ? "ended" : message.reason };
  }
  const connectedState: MemberState = { ...state, status: "connected", lastContactMs: nowMs };
  if (message.type === "ack" || message.revision <= (state.revisions[message.topic] ?? 0))
    return connectedState;
  return {
    ...connectedState,
    topics: { ...state.topics, [message.topic]: message.value },
    revisions: { ...state.revisions, [message.topic]: message.revision },
  };
}

/** The member's side of the protocol, as a pure function. `nowMs` comes from a monotonic clock. */
export function reduceMember(state: MemberState, event: MemberEvent, nowMs: number): MemberState {
  if (isFinalStatus(state.status)) return state;
  switch (event.type) {
    case "linkOpened":
      return { ...state, revisions: {} };
    case "bytesReceived": {
      const isAdmitted = Object.keys(state.revisions).length > 0;
      return isAdmitted ? { ...state, lastContactMs: nowMs } : state;
    }
    case "received": {
      const { success, output } = v.safeParse(hostMessageSchema, event.message, {
        abortEarly: true,
      });
      return success ? applyMessage(state, output, nowMs) : state;
    }
    case "tick":
      if (nowMs - state.lastContactMs < CONTACT_TIMEOUT_MS) return state;
      return { ...state, status: isJoinedStatus(state.status) ? "reconnecting" : "unreachable" };
  }
}
