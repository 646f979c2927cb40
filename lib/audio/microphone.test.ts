import { beforeEach, expect, test, vi } from "vitest";
import { startMicrophone } from "./microphone";

const { nativeStream, getPermission } = vi.hoisted(() => ({
  nativeStream: {
    addListener: vi.fn(() => ({ remove() {} })),
    start: vi.fn(),
    stop: vi.fn(),
    release: vi.fn(),
  },
  getPermission: vi.fn(async () => ({ granted: true })),
}));
vi.mock("react-native", () => ({ Platform: { OS: "ios" } }));
vi.mock("expo-audio", () => ({
  getRecordingPermissionsAsync: getPermission,
  requestRecordingPermissionsAsync: getPermission,
  AudioModule: {
    AudioStream: function AudioStream() {
      return nativeStream;
    },
  },
}));

beforeEach(() => {
  vi.resetAllMocks();
  vi.useFakeTimers().clearAllTimers();
});

test("delivers a native buffer as samples at its actual rate", async () => {
  const onSamples = vi.fn();
  await startMicrophone({ onSamples });
  const [, emitBuffer] = nativeStream.addListener.mock.lastCall;
  emitBuffer({ data: Float32Array.of(0.5).buffer, sampleRate: 44_100 });
  expect(onSamples).toHaveBeenCalledWith(Float32Array.of(0.5), 44_100);
});

test("a refused permission rejects as denied", async () => {
  getPermission.mockResolvedValue({ granted: false });
  await expect(startMicrophone({})).rejects.toMatchObject({ kind: "denied" });
});

test("a microphone held by another app rejects as busy", async () => {
  nativeStream.start.mockRejectedValue(new Error("The microphone is likely held by another app"));
  await expect(startMicrophone({})).rejects.toMatchObject({ kind: "busy" });
});

test("a stream that stops delivering reports busy", async () => {
  const onError = vi.fn();
  await startMicrophone({ onError });
  vi.advanceTimersByTime(5000);
  expect(onError).toHaveBeenCalledWith("busy");
});

test("stopping releases the native stream", async () => {
  (await startMicrophone({})).stop();
  expect(nativeStream.release).toHaveBeenCalledOnce();
});
