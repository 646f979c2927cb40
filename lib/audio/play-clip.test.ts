import { beforeEach, expect, test, vi } from "vitest";
import { expoCrypto } from "@/dev/libraries/device";
import { audioPlayer, emitPlayerStatus, expoAudio } from "@/dev/libraries/expo-audio";
import { expoFileSystem, filesByUri } from "@/dev/libraries/expo-file-system";
import { reactNative } from "@/dev/libraries/react-native";

vi.mock("react-native", () => reactNative);
vi.mock("expo-audio", () => expoAudio);
vi.mock("expo-crypto", () => expoCrypto);
vi.mock("expo-file-system", () => expoFileSystem);

const CLIP = { samples: new Int16Array(8), sampleRate: 8000 };
let play, setAudioMode, session, playClip;

const listInterruptionModes = () => setAudioMode.mock.calls.map(([mode]) => mode.interruptionMode);

beforeEach(async () => {
  vi.restoreAllMocks().resetModules();
  filesByUri.clear();
  audioPlayer.removeAllListeners();
  play = vi.spyOn(audioPlayer, "play");
  setAudioMode = vi.spyOn(expoAudio, "setAudioModeAsync");
  session = await import("./audio-session");
  ({ playClip } = await import("./play-clip"));
});

test("a finished clip deletes its file", async () => {
  await playClip(CLIP);
  expect(filesByUri.size).toBe(1);
  emitPlayerStatus({ didJustFinish: true });
  expect(filesByUri.size).toBe(0);
});

test("a refused audio session rejects and leaves no file", async () => {
  setAudioMode.mockRejectedValue(new Error("Session activation failed"));
  await expect(playClip(CLIP)).rejects.toThrow("activation");
  expect(filesByUri.size).toBe(0);
});

test("a clip plays after an earlier one was refused", async () => {
  setAudioMode.mockRejectedValueOnce(new Error("Session activation failed"));
  await Promise.allSettled([playClip(CLIP), playClip(CLIP)]);
  expect(play).toHaveBeenCalledOnce();
});

test("a clip mixes with other apps", async () => {
  await playClip(CLIP);
  expect(listInterruptionModes()).toEqual(["mixWithOthers"]);
});

test("a clip keeps the exclusive mode of the lock-screen controls", async () => {
  await session.joinAudioSession({ isExclusive: true });
  await playClip(CLIP);
  expect(listInterruptionModes()).toEqual(["doNotMix", "doNotMix"]);
});

test("on iOS, the first clip after capture resets the measurement mode", async () => {
  vi.spyOn(reactNative.Platform, "OS", "get").mockReturnValue("ios");
  await session.beginCapture();
  await session.endCapture();
  await playClip(CLIP);
  expect(listInterruptionModes()).toEqual(["doNotMix", "mixWithOthers"]);
});

test("a loop resumes after capture", async () => {
  await playClip(CLIP, { isLooping: true });
  await session.beginCapture();
  await session.endCapture();
  expect(play).toHaveBeenCalledTimes(2);
});

test("a loop that stops while capture ends does not resume", async () => {
  const playback = await playClip(CLIP, { isLooping: true });
  const captureEnd = session.endCapture();
  playback.stop();
  await captureEnd;
  expect(play).toHaveBeenCalledOnce();
});
