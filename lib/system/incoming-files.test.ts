import { beforeEach, expect, test, vi } from "vitest";
import { expoCrypto, expoSharing } from "@/dev/libraries/device";
import { expoFileSystem, File, filesByUri } from "@/dev/libraries/expo-file-system";
import { systemControls } from "@/dev/libraries/local-modules";
import { acceptIncomingUrl, subscribeToIncomingFiles } from "./incoming-files";

vi.mock("expo-crypto", () => expoCrypto);
vi.mock("expo-file-system", () => expoFileSystem);
vi.mock("expo-sharing", () => expoSharing);
vi.mock("@/modules/system-controls", () => ({ systemControlsModule: systemControls }));

const SHARE_URL = "worshipmusicbible://expo-sharing";
const SHARED_FILE_URI = "file:///group/song.cho";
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
  for (const uri of [SHARED_FILE_URI, INBOX_URI, CONTENT_URI]) new File(uri).write("content");
  vi.spyOn(expoSharing, "clearSharedPayloads").mockImplementation(() =>
    filesByUri.delete(SHARED_FILE_URI),
  );
  vi.spyOn(systemControls, "getDisplayName").mockImplementation(async (uri) =>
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
  systemControls.getDisplayName.mockRejectedValue(new Error("SecurityException"));
  expect(await receiveFiles(CONTENT_URI)).toEqual([["42", "content"]]);
});

test("a file opened on iOS is moved out of the Inbox", async () => {
  expect(await receiveFiles(INBOX_URI)).toEqual([["set.worshipset", "content"]]);
  expect(new File(INBOX_URI).exists).toBe(false);
});

test("a missing file is delivered as unreadable, with the rest of its share", async () => {
  vi.spyOn(expoSharing, "getSharedPayloads").mockReturnValue([
    { shareType: "file", value: "file:///group/missing.cho" },
    { shareType: "file", value: SHARED_FILE_URI },
  ]);
  acceptIncomingUrl(SHARE_URL);
  const files = await new Promise((resolve) => subscribeToIncomingFiles(resolve)());
  const reads = await Promise.allSettled(files.map((file) => file.readBytes()));
  expect(reads.map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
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
  vi.spyOn(expoSharing, "getSharedPayloads").mockReturnValue([payload]);
  expect(await receiveFiles(SHARE_URL)).toEqual(expected);
});
