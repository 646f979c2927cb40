import type { TcpConnection, TcpHandlers } from "../network/sockets";
import { createMessageReader, encodeMessage } from "./framing";
import {
  createMemberState,
  isFinalStatus,
  type MemberEvent,
  type MemberState,
  reduceMember,
} from "./member-machine";
import {
  CONTACT_TIMEOUT_MS,
  type Heartbeat,
  MAX_HOST_MESSAGE_BYTES,
  type MemberIdentity,
} from "./messages";
import { createOutbox, type Outbox } from "./outbox";

/** Opens a byte stream to the host over one transport, or rejects within a bounded time. */
export type Dialer = (handlers: TcpHandlers) => Promise<TcpConnection>;

export type MemberSnapshot = Pick<MemberState, "status" | "topics">;

interface JoinOptions {
  readonly identity: MemberIdentity;
  readonly dial: Dialer;
  readonly onChange: (snapshot: MemberSnapshot) => void;
}

interface Link {
  /** Null while dialling. */
  stream: { connection: TcpConnection; outbox: Outbox; openedAtMs: number } | null;
}

const TICK_INTERVAL_MS = 500;
const HEARTBEAT_INTERVAL_MS = 3000;

/** Runs the member's state machine, and redials a lost link. Returns a function that leaves. */
export function joinRoom({ identity, dial, onChange }: JoinOptions): () => void {
  let state = createMemberState(performance.now());
  let activeLink: Link | null = null;
  let lastHeartbeatMs = 0;

  function dispatchEvent(event: MemberEvent): void {
    const previous = state;
    state = reduceMember(state, event, performance.now());
    const { status, topics } = state;
    if (isFinalStatus(status)) leaveRoom();
    if (status !== previous.status || topics !== previous.topics) onChange({ status, topics });
  }

  function closeLink(): void {
    const stream = activeLink?.stream;
    activeLink = null;
    stream?.connection.close();
  }

  function sendHeartbeat(): void {
    if (!activeLink?.stream) return;
    const heartbeat: Heartbeat = {
      ...identity,
      dialedHost: activeLink.stream.connection.remoteHost,
      revisions: state.revisions,
    };
    lastHeartbeatMs = performance.now();
    activeLink.stream.outbox.enqueue("heartbeat", encodeMessage(heartbeat));
  }

  async function openLink(): Promise<void> {
    const link: Link = { stream: null };
    activeLink = link;
    dispatchEvent({ type: "linkOpened" });
    const closeIfActive = (): void => {
      if (activeLink === link) closeLink();
    };
    const readChunk = createMessageReader({
      maxBytes: MAX_HOST_MESSAGE_BYTES,
      onMessage: (message) => dispatchEvent({ type: "received", message }),
      onOversize: closeIfActive,
    });
    const connection = await dial({
      onData: (chunk) => {
        if (activeLink !== link) return;
        dispatchEvent({ type: "bytesReceived" });
        readChunk(chunk);
      },
      onClose: closeIfActive,
    }).catch(closeIfActive);
    if (!connection) return;
    if (activeLink !== link) return connection.close();
    link.stream = { connection, outbox: createOutbox(connection), openedAtMs: performance.now() };
    sendHeartbeat();
  }

  function handleTick(): void {
    dispatchEvent({ type: "tick" });
    if (!activeLink) return void openLink();
    if (!activeLink.stream) return;
    const nowMs = performance.now();
    const silenceMs = nowMs - Math.max(state.lastContactMs, activeLink.stream.openedAtMs);
    if (silenceMs >= CONTACT_TIMEOUT_MS) closeLink();
    else if (nowMs - lastHeartbeatMs >= HEARTBEAT_INTERVAL_MS) sendHeartbeat();
  }

  function leaveRoom(): void {
    clearInterval(tickTimer);
    closeLink();
  }

  const tickTimer = setInterval(handleTick, TICK_INTERVAL_MS);
  void openLink();
  return leaveRoom;
}
