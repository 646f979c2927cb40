import { createHash } from "node:crypto";

/** SHA-256 for browser tests, whose loader cannot follow the core's import() of a TypeScript file. */
export async function computeChecksum(bytes: Uint8Array): Promise<Uint8Array> {
  return createHash("sha256").update(bytes).digest();
}
