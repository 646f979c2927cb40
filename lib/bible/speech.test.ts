import { beforeEach, expect, test, vi } from "vitest";
import { expoSpeech } from "@/dev/libraries/expo-speech";
import { reactNative } from "@/dev/libraries/react-native";
import { loadVoices, speechEngine } from "./speech";

vi.mock("react-native", () => reactNative);
vi.mock("expo-speech", () => expoSpeech);
vi.mock("./use-bible-settings", () => ({
  useBibleSettings: { getState: () => ({ voiceIdsByLanguage: {}, speechRate: 1 }) },
}));

beforeEach(async () => {
  vi.restoreAllMocks().useFakeTimers();
  await loadVoices();
});

test("speaks with the language's offline voice", async () => {
  const speak = vi.spyOn(expoSpeech, "speak");
  expect(await speechEngine.speakText("आमेन", "ne")).toBe(true);
  expect(speak.mock.lastCall[1].voice).toBe("ne-np-x-nep-local");
});

test("an interrupted utterance resolves as incomplete", async () => {
  vi.spyOn(expoSpeech, "speak").mockImplementation((_, { onStopped }) => onStopped());
  expect(await speechEngine.speakText("आमेन", "ne")).toBe(false);
});

test("an utterance that the engine refuses rejects", async () => {
  vi.spyOn(expoSpeech, "speak").mockImplementation((_, { onError }) =>
    onError(new Error("Synthesis failed")),
  );
  await expect(speechEngine.speakText("आमेन", "ne")).rejects.toThrow("Synthesis failed");
});

test("a language without a voice rejects", async () => {
  await expect(speechEngine.speakText("आमीन", "hi")).rejects.toThrow("No voice");
});

test("a device without a speech engine has no voices", async () => {
  vi.spyOn(expoSpeech, "getAvailableVoicesAsync").mockRejectedValue(new Error("No engine"));
  expect(await loadVoices()).toEqual([]);
});

test("an engine that never answers has no voices", async () => {
  vi.spyOn(expoSpeech, "getAvailableVoicesAsync").mockReturnValue(new Promise(() => {}));
  const voices = loadVoices();
  await vi.runAllTimersAsync();
  expect(await voices).toEqual([]);
});
