/** Reads a picker's result, which in a browser is an object URL. */
export async function readPickedUri(uri: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}
