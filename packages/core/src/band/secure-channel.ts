import * as v from "valibot";
import type { TcpConnection } from "../network/sockets";
import { createRecordEncoder, createRecordReader, type RecordEncoder } from "./encrypted-records";
import { createMessageReader, encodeMessage } from "./framing";
import type { KeyExchange } from "./key-exchange";
import {
  type Hello,
  helloSchema,
  type HostMessage,
  MAX_MEMBER_MESSAGE_BYTES,
  type RejectionReason,
} from "./messages";
import type { Dialer } from "./room-member";

// The channel that Wi-Fi and Bluetooth share. The sides take turns until the keys are confirmed:
//
// 1. The member sends its hello as plaintext.
// 2. The host answers with its hello, or with a plaintext "incompatible" rejection.
// 3. The member sends its first record, which proves that it has the room code.
// 4. The host sends its first record. If the codes differ, it is empty and fails authentication.

type ChunkReader = (chunk: Uint8Array) => void;

interface HostChannelHandlers {
  readonly onData: (plaintext: Uint8Array) => void;
  readonly onRejection: (reason: RejectionReason) => void;
}

interface HostChannel extends TcpConnection {
  /** Takes the bytes that arrive on the underlying connection. */
  readonly readChunk: ChunkReader;
}

const ignoreChunk: ChunkReader = () => undefined;

function encodeRejection(reason: RejectionReason): Uint8Array {
  return encodeMessage({ type: "rejected", reason } satisfies HostMessage);
}

/** Calls `onHello` once, with null if the stream does not start with this version's hello. */
function createHelloReader(onHello: (hello: Hello | null) => void): ChunkReader {
  let hasReported = false;
  function reportMessage(message: unknown): void {
    if (hasReported) return;
    hasReported = true;
    onHello(v.is(helloSchema, message) ? message : null);
  }
  return createMessageReader({
    maxBytes: MAX_MEMBER_MESSAGE_BYTES,
    onMessage: reportMessage,
    onOversize: () => reportMessage(null),
  });
}

/** The host's side. It discards writes until the member has proved that it has the room code. */
export function acceptSecureChannel(
  connection: TcpConnection,
  keyExchange: KeyExchange,
  { onData, onRejection }: HostChannelHandlers,
): HostChannel {
  const hostHello = keyExchange.createHello();
  let readChunk = createHelloReader(answerHello);
  let confirmedEncoder: RecordEncoder | null = null;

  function rejectMember(reason: RejectionReason, reply: Uint8Array): void {
    readChunk = ignoreChunk;
    void connection.write(reply).then(() => connection.close());
    onRejection(reason);
  }

  function answerHello(memberHello: Hello | null): void {
    if (!memberHello) return rejectMember("incompatible", encodeRejection("incompatible"));
    // Deriving the keys is slow, so it waits for the record that counts as a guess.
    readChunk = (chunk) => {
      readChunk = openRecordReader(memberHello);
      readChunk(chunk);
    };
    void connection.write(encodeMessage(hostHello));
  }

  function openRecordReader(memberHello: Hello): ChunkReader {
    const ciphers = keyExchange.deriveCiphers(memberHello, hostHello);
    if (!ciphers) {
      connection.close();
      return ignoreChunk;
    }
    const encodeRecords = createRecordEncoder(ciphers.host);
    return createRecordReader(ciphers.member, {
      onData: (plaintext) => {
        confirmedEncoder = encodeRecords;
        onData(plaintext);
      },
      onInvalidRecord: (recordIndex) =>
        recordIndex === 0
          ? rejectMember("wrong-code", encodeRecords(new Uint8Array()))
          : connection.close(),
    });
  }

  return {
    remoteHost: connection.remoteHost,
    readChunk: (chunk) => readChunk(chunk),
    write: async (bytes) => {
      if (confirmedEncoder) await connection.write(confirmedEncoder(bytes));
    },
    close: () => {
      readChunk = ignoreChunk;
      connection.close();
    },
  };
}

/** The member's side. Writes wait for the keys, and a failed handshake reads as a rejection. */
export function createSecureDialer(dial: Dialer, keyExchange: KeyExchange): Dialer {
  return async ({ onData, onClose }) => {
    const memberHello = keyExchange.createHello();
    let readChunk = ignoreChunk;
    let resolveEncoder: (encodeRecords: RecordEncoder | null) => void;
    const pendingEncoder = new Promise<RecordEncoder | null>(
      (resolve) => (resolveEncoder = resolve),
    );
    const connection = await dial({
      onData: (chunk) => readChunk(chunk),
      onClose: () => {
        resolveEncoder(null);
        onClose();
      },
    });

    readChunk = createHelloReader((hostHello) => {
      const ciphers = hostHello && keyExchange.deriveCiphers(memberHello, hostHello);
      if (!ciphers) return onData(encodeRejection("incompatible"));
      readChunk = createRecordReader(ciphers.host, {
        onData,
        onInvalidRecord: (recordIndex) =>
          recordIndex === 0 ? onData(encodeRejection("wrong-code")) : connection.close(),
      });
      resolveEncoder(createRecordEncoder(ciphers.member));
    });
    void connection.write(encodeMessage(memberHello));

    return {
      remoteHost: connection.remoteHost,
      write: async (bytes) => {
        const encodeRecords = await pendingEncoder;
        if (encodeRecords) await connection.write(encodeRecords(bytes));
      },
      close: () => connection.close(),
    };
  };
}
