import { getDocumentAsync } from "expo-document-picker";
import { Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { beforeEach, describe, expect, test, vi } from "vitest";
import { pickCueVideo } from "../stage/pick-cue-video";
import { getVideoUri } from "../stage/video-files";
import { clearPlatformStorage } from "../storage/platform-storage";
import { pickFiles } from "./pick-files";
import { shareFile } from "./share-file";

const BYTES = Uint8Array.of(1, 2);
const CANCELLED_RESULT = { canceled: true, assets: null };
const bytesByUri = new Map();

vi.mock("expo", () => ({}));
vi.mock("expo-crypto", () => ({ randomUUID: () => "id" }));
vi.mock("expo-sharing", () => ({ shareAsync: vi.fn() }));
vi.mock("expo-document-picker", () => ({ getDocumentAsync: vi.fn() }));
vi.mock("expo-file-system", () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join("/");
      this.name = this.uri.split("/").pop();
    }
    create() {}
  }
  class File extends Entry {
    write = (bytes) => bytesByUri.set(this.uri, bytes);
    bytes = async () => bytesByUri.get(this.uri);
    delete = () => bytesByUri.delete(this.uri);
    async move(destination) {
      destination.write(await this.bytes());
      this.delete();
    }
  }
  class Directory extends Entry {
    list = () =>
      [...bytesByUri.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
  }
  return {
    File,
    Directory,
    Paths: { cache: new Directory("cache"), document: new Directory("documents") },
  };
});

beforeEach(() => {
  vi.resetAllMocks();
  bytesByUri.clear();
  bytesByUri.set("cache/copy", BYTES);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: "Welcome.mov", uri: "cache/copy" }],
  });
});

describe("pickFiles", () => {
  test("reads the cached copy", async () => {
    const [file] = await pickFiles({ multiple: true });
    expect(await file.readBytes()).toBe(BYTES);
  });

  test("returns no files when the user cancels", async () => {
    getDocumentAsync.mockResolvedValue(CANCELLED_RESULT);
    expect(await pickFiles({ multiple: true })).toEqual([]);
  });
});

describe("shareFile", () => {
  const file = { name: "Songs.cho", mimeType: "text/plain", bytes: BYTES };

  test("shares a file that holds the bytes", async () => {
    await shareFile(file);
    expect(bytesByUri.get(shareAsync.mock.lastCall[0])).toBe(BYTES);
  });

  test("rejects when sharing is unavailable", async () => {
    shareAsync.mockRejectedValue(new Error("Unavailable"));
    await expect(shareFile(file)).rejects.toThrow("Unavailable");
  });
});

describe("cue videos", () => {
  const reader = { query: async () => [] };

  test("a picked video leaves the cache with its extension", async () => {
    const { videoId } = await pickCueVideo(reader);
    expect(await getVideoUri(videoId)).toBe("documents/cue-videos/id.mov");
  });

  test("a cancelled picker gives no video", async () => {
    getDocumentAsync.mockResolvedValue(CANCELLED_RESULT);
    expect(await pickCueVideo(reader)).toBeNull();
  });

  test("a video that this device lacks has no URI", async () => {
    expect(await getVideoUri("missing.mp4")).toBeNull();
  });
});

test("clearPlatformStorage continues past a protected entry", async () => {
  const protectedEntry = {
    delete() {
      throw new Error("EPERM");
    },
  };
  const entries = [protectedEntry, ...Paths.cache.list()];
  vi.spyOn(Paths.cache, "list").mockReturnValueOnce(entries);
  await clearPlatformStorage();
  expect(bytesByUri.size).toBe(0);
});
