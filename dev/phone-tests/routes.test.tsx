import { readdirSync, readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { afterAll, beforeAll, beforeEach, expect, jest, test } from "@jest/globals";
import { i18n } from "@lingui/core";
import { act, cleanup, render, screen, waitFor } from "@testing-library/react-native/pure";
import { getLinkingURL } from "expo-linking";
import { router } from "expo-router";
import { Linking, Platform } from "react-native";
import { openMemoryConnection } from "@/dev/testing/memory-database";
import { silentAudio } from "@/dev/testing/silent-audio";
import { PUBLIC_BIBLE_ENDPOINTS } from "@/lib/bible/bible-endpoints";
import { adaptNodeSockets } from "@/lib/network/adapt-node-sockets";
import { queryClient } from "@/lib/storage/use-database";
import { lockScreenPitch } from "@/lib/system/lock-screen-pitch";
import { performanceNotification } from "@/lib/system/performance-notification";
import { readTimeline } from "@/lib/system/timeline-storage";
import { watchLink } from "@/lib/system/watch-link";
import { Root } from "@/release/Root";
import { ErrorState } from "@/src/components/states/ErrorState";
import { Skeleton } from "@/src/components/states/Skeleton";
import { useRunningPerformance } from "@/src/features/performance";
import { MusicianView } from "@/src/features/performance/MusicianView";
import { openMissedActionUrl } from "@/src/features/system/redirect-system-path";

jest.mock("@/lib/content/bundled-content", () => ({
  bundledContent: jest.requireActual("@/scripts/content/generated-content").generatedContent,
}));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  getLinkingURL: jest.fn(() => null),
}));
// Import of SQLite song files and video cues load these, and jest-expo has no native side for them.
jest.mock("expo-sqlite", () => ({}));
jest.mock("expo-video", () => ({}));

const DATABASE_BYTES = gunzipSync(readFileSync("lib/backup/fixtures/database-7.sqlite.gz"));
const LOAD_TIMEOUT_MS = 30_000;

function throwNetworkError() {
  throw new Error("ENETUNREACH");
}

const OFFLINE_SOCKETS = adaptNodeSockets({
  createConnection: throwNetworkError,
  createServer: throwNetworkError,
  createDatagramSocket: throwNetworkError,
  getLocalHost: async () => null,
});

const SERVICES = {
  openConnection: () => openMemoryConnection(DATABASE_BYTES),
  audio: silentAudio,
  sockets: OFFLINE_SOCKETS,
  bibleEndpoints: PUBLIC_BIBLE_ENDPOINTS,
  mediaStores: [],
  firebase: null,
};

/** The value of a route's dynamic segment, by the segment before it. */
const PARAMETERS = {
  song: "song-1",
  setlist: "set-1",
  plans: "plan-1",
  manna: "hope",
  flashcards: "terms",
  import: "job-1",
  action: "unknown",
};
const QUERIES = { "/passage": "?ref=JHN 3:16", "/study": "?ref=JHN 3:16" };

const ROUTE_PATHS = readdirSync("app", { recursive: true })
  .filter((file) => file.endsWith(".tsx") && !file.includes("_layout"))
  .map((file) => `/${file}`.replace(/\/\(\w+\)|\/index|\.tsx|\+/g, "") || "/")
  .map((route) =>
    route.replace(/(\w+)\/\[\w+\]/, (_, parent) => `${parent}/${PARAMETERS[parent]}`),
  );

const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});

/** React Native throws for a string outside `<Text>`; the test renderer does not. */
function findBareStrings(node, parentType) {
  if (typeof node === "string") return /Text|TSpan/.test(parentType) ? [] : [node];
  if (Array.isArray(node)) return node.flatMap((child) => findBareStrings(child, parentType));
  return node ? findBareStrings(node.children, node.type) : [];
}

function listLoggedErrors() {
  return consoleError.mock.calls
    .map((args) => args.map((arg) => arg?.stack ?? arg).join(" "))
    .filter((message) => !message.includes("act(...)"));
}

async function waitUntilLoaded() {
  let idlePollCount = 0;
  await waitFor(
    () => {
      const isLoading = queryClient.isFetching() || screen.UNSAFE_queryAllByType(Skeleton).length;
      idlePollCount = isLoading ? 0 : idlePollCount + 1;
      expect(idlePollCount).toBeGreaterThan(3);
    },
    { interval: 10, timeout: LOAD_TIMEOUT_MS },
  );
}

async function openLink(url) {
  const [, onUrl] = Linking.addEventListener.mock.lastCall;
  await act(async () => onUrl({ url }));
  await waitUntilLoaded();
}

beforeAll(async () => {
  i18n.loadAndActivate({ locale: "en", messages: {} });
  render(<Root services={SERVICES} />);
  await screen.findAllByRole("button", {}, { timeout: LOAD_TIMEOUT_MS });
  await waitUntilLoaded();
  expect(listLoggedErrors()).toEqual([]);
});

beforeEach(async () => {
  await act(async () => router.dismissTo("/"));
  consoleError.mockClear();
});

afterAll(() => {
  cleanup();
  queryClient.clear();
});

test("the launch stores eight weeks of verses for the widget", async () => {
  await waitFor(async () => expect(await readTimeline("DailyVerse")).not.toBeNull(), {
    timeout: LOAD_TIMEOUT_MS,
  });
  const { entries } = await readTimeline("DailyVerse");
  expect(entries.filter(({ card }) => /\d:\d/.test(card.title) && card.body)).toHaveLength(56);
});

test("a surface whose native module is missing is absent", () => {
  expect([lockScreenPitch, performanceNotification, watchLink]).toEqual([null, null, null]);
});

test("only iOS opens an action link that the router missed at launch", async () => {
  getLinkingURL.mockReturnValueOnce("worshipmusicbible://action/open-song?song=zzzz");
  await act(async () => openMissedActionUrl());
  await waitUntilLoaded();
  expect(screen.queryByText("That song is not in your library") !== null).toBe(
    Platform.OS === "ios",
  );
});

test("a link runs over the failure screen of the same action", async () => {
  await openLink("worshipmusicbible://action/open-song?song=zzzz");
  await openLink("worshipmusicbible://action/open-song?song=song-1");
  expect(screen.queryByText("That song is not in your library")).toBeNull();
});

test("a next-item link moves the open performance", async () => {
  await openLink("worshipmusicbible://setlist/set-1/perform");
  const { next } = useRunningPerformance.getState();
  await openLink("worshipmusicbible://action/next-item");
  expect(useRunningPerformance.getState().current.id).toBe(next.id);
});

test("a start-performance link returns to the open Performance screen", async () => {
  await openLink("worshipmusicbible://setlist/set-1/perform");
  await openLink("worshipmusicbible://action/start-performance");
  expect(screen.UNSAFE_queryAllByType(MusicianView).length).toBe(1);
});

test("a file opened from another app goes to Import", async () => {
  await openLink("content://chat/grace.cho");
  await screen.findByText("grace.cho", {}, { timeout: LOAD_TIMEOUT_MS });
});

test.each(ROUTE_PATHS)("%s renders", async (routePath) => {
  await act(async () => router.navigate(routePath + (QUERIES[routePath] ?? "")));
  await waitUntilLoaded();

  expect(listLoggedErrors()).toEqual([]);
  expect(screen.UNSAFE_queryAllByType(ErrorState).length).toBe(0);
  expect(screen.queryByText("That link leads nowhere") !== null).toBe(
    /not-found|unknown/.test(routePath),
  );
  expect(findBareStrings(screen.toJSON())).toEqual([]);
});
