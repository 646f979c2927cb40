import { beforeEach, expect, it, vi } from "vitest";
import { beginCapture } from "./audio-session";
import { openLockScreenSession } from "./open-lock-screen-session";

let player, statusListener, onPlayingChange, session;

vi.mock("react-native", () => ({ Platform: { OS: "ios" } }));
vi.mock("expo-audio", () => ({ createAudioPlayer: () => player, setAudioModeAsync: vi.fn() }));
vi.mock("expo-file-system", () => ({
  Paths: {},
  File: class {
    exists = true;
  },
}));

function emitStatus(isPlaying, status = {}) {
  player.playing = isPlaying;
  statusListener(status);
}

beforeEach(async () => {
  player = {
    play: vi.fn(),
    pause: vi.fn(),
    setActiveForLockScreen: vi.fn(),
    updateLockScreenMetadata: vi.fn(),
    addListener: (_, listener) => (statusListener = listener),
  };
  onPlayingChange = vi.fn();
  session = await openLockScreenSession({ onPlayingChange, onTick: vi.fn() });
  session.update(true, "John 3", "World English Bible");
  emitStatus(false);
  emitStatus(true);
});

it("reports a pause and a resume from the lock screen", () => {
  emitStatus(false);
  session.update(false, "John 3", "World English Bible");
  emitStatus(true);
  expect(onPlayingChange.mock.calls).toEqual([[false], [true]]);
});

it("reports a pause when the microphone starts", async () => {
  await beginCapture();
  expect(onPlayingChange).toHaveBeenCalledWith(false);
});

it("does not report the app's own pause", () => {
  session.update(false, "John 3", "World English Bible");
  emitStatus(false);
  expect(onPlayingChange).not.toHaveBeenCalled();
});

it("does not report the restart of the loop", () => {
  emitStatus(false, { didJustFinish: true });
  emitStatus(true);
  expect(onPlayingChange).not.toHaveBeenCalled();
});
