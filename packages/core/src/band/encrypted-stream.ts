import { chacha20poly1305 } from "@noble/ciphers/chacha.js";
import { hkdf } from "@noble/hashes/hkdf.js";
import { scryptAsync } from "@noble/hashes/scrypt.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { concatBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import type { TcpConnection, TcpServerHandlers } from "../network/sockets";
import { encodeMessage } from "./framing";
import type { HostMessage } from "./messages";
import type { Dialer } from "./room-member";

/**
 * Each side sends a random salt, then records of `[plaintext length: 1 byte][ciphertext][tag]`.
 * Each direction has its own key, derived from the room key and both salts. The first record,
 * which may be empty, proves that its sender has the room code.
 */
const SALT_BYTES = 16;
const TAG_BYTES = 16;
const NONCE_BYTES = 12;
/** Short records let a member see progress while a large set arrives. */
const MAX_PLAINTEXT_BYTES = 255;
/** A low cost, because a phone derives the key without a JIT while its user waits to join. */
const SCRYPT_OPTIONS = { N: 2 ** 10, r: 8, p: 1, dkLen: 32 };
const WRONG_CODE_REJECTION: HostMessage = { type: "rejected", reason: "wrong-code" };

export interface RoomEncryption {
  readonly roomKey: Uint8Array;
  /** A cryptographic source. */
  readonly getRandomBytes: (byteCount: number) => Uint8Array;
}

type Side = "host" | "member";
/** Returns the cipher of one direction's next record, whose nonce is the record's index. */
type CipherFactory = () => ReturnType<typeof chacha20poly1305>;

interface SessionOptions {
  readonly side: Side;
  readonly onData: (plaintext: Uint8Array) => void;
  /** Called when the first record is not authentic. Any later such record closes the connection. */
  readonly onKeyMismatch?: () => void;
}

interface EncryptedConnection extends TcpConnection {
  receiveBytes(bytes: Uint8Array): void;
}

export function deriveRoomKey(code: string): Promise<Uint8Array> {
  return scryptAsync(code, "worship-music-bible/band", SCRYPT_OPTIONS);
}

function createCipherFactory(roomKey: Uint8Array, salts: Uint8Array, sender: Side): CipherFactory {
  const key = hkdf(sha256, roomKey, salts, utf8ToBytes(sender), roomKey.length);
  let recordIndex = 0;
  return () => {
    const nonce = new Uint8Array(NONCE_BYTES);
    new DataView(nonce.buffer).setUint32(0, recordIndex++);
    return chacha20poly1305(key, nonce);
  };
}

/** Empty `plaintext` gives one empty record. */
function encryptRecords(createCipher: CipherFactory, plaintext: Uint8Array): Uint8Array {
  const recordCount = Math.max(1, Math.ceil(plaintext.length / MAX_PLAINTEXT_BYTES));
  const records = new Uint8Array(plaintext.length + recordCount * (1 + TAG_BYTES));
  for (let index = 0; index < recordCount; index++) {
    const part = plaintext.subarray(index * MAX_PLAINTEXT_BYTES, (index + 1) * MAX_PLAINTEXT_BYTES);
    const offset = index * (1 + MAX_PLAINTEXT_BYTES + TAG_BYTES);
    records[offset] = part.length;
    records.set(createCipher().encrypt(part), offset + 1);
  }
  return records;
}

/** Returns null when the tag does not match. */
function decryptRecord(createCipher: CipherFactory, ciphertext: Uint8Array): Uint8Array | null {
  try {
    return createCipher().decrypt(ciphertext);
  } catch {
    return null;
  }
}

function encryptConnection(
  connection: TcpConnection,
  { roomKey, getRandomBytes }: RoomEncryption,
  { side, onData, onKeyMismatch }: SessionOptions,
): EncryptedConnection {
  const ownSalt = getRandomBytes(SALT_BYTES);
  let ciphers: { outgoing: CipherFactory; incoming: CipherFactory } | null = null;
  let unreadBytes: Uint8Array = new Uint8Array();
  /** Plaintext written before the peer's salt arrived. */
  let unsentBytes: Uint8Array = new Uint8Array();
  let status: "unconfirmed" | "confirmed" | "failed" = "unconfirmed";

  function completeHandshake(peerSalt: Uint8Array): void {
    const peerSide = side === "host" ? "member" : "host";
    ciphers = {
      outgoing: createCipherFactory(roomKey, concatBytes(ownSalt, peerSalt), side),
      incoming: createCipherFactory(roomKey, concatBytes(peerSalt, ownSalt), peerSide),
    };
    void connection.write(encryptRecords(ciphers.outgoing, unsentBytes));
  }

  function readRecords(createCipher: CipherFactory): void {
    while (unreadBytes.length > 0) {
      const recordLength = 1 + unreadBytes[0]! + TAG_BYTES;
      if (unreadBytes.length < recordLength) return;
      const plaintext = decryptRecord(createCipher, unreadBytes.subarray(1, recordLength));
      unreadBytes = unreadBytes.subarray(recordLength);
      if (!plaintext) {
        const wasConfirmed = status === "confirmed";
        status = "failed";
        return wasConfirmed ? connection.close() : onKeyMismatch?.();
      }
      status = "confirmed";
      onData(plaintext);
    }
  }

  void connection.write(ownSalt);
  return {
    remoteHost: connection.remoteHost,
    close: () => connection.close(),
    write: async (bytes) => {
      if (ciphers) await connection.write(encryptRecords(ciphers.outgoing, bytes));
      else unsentBytes = concatBytes(unsentBytes, bytes);
    },
    receiveBytes: (bytes) => {
      if (status === "failed") return;
      unreadBytes = concatBytes(unreadBytes, bytes);
      if (!ciphers && unreadBytes.length >= SALT_BYTES) {
        completeHandshake(unreadBytes.subarray(0, SALT_BYTES));
        unreadBytes = unreadBytes.subarray(SALT_BYTES);
      }
      if (ciphers) readRecords(ciphers.incoming);
    },
  };
}

/** Encrypts each connection that `handlers` accepts. A peer with another key delivers no data. */
export function encryptServer(
  handlers: TcpServerHandlers,
  encryption: RoomEncryption,
): TcpServerHandlers {
  return {
    onConnection: (plainConnection) => {
      const connection = encryptConnection(plainConnection, encryption, {
        side: "host",
        onData: (plaintext) => peerHandlers.onData(plaintext),
      });
      const peerHandlers = handlers.onConnection(connection);
      return { onData: connection.receiveBytes, onClose: peerHandlers.onClose };
    },
  };
}

/** Encrypts each connection of `dial`. A host with another key reads as a "wrong-code" rejection. */
export function encryptDialer(dial: Dialer, encryption: RoomEncryption): Dialer {
  return async ({ onData, onClose }) => {
    // A Bluetooth host learns of a connection from its first bytes, so none arrive before it is open.
    const plainConnection = await dial({
      onData: (bytes) => connection.receiveBytes(bytes),
      onClose,
    });
    const connection: EncryptedConnection = encryptConnection(plainConnection, encryption, {
      side: "member",
      onData,
      onKeyMismatch: () => onData(encodeMessage(WRONG_CODE_REJECTION)),
    });
    return connection;
  };
}
