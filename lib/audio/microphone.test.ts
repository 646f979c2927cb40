import { beforeEach, expect, test, vi } from "vitest";
import { audioStream, emitStreamBuffer, expoAudio } from "@/dev/libraries/expo-audio";
import { DENIED } from "@/dev/libraries/permissions";
import { reactNative } from "@/dev/libraries/react-native";
import { hasMicrophonePermission, startMicrophone } from "./microphone";

vi.mock("react-native", () => reactNative);
vi.mock("expo-audio", () => expoAudio);

beforeEach(() => {
  vi.restoreAllMocks();
  vi.useFakeTimers().clearAllTimers();
  audioStream.removeAllListeners();
});

test("delivers a native buffer as samples at its actual rate", async () => {
  const onSamples = vi.fn();
  await startMicrophone({ onSamples });
  emitStreamBuffer(Float32Array.of(0.5), 44_100);
  expect(onSamples).toHaveBeenCalledWith(Float32Array.of(0.5), 44_100);
});

test("checking the permission does not prompt", async () => {
  vi.spyOn(expoAudio, "getRecordingPermissionsAsync").mockResolvedValue(DENIED);
  expect(await hasMicrophonePermission()).toBe(false);
});

test("a refused permission rejects as denied", async () => {
  vi.spyOn(expoAudio, "getRecordingPermissionsAsync").mockResolvedValue(DENIED);
  vi.spyOn(expoAudio, "requestRecordingPermissionsAsync").mockResolvedValue(DENIED);
  await expect(startMicrophone({})).rejects.toMatchObject({ kind: "denied" });
});

test.each([
  ["The microphone is likely held by another app", "busy"],
  ["The audio configuration is not supported by this device", "missing"],
])("the error %j rejects as %s", async (message, kind) => {
  vi.spyOn(audioStream, "start").mockRejectedValue(new Error(message));
  await expect(startMicrophone({})).rejects.toMatchObject({ kind });
});

test("a stream that stops delivering reports busy", async () => {
  const onError = vi.fn();
  await startMicrophone({ onError });
  vi.advanceTimersByTime(5000);
  expect(onError).toHaveBeenCalledWith("busy");
});

test("stopping releases the native stream", async () => {
  const release = vi.spyOn(audioStream, "release");
  (await startMicrophone({})).stop();
  expect(release).toHaveBeenCalledOnce();
});
