import type { SocketAddress, Sockets } from "../../network/sockets";
import { StageError } from "../stage-error";
import { type Transport, TRANSPORT_OPENERS } from "../transport";
import { CAMERA_PROTOCOLS, type CameraProtocol } from "./camera-protocols";
import { openSonyTransport } from "./sony-transport";
import {
  createRawReplyParser,
  decodeSonyReplies,
  encodeSonyRequest,
  SEQUENCE_RESET,
  VERSION_INQUIRY,
  type ViscaReply,
} from "./visca";

const REPLY_TIMEOUT_MS = 500;
const MAX_ATTEMPTS = 4;
const BUFFER_FULL = 0x03;
const COMMAND_CANCELLED = 0x04;

export interface CameraAddress extends SocketAddress {
  readonly protocol: CameraProtocol;
}

interface ViscaLink {
  /**
   * Queues `payload`, and resolves when the camera accepts it. It is sent again after a timeout,
   * unless `isObsolete` returns true.
   */
  readonly sendRequest: (payload: Uint8Array, isObsolete?: () => boolean) => Promise<void>;
  /** Sends `payload` ahead of the queue if the transport is open, without waiting for a reply. */
  readonly sendImmediately: (payload: Uint8Array) => void;
  /** Closes the transport after the queued requests. A later request opens it again. */
  readonly close: () => Promise<void>;
}

export function createViscaLink(
  sockets: Sockets,
  { protocol, host, port }: CameraAddress,
): ViscaLink {
  const isSony = protocol === "sony";
  const openTransport = isSony
    ? openSonyTransport
    : TRANSPORT_OPENERS[CAMERA_PROTOCOLS[protocol].transport];
  let transport: Transport | null = null;
  let queueTail: Promise<unknown> = Promise.resolve();
  let sequence = 0;
  let needsReset = isSony;
  let onReply: ((reply: ViscaReply) => void) | null = null;

  async function connect(): Promise<void> {
    const decodeReplies = isSony ? decodeSonyReplies : createRawReplyParser();
    let opened: Transport | null = null;
    opened = await openTransport(
      sockets,
      { host, port },
      {
        onData: (bytes) => decodeReplies(bytes).forEach((reply) => onReply?.(reply)),
        onClose: () => {
          if (transport === opened) transport = null;
        },
      },
    );
    transport = opened;
  }

  function disconnect(): void {
    transport?.close();
    transport = null;
    needsReset = isSony;
  }

  function sendImmediately(payload: Uint8Array): void {
    sequence = payload === SEQUENCE_RESET ? 0 : sequence + 1;
    transport?.send(isSony ? encodeSonyRequest(sequence, payload) : payload);
  }

  /** Resolves with the reply to `payload`, or with null after the timeout. */
  function exchangeMessage(payload: Uint8Array): Promise<ViscaReply | null> {
    return new Promise((resolve) => {
      const timeout = setTimeout(() => resolve(null), REPLY_TIMEOUT_MS);
      sendImmediately(payload);
      const sentSequence = sequence;
      onReply = (reply) => {
        const isControl = reply.type === "sequenceReset" || reply.type === "sequenceError";
        if (isSony && !isControl && reply.sequence !== sentSequence) return;
        // These two end an earlier command, which has had its ACK.
        if (reply.type === "completion" && payload !== VERSION_INQUIRY) return;
        if (reply.type === "error" && reply.code === COMMAND_CANCELLED) return;
        // A busy camera gets the timeout to make room before the next attempt.
        if (reply.type === "error" && reply.code === BUFFER_FULL) return;
        clearTimeout(timeout);
        resolve(reply);
      };
    });
  }

  async function deliverRequest(payload: Uint8Array, isObsolete?: () => boolean): Promise<void> {
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
      if (isObsolete?.()) throw new StageError("cancelled");
      if (!transport) await connect();
      if (needsReset) await exchangeMessage(SEQUENCE_RESET);
      needsReset = false;
      if (isObsolete?.()) throw new StageError("cancelled");
      const reply = await exchangeMessage(payload);
      if (reply?.type === "error") throw new StageError("refused");
      if (reply?.type === "sequenceError") needsReset = true;
      else if (reply && reply.type !== "sequenceReset") return;
    }
    disconnect();
    throw new StageError("no-reply");
  }

  function enqueueTask(task: () => void | Promise<void>): Promise<void> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    sendRequest: (payload, isObsolete) => enqueueTask(() => deliverRequest(payload, isObsolete)),
    sendImmediately,
    close: () => enqueueTask(disconnect),
  };
}
