/** An in-memory stand-in for the parts of expo-file-system that the media stores use. */
const filesByUri = new Map<
  string,
  { directoryUri: string; displayName: string; bytes: Uint8Array }
>();
let nextDocumentId = 0;

export const Paths = { document: "file:///documents" };

export class File {
  constructor(readonly uri: string) {}

  get name(): string {
    return this.uri.split("/").pop()!;
  }

  write(bytes: Uint8Array): void {
    filesByUri.get(this.uri)!.bytes = bytes;
  }

  async bytes(): Promise<Uint8Array> {
    return filesByUri.get(this.uri)!.bytes;
  }

  delete(): void {
    filesByUri.delete(this.uri);
  }
}

export class Directory {
  readonly uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join("/");
  }

  /** Picks a cloud provider's directory, whose file URIs do not contain their names. */
  static async pickDirectoryAsync(): Promise<Directory> {
    return new Directory("content://cloud.provider/tree");
  }

  create(): void {}

  createFile(displayName: string): File {
    const uri = `${this.uri}/${this.uri.startsWith("file:") ? displayName : nextDocumentId++}`;
    if (filesByUri.has(uri)) throw new Error(`${uri} already exists`);
    filesByUri.set(uri, { directoryUri: this.uri, displayName, bytes: new Uint8Array() });
    return new File(uri);
  }

  list(): File[] {
    return [...filesByUri]
      .filter(([, file]) => file.directoryUri === this.uri)
      .map(([uri]) => new File(uri));
  }

  info(): { files: string[] } {
    return { files: this.list().map(({ uri }) => filesByUri.get(uri)!.displayName) };
  }
}
