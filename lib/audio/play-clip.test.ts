import { beforeEach, expect, test, vi } from "vitest";

const CLIP = { samples: new Int16Array(8), sampleRate: 8000 };
let player, file, interruptionModes, session, playClip;

vi.mock("react-native", () => ({ Platform: { OS: "ios" } }));
vi.mock("expo-crypto", () => ({ randomUUID: () => "id" }));
vi.mock("expo-file-system", () => ({
  Paths: {},
  File: function File() {
    return file;
  },
}));
vi.mock("expo-audio", () => ({
  createAudioPlayer: () => player,
  setAudioModeAsync: async ({ interruptionMode }) => interruptionModes.push(interruptionMode),
}));

beforeEach(async () => {
  interruptionModes = [];
  file = { exists: true, create() {}, write() {}, delete: vi.fn() };
  player = {
    addListener: vi.fn(() => ({ remove() {} })),
    play: vi.fn(),
    pause() {},
    remove() {},
    release() {},
  };
  vi.resetModules();
  session = await import("./audio-session");
  ({ playClip } = await import("./play-clip"));
});

test("a finished clip deletes its file", async () => {
  await playClip(CLIP);
  const [, emitStatus] = player.addListener.mock.lastCall;
  emitStatus({ didJustFinish: true });
  expect(file.delete).toHaveBeenCalledOnce();
});

test("a refused audio session rejects and leaves no file", async () => {
  player.play.mockImplementation(() => {
    throw new Error("Session activation failed");
  });
  await expect(playClip(CLIP)).rejects.toThrow("activation");
  expect(file.delete).toHaveBeenCalledOnce();
});

test("a clip mixes with other apps", async () => {
  await playClip(CLIP);
  expect(interruptionModes).toEqual(["mixWithOthers"]);
});

test("a clip keeps the exclusive mode of the lock-screen controls", async () => {
  await session.joinAudioSession({ isExclusive: true });
  await playClip(CLIP);
  expect(interruptionModes).not.toContain("mixWithOthers");
});

test("the first clip after capture resets the measurement mode", async () => {
  await session.beginCapture();
  await session.endCapture();
  await playClip(CLIP);
  expect(interruptionModes).toEqual(["doNotMix", "mixWithOthers"]);
});

test("a loop resumes after capture", async () => {
  await playClip(CLIP, { isLooping: true });
  await session.beginCapture();
  await session.endCapture();
  expect(player.play).toHaveBeenCalledTimes(2);
});

test("a loop that stops while capture ends does not resume", async () => {
  const playback = await playClip(CLIP, { isLooping: true });
  const captureEnd = session.endCapture();
  playback.stop();
  await captureEnd;
  expect(player.play).toHaveBeenCalledOnce();
});
