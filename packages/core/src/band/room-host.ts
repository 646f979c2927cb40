import type { TcpServerHandlers } from "../network/sockets";
import { createMessageReader, encodeMessage } from "./framing";
import { createHostState, type HostEvent, reduceHost } from "./host-machine";
import type { KeyExchange } from "./key-exchange";
import {
  type HostMessage,
  MAX_MEMBER_MESSAGE_BYTES,
  type Member,
  type RoomTopics,
} from "./messages";
import { createOutbox, type Outbox } from "./outbox";
import { acceptSecureChannel } from "./secure-channel";

export interface RoomHost extends TcpServerHandlers {
  readonly code: string;
  publish(topics: RoomTopics): void;
  /** Tells the members to stop following. */
  announceEnd(): void;
  /** Disconnects the members. Without `announceEnd` they keep redialling. */
  close(): void;
}

export interface HostSnapshot {
  readonly members: readonly Member[];
  readonly dialedHost: string | null;
  readonly hasIncompatiblePeer: boolean;
}

const TICK_INTERVAL_MS = 1000;

/** Runs the host's state machine over the connections that any transport passes to `onConnection`. */
export function createRoomHost(
  keyExchange: KeyExchange,
  onChange?: (snapshot: HostSnapshot) => void,
): RoomHost {
  const outboxes = new Map<number, Outbox>();
  const encodedMessages = new WeakMap<HostMessage, Uint8Array>();
  let state = createHostState();
  let nextPeerId = 0;

  function sendMessage(outbox: Outbox, message: HostMessage): void {
    const bytes = encodedMessages.get(message) ?? encodeMessage(message);
    encodedMessages.set(message, bytes);
    outbox.enqueue(message.type === "update" ? message.topic : message.type, bytes);
  }

  function dispatchEvent(event: HostEvent): void {
    const previous = state;
    const transition = reduceHost(state, event, performance.now());
    state = transition.state;
    for (const effect of transition.effects) {
      const outbox = outboxes.get(effect.peerId);
      if (effect.type === "close") {
        outboxes.delete(effect.peerId);
        outbox?.close();
      } else if (outbox) {
        sendMessage(outbox, effect.message);
      }
    }
    const { updates, dialedHost, hasIncompatiblePeer } = state;
    if (
      updates.members !== previous.updates.members ||
      hasIncompatiblePeer !== previous.hasIncompatiblePeer
    )
      onChange?.({ members: updates.members?.value ?? [], dialedHost, hasIncompatiblePeer });
  }

  const tickTimer = setInterval(() => dispatchEvent({ type: "tick" }), TICK_INTERVAL_MS);

  return {
    code: keyExchange.code,
    onConnection: (connection) => {
      const peerId = nextPeerId++;
      const disconnectPeer = (): void => dispatchEvent({ type: "disconnected", peerId });
      const channel = acceptSecureChannel(connection, keyExchange, {
        onData: createMessageReader({
          maxBytes: MAX_MEMBER_MESSAGE_BYTES,
          onMessage: (message) => dispatchEvent({ type: "received", peerId, message }),
          onOversize: disconnectPeer,
        }),
        onRejection: (reason) => dispatchEvent({ type: "rejected", peerId, reason }),
      });
      outboxes.set(peerId, createOutbox(channel));
      dispatchEvent({ type: "connected", peerId, address: connection.remoteHost });
      return { onData: channel.readChunk, onClose: disconnectPeer };
    },
    publish: (topics) => dispatchEvent({ type: "published", topics }),
    announceEnd: () => outboxes.forEach((outbox) => sendMessage(outbox, { type: "ended" })),
    close: () => {
      clearInterval(tickTimer);
      outboxes.forEach((outbox) => outbox.close());
      outboxes.clear();
      state = createHostState();
    },
  };
}
