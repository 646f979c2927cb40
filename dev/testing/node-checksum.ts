/** SHA-256 for browser tests, whose loader cannot follow the core's import() of a TypeScript file. */
export async function computeChecksum(bytes: Uint8Array): Promise<Uint8Array> {
  return new Uint8Array(await crypto.subtle.digest("SHA-256", new Uint8Array(bytes)));
}
