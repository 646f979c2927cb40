import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import type { CipherFactory } from "./encrypted-records";
import { type Hello, PROTOCOL_VERSION } from "./messages";

const DOMAIN_SEPARATION_TAG = "worship-music-bible/band";
const KEY_BYTES = 32;
const SALT_BYTES = 16;
const MAX_CACHED_SECRET_COUNT = 256;

type Primitives = typeof import("../crypto/primitives");

/** One connection's ciphers, named for the side that encrypts with each. */
interface SessionCiphers {
  readonly member: CipherFactory;
  readonly host: CipherFactory;
}

export interface KeyExchange {
  readonly code: string;
  /** Returns the opening message of a new connection. */
  createHello(): Hello;
  /** Returns null when the peer's public key is invalid. */
  deriveCiphers(memberHello: Hello, hostHello: Hello): SessionCiphers | null;
}

function computeSharedSecret(
  { ristretto255 }: Primitives,
  privateKey: bigint,
  peerPublicKey: string,
): Uint8Array | null {
  try {
    const peerPoint = ristretto255.Point.fromHex(peerPublicKey);
    // The identity element would give the same secret for every room code.
    return peerPoint.is0() ? null : peerPoint.multiply(privateKey).toBytes();
  } catch {
    return null;
  }
}

/**
 * A password-authenticated key exchange (SPEKE): Diffie-Hellman on a generator hashed from `code`.
 * Two sides derive the same keys only if they have the same code, and recorded traffic cannot be
 * used to test a guess.
 */
export function createKeyExchange(
  primitives: Primitives,
  code: string,
  getRandomBytes: (byteCount: number) => Uint8Array,
): KeyExchange {
  const { chacha20poly1305, hkdf, ristretto255_hasher, sha256 } = primitives;
  const options = { DST: DOMAIN_SEPARATION_TAG };
  const generator = ristretto255_hasher.hashToCurve(utf8ToBytes(code), options);
  const privateKey = ristretto255_hasher.hashToScalar(getRandomBytes(KEY_BYTES), options);
  const publicKey = generator.multiply(privateKey).toHex();
  /** A multiplication blocks a phone's JavaScript thread, so a reconnection must not repeat it. */
  const secretsByPublicKey = new Map<string, Uint8Array>();

  function getSharedSecret(peerPublicKey: string): Uint8Array | null {
    if (secretsByPublicKey.size > MAX_CACHED_SECRET_COUNT) secretsByPublicKey.clear();
    const secret =
      secretsByPublicKey.get(peerPublicKey) ??
      computeSharedSecret(primitives, privateKey, peerPublicKey);
    if (secret) secretsByPublicKey.set(peerPublicKey, secret);
    return secret;
  }

  return {
    code,
    createHello: () => ({
      version: PROTOCOL_VERSION,
      publicKey,
      salt: bytesToHex(getRandomBytes(SALT_BYTES)),
    }),
    deriveCiphers: (memberHello, hostHello) => {
      const peerHello = memberHello.publicKey === publicKey ? hostHello : memberHello;
      const secret = getSharedSecret(peerHello.publicKey);
      if (!secret) return null;
      const transcript = utf8ToBytes(
        [memberHello.publicKey, memberHello.salt, hostHello.publicKey, hostHello.salt].join(),
      );
      const keys = hkdf(sha256, secret, transcript, undefined, 2 * KEY_BYTES);
      return {
        member: (nonce) => chacha20poly1305(keys.subarray(0, KEY_BYTES), nonce),
        host: (nonce) => chacha20poly1305(keys.subarray(KEY_BYTES), nonce),
      };
    },
  };
}
