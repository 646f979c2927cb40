import { beforeEach, expect, test, vi } from "vitest";
import { audioPlayer, emitPlayerStatus, expoAudio } from "@/dev/libraries/expo-audio";
import { expoFileSystem } from "@/dev/libraries/expo-file-system";
import { reactNative } from "@/dev/libraries/react-native";
import { beginCapture } from "./audio-session";
import { openLockScreenSession } from "./open-lock-screen-session";

vi.mock("react-native", () => reactNative);
vi.mock("expo-audio", () => expoAudio);
vi.mock("expo-file-system", () => expoFileSystem);

let onPlayingChange, session;

const setPlaying = (isPlaying) => session.update(isPlaying, "John 3", "World English Bible");

beforeEach(async () => {
  vi.restoreAllMocks();
  onPlayingChange = vi.fn();
  session = await openLockScreenSession({ onPlayingChange, onTick: vi.fn() });
  setPlaying(true);
  emitPlayerStatus({ playing: true });
  return session.close;
});

test("reports a pause and a resume from the lock screen", () => {
  emitPlayerStatus({ playing: false });
  setPlaying(false);
  emitPlayerStatus({ playing: true });
  expect(onPlayingChange.mock.calls).toEqual([[false], [true]]);
});

test("reports a pause when the microphone starts", async () => {
  await beginCapture();
  expect(onPlayingChange).toHaveBeenCalledWith(false);
});

test("does not report the app's own pause", () => {
  setPlaying(false);
  emitPlayerStatus({ playing: false });
  expect(onPlayingChange).not.toHaveBeenCalled();
});

test("does not report the restart of the loop", () => {
  emitPlayerStatus({ playing: false, didJustFinish: true });
  emitPlayerStatus({ playing: true });
  expect(onPlayingChange).not.toHaveBeenCalled();
});

test("reports a pause when a phone call prevents a resume", () => {
  setPlaying(false);
  vi.spyOn(audioPlayer, "play").mockThrow(new Error("Session activation failed"));
  setPlaying(true);
  expect(onPlayingChange.mock.calls).toEqual([[false]]);
});

test("rejects when the audio mode is refused", async () => {
  vi.spyOn(expoAudio, "setAudioModeAsync").mockRejectedValue(new Error("Insufficient priority"));
  await expect(openLockScreenSession({})).rejects.toThrow("Insufficient priority");
});
