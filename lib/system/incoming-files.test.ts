import { getSharedPayloads } from "expo-sharing";
import { beforeEach, expect, test, vi } from "vitest";
import { systemControlsModule } from "@/modules/system-controls";
import { acceptIncomingUrl, subscribeToIncomingFiles } from "./incoming-files";

const { textsByUri, SHARED_FILE_URI } = vi.hoisted(() => ({
  textsByUri: new Map(),
  SHARED_FILE_URI: "file:///group/song.cho",
}));

vi.mock("expo-crypto", () => import("node:crypto"));
vi.mock("@/modules/system-controls", () => ({ systemControlsModule: { getDisplayName: vi.fn() } }));
vi.mock("expo-sharing", () => ({
  getSharedPayloads: vi.fn(),
  clearSharedPayloads: () => textsByUri.delete(SHARED_FILE_URI),
}));
vi.mock("expo-file-system", () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join("/");
      this.name = this.uri.split("/").pop();
    }
    create = () => {};
    copy = async (destination) => textsByUri.set(destination.uri, textsByUri.get(this.uri));
    delete = () => textsByUri.delete(this.uri);
    bytes = async () => new TextEncoder().encode(textsByUri.get(this.uri));
  }
  return { File: Entry, Directory: Entry, Paths: { cache: "file:///cache" } };
});

const SHARE_URL = "worshipmusicbible://expo-sharing";
const INBOX_URI = "file:///app/Documents/Inbox/set.worshipset";
const CONTENT_URI = "content://chat/42";

/** Delivers `url` before anything has subscribed, as at a cold start. */
async function receiveFiles(url) {
  acceptIncomingUrl(url);
  const files = await new Promise((resolve) => subscribeToIncomingFiles(resolve)());
  return Promise.all(
    files.map(async (file) => [file.name, new TextDecoder().decode(await file.readBytes())]),
  );
}

beforeEach(() => {
  for (const uri of [SHARED_FILE_URI, INBOX_URI, CONTENT_URI]) textsByUri.set(uri, "content");
  systemControlsModule.getDisplayName.mockImplementation(async (uri) =>
    uri === CONTENT_URI ? "Grace.txt" : null,
  );
});

test("an action link is left to the router", () => {
  expect(acceptIncomingUrl("worshipmusicbible://action/next-item")).toBe(false);
});

test("a content URI is named by its provider", async () => {
  expect(await receiveFiles(CONTENT_URI)).toEqual([["Grace.txt", "content"]]);
});

test("a provider that refuses the name query still delivers its file", async () => {
  systemControlsModule.getDisplayName.mockRejectedValue(new Error("SecurityException"));
  expect(await receiveFiles(CONTENT_URI)).toEqual([["42", "content"]]);
});

test("a file opened on iOS is moved out of the Inbox", async () => {
  expect(await receiveFiles(INBOX_URI)).toEqual([["set.worshipset", "content"]]);
  expect(textsByUri.has(INBOX_URI)).toBe(false);
});

test.each([
  [
    "a file, after the share is cleared",
    { shareType: "file", value: SHARED_FILE_URI },
    [["song.cho", "content"]],
  ],
  ["an Android text file", { shareType: "text", value: CONTENT_URI }, [["Grace.txt", "content"]]],
  ["selected text", { shareType: "text", value: "[D]धन्यवाद" }, [["shared.txt", "[D]धन्यवाद"]]],
  ["nothing for a web address", { shareType: "url", value: "https://example.org/song" }, []],
])("the share sheet delivers %s", async (_, payload, expected) => {
  getSharedPayloads.mockReturnValue([payload]);
  expect(await receiveFiles(SHARE_URL)).toEqual(expected);
});
