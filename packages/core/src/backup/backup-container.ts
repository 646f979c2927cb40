import type { Cipher } from "@noble/ciphers/utils.js";
import { bytesToHex, concatBytes } from "@noble/hashes/utils.js";
import type { HashFunction } from "../crypto/sha256";
import { BackupError } from "./backup-error";
import { BACKUP_SIGNATURE, hasBackupSignature } from "./backup-files";

export interface BackupEncryption {
  readonly passphrase: string;
  /** A cryptographic source. Hermes has no `crypto` global, so the caller supplies one. */
  readonly getRandomBytes: (byteCount: number) => Uint8Array;
}

const FORMAT_VERSION = 1;
const HEADER_LENGTH = BACKUP_SIGNATURE.length + 2;
const SALT_LENGTH = 16;
const NONCE_LENGTH = 24;
const CHECKSUM_LENGTH = 32;

/** The scrypt paper's interactive setting, because Hermes runs this without a JIT. */
const SCRYPT_OPTIONS = { N: 2 ** 14, r: 8, p: 1, dkLen: 32 };

async function createCipher(passphrase: string, saltAndNonce: Uint8Array): Promise<Cipher> {
  const { scryptAsync, xchacha20poly1305 } = await import("../crypto/primitives");
  const key = await scryptAsync(
    passphrase.normalize("NFC"),
    saltAndNonce.subarray(0, SALT_LENGTH),
    SCRYPT_OPTIONS,
  );
  return xchacha20poly1305(key, saltAndNonce.slice(SALT_LENGTH));
}

async function encryptPayload(
  payload: Uint8Array,
  { passphrase, getRandomBytes }: BackupEncryption,
): Promise<Uint8Array> {
  const saltAndNonce = getRandomBytes(SALT_LENGTH + NONCE_LENGTH);
  return concatBytes(saltAndNonce, (await createCipher(passphrase, saltAndNonce)).encrypt(payload));
}

async function decryptPayload(body: Uint8Array, passphrase: string | null): Promise<Uint8Array> {
  if (passphrase === null)
    throw new BackupError("passphrase-required", "passphrase is null for an encrypted backup");
  const cipher = await createCipher(passphrase, body.subarray(0, SALT_LENGTH + NONCE_LENGTH));
  try {
    return cipher.decrypt(body.subarray(SALT_LENGTH + NONCE_LENGTH));
  } catch {
    // The checksum has already passed, so a bad tag means a wrong key.
    throw new BackupError(
      "wrong-passphrase",
      "The Poly1305 tag does not match the key derived from passphrase",
    );
  }
}

/** Wraps `payload` in the file layout of docs/backup.md. */
export async function encodeContainer(
  payload: Uint8Array,
  encryption: BackupEncryption | null,
  computeChecksum: HashFunction,
): Promise<Uint8Array> {
  const body = encryption ? await encryptPayload(payload, encryption) : payload;
  const content = concatBytes(
    BACKUP_SIGNATURE,
    Uint8Array.of(FORMAT_VERSION, encryption ? 1 : 0),
    body,
  );
  return concatBytes(content, await computeChecksum(content));
}

/** Verifies the file `bytes` and returns its payload. Throws a BackupError. */
export async function decodeContainer(
  bytes: Uint8Array,
  passphrase: string | null,
  computeChecksum: HashFunction,
): Promise<Uint8Array> {
  if (!hasBackupSignature(bytes))
    throw new BackupError("not-a-backup", "bytes do not start with BACKUP_SIGNATURE");
  const content = bytes.subarray(0, -CHECKSUM_LENGTH);
  const checksum = bytes.subarray(-CHECKSUM_LENGTH);
  if (bytesToHex(await computeChecksum(content)) !== bytesToHex(checksum)) {
    throw new BackupError(
      "damaged",
      `The SHA-256 checksum of ${bytes.length} bytes does not match`,
    );
  }
  const [version, isEncrypted] = content.subarray(BACKUP_SIGNATURE.length, HEADER_LENGTH);
  if (version !== FORMAT_VERSION)
    throw new BackupError("newer-format", `Format version ${version} is not ${FORMAT_VERSION}`);
  const body = content.subarray(HEADER_LENGTH);
  return isEncrypted ? decryptPayload(body, passphrase) : body;
}
