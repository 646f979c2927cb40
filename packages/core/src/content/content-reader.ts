/** Reads the output of `npm run content`. A `path` is relative to `assets/generated`. */
export interface ContentReader {
  hasFile(path: string): boolean;
  readJson<Value>(path: string): Promise<Value>;
  readBytes(path: string): Promise<Uint8Array>;
}
