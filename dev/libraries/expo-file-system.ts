import type * as FileSystem from "expo-file-system";
import { createStandIn } from "./stand-in";

type PathSegment = string | { readonly uri: string };

/** The files of an in-memory disk. A directory exists as the prefix of their URIs. */
export const filesByUri = new Map<
  string,
  { displayName: string; bytes: Uint8Array<ArrayBuffer> }
>();
let nextDocumentId = 0;

class Entry {
  readonly uri: string;
  readonly name: string;

  constructor(...segments: PathSegment[]) {
    this.uri = segments
      .map((segment) => (typeof segment === "string" ? segment : segment.uri))
      .join("/");
    this.name = this.uri.split("/").pop()!;
  }
}

export class File
  extends Entry
  implements
    Pick<
      FileSystem.File,
      | "uri"
      | "name"
      | "exists"
      | "size"
      | "create"
      | "write"
      | "bytes"
      | "text"
      | "copy"
      | "move"
      | "delete"
    >
{
  get exists(): boolean {
    return filesByUri.has(this.uri);
  }

  get size(): number {
    return filesByUri.get(this.uri)?.bytes.length ?? 0;
  }

  create(options?: FileSystem.FileCreateOptions): void {
    if (this.exists && !options?.overwrite) throw new Error(`${this.uri} already exists`);
    this.write("");
  }

  write(content: string | Uint8Array): void {
    const displayName = filesByUri.get(this.uri)?.displayName ?? this.name;
    const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content.slice();
    filesByUri.set(this.uri, { displayName, bytes });
  }

  async bytes(): Promise<Uint8Array<ArrayBuffer>> {
    const file = filesByUri.get(this.uri);
    if (!file) throw new Error(`${this.uri} does not exist`);
    return file.bytes;
  }

  async text(): Promise<string> {
    return new TextDecoder().decode(await this.bytes());
  }

  async copy(destination: Entry): Promise<void> {
    new File(destination).write(await this.bytes());
  }

  async move(destination: Entry): Promise<void> {
    await this.copy(destination);
    this.delete();
  }

  delete(): void {
    if (!filesByUri.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}

export class Directory
  extends Entry
  implements Pick<FileSystem.Directory, "uri" | "name" | "create" | "createFile" | "list" | "info">
{
  /** Picks a cloud provider's directory, whose file URIs do not contain their names. */
  static pickDirectoryAsync: typeof FileSystem.Directory.pickDirectoryAsync = async () =>
    createStandIn<FileSystem.Directory>(new Directory("content://cloud.provider/tree"));

  create(): void {}

  createFile(displayName: string): FileSystem.File {
    const file = new File(this, this.uri.startsWith("file:") ? displayName : `${nextDocumentId++}`);
    file.create();
    filesByUri.get(file.uri)!.displayName = displayName;
    return createStandIn(file);
  }

  list(): FileSystem.File[] {
    return [...filesByUri.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => createStandIn<FileSystem.File>(new File(uri)));
  }

  info(): FileSystem.DirectoryInfo {
    return { exists: true, files: this.list().map(({ uri }) => filesByUri.get(uri)!.displayName) };
  }
}

const Paths = createStandIn<typeof FileSystem.Paths>({
  cache: createStandIn<FileSystem.Directory>(new Directory("file:///cache")),
  document: createStandIn<FileSystem.Directory>(new Directory("file:///documents")),
});

export const expoFileSystem = { Directory, File, Paths } satisfies Partial<
  Record<keyof typeof FileSystem, unknown>
>;
