import type { TcpConnection, TcpHandlers, TcpServerHandlers } from "../network/sockets";

/**
 * A reliable byte stream over small packets that may be lost or repeated, as in Bluetooth LE.
 *
 * A packet is `[streamId: 2 bytes][type][sequence][payload]`. The sender writes a burst of chunks
 * and marks the last as POLL. The receiver answers a POLL with an ACK that lists the chunks it
 * holds, and the next burst repeats the others. The stream id separates members, because a
 * Bluetooth host notifies all of them at once and is not told which one wrote.
 */
export const MAX_PACKET_BYTES = 20;
const HEADER_BYTES = 4;
const CHUNK_BYTES = MAX_PACKET_BYTES - HEADER_BYTES;
const PACKET_TYPES = { data: 0, poll: 1, ack: 2, close: 3 } as const;
/** An ACK spends one payload byte on each chunk of the window. */
const WINDOW_SIZE = CHUNK_BYTES;
const SEQUENCE_MASK = 0xff;
const ACK_TIMEOUT_MS = 250;
const MAX_RETRY_COUNT = 40;

/** A rejection counts as a lost packet. */
type PacketSender = (packet: Uint8Array) => Promise<void>;

interface PacketStream extends TcpConnection {
  receivePacket(packet: Uint8Array): void;
}

interface Chunk {
  readonly sequence: number;
  readonly payload: Uint8Array;
  /** Set on the last chunk of a write. */
  readonly onDelivered?: () => void;
  isAcknowledged: boolean;
}

function readStreamId(packet: Uint8Array): number | null {
  return packet.length < HEADER_BYTES ? null : (packet[0]! << 8) | packet[1]!;
}

/** `streamId` is a 16-bit value that the member chooses at random for each connection. */
export function createPacketStream(
  streamId: number,
  sendPacket: PacketSender,
  handlers: TcpHandlers,
): PacketStream {
  const sendQueue: Chunk[] = [];
  const receivedChunks = new Map<number, Uint8Array>();
  let nextSendSequence = 0;
  let nextReceiveSequence = 0;
  let retryCount = 0;
  let ackTimeout: ReturnType<typeof setTimeout> | undefined;
  let isSendingBurst = false;
  let isClosed = false;

  function transmitPacket(
    type: number,
    sequence: number,
    payload: Iterable<number> = [],
  ): Promise<void> {
    const packet = Uint8Array.of(streamId >> 8, streamId, type, sequence, ...payload);
    return sendPacket(packet).catch(() => undefined);
  }

  async function sendBurst(): Promise<void> {
    if (isSendingBurst) return;
    clearTimeout(ackTimeout);
    if (sendQueue.length === 0) return;
    if (++retryCount > MAX_RETRY_COUNT) return closeStream();
    const burst = sendQueue.slice(0, WINDOW_SIZE).filter((chunk) => !chunk.isAcknowledged);
    isSendingBurst = true;
    for (const [index, { sequence, payload }] of burst.entries()) {
      const type = index === burst.length - 1 ? PACKET_TYPES.poll : PACKET_TYPES.data;
      if (!isClosed) await transmitPacket(type, sequence, payload);
    }
    isSendingBurst = false;
    const isAlreadyAcknowledged = retryCount === 0;
    if (!isClosed) ackTimeout = setTimeout(sendBurst, isAlreadyAcknowledged ? 0 : ACK_TIMEOUT_MS);
  }

  function receiveAck(expectedSequence: number, heldSequences: Uint8Array): void {
    if (!sendQueue[0]) return;
    const deliveredCount = (expectedSequence - sendQueue[0].sequence) & SEQUENCE_MASK;
    if (deliveredCount > WINDOW_SIZE) return;
    for (const chunk of sendQueue.splice(0, deliveredCount)) chunk.onDelivered?.();
    for (const chunk of sendQueue.slice(0, WINDOW_SIZE))
      chunk.isAcknowledged = heldSequences.includes(chunk.sequence);
    retryCount = 0;
    // Without progress the timeout sends the next burst, so that a repeated ACK does not double it.
    if (deliveredCount > 0) void sendBurst();
  }

  function receiveChunk(sequence: number, payload: Uint8Array): void {
    if (((sequence - nextReceiveSequence) & SEQUENCE_MASK) < WINDOW_SIZE)
      receivedChunks.set(sequence, payload);
    while (!isClosed && receivedChunks.has(nextReceiveSequence)) {
      const chunk = receivedChunks.get(nextReceiveSequence)!;
      receivedChunks.delete(nextReceiveSequence);
      nextReceiveSequence = (nextReceiveSequence + 1) & SEQUENCE_MASK;
      handlers.onData(chunk);
    }
  }

  function closeStream(): void {
    if (isClosed) return;
    isClosed = true;
    clearTimeout(ackTimeout);
    void transmitPacket(PACKET_TYPES.close, 0);
    for (const chunk of sendQueue.splice(0)) chunk.onDelivered?.();
    handlers.onClose();
  }

  return {
    remoteHost: "bluetooth",
    close: closeStream,
    write: (bytes) =>
      new Promise((resolve) => {
        if (isClosed || bytes.length === 0) return resolve();
        const wasIdle = sendQueue.length === 0;
        for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
          sendQueue.push({
            sequence: nextSendSequence++ & SEQUENCE_MASK,
            payload: bytes.subarray(offset, offset + CHUNK_BYTES),
            onDelivered: offset + CHUNK_BYTES >= bytes.length ? resolve : undefined,
            isAcknowledged: false,
          });
        }
        if (wasIdle) void sendBurst();
      }),
    receivePacket: (packet) => {
      if (isClosed || readStreamId(packet) !== streamId) return;
      const type = packet[2]!;
      const sequence = packet[3]!;
      const payload = packet.subarray(HEADER_BYTES);
      if (type === PACKET_TYPES.close) return closeStream();
      if (type === PACKET_TYPES.ack) return receiveAck(sequence, payload);
      receiveChunk(sequence, payload);
      if (type === PACKET_TYPES.poll)
        void transmitPacket(PACKET_TYPES.ack, nextReceiveSequence, receivedChunks.keys());
    },
  };
}

/** The host's side: opens a stream for each new stream id. */
export function createPacketServer(
  sendPacket: PacketSender,
  { onConnection }: TcpServerHandlers,
): Pick<PacketStream, "receivePacket" | "close"> {
  const streams = new Map<number, PacketStream>();

  function acceptStream(streamId: number, firstPacket: Uint8Array): void {
    let handlers: TcpHandlers | null = null;
    const stream = createPacketStream(streamId, sendPacket, {
      onData: (bytes) => handlers?.onData(bytes),
      onClose: () => {
        streams.delete(streamId);
        handlers?.onClose();
      },
    });
    // A stream that began before this host restarted is closed, so that its member redials.
    if (firstPacket[3]! >= WINDOW_SIZE) return stream.close();
    streams.set(streamId, stream);
    handlers = onConnection(stream);
  }

  return {
    receivePacket: (packet) => {
      const streamId = readStreamId(packet);
      if (streamId === null) return;
      const hasChunk = packet[2] === PACKET_TYPES.data || packet[2] === PACKET_TYPES.poll;
      if (hasChunk && !streams.has(streamId)) acceptStream(streamId, packet);
      streams.get(streamId)?.receivePacket(packet);
    },
    close: () => streams.forEach((stream) => stream.close()),
  };
}
