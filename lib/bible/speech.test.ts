import { getAvailableVoicesAsync, speak } from "expo-speech";
import { beforeEach, expect, test, vi } from "vitest";
import { loadVoices, speechEngine } from "./speech";

vi.mock("react-native", () => ({ Platform: { OS: "android" } }));
vi.mock("expo-speech", () => ({
  getAvailableVoicesAsync: vi.fn(),
  speak: vi.fn(),
  VoiceQuality: { Enhanced: "Enhanced" },
}));
vi.mock("./use-bible-settings", () => ({
  useBibleSettings: { getState: () => ({ voiceIdsByLanguage: {}, speechRate: 1 }) },
}));

beforeEach(async () => {
  vi.useFakeTimers();
  speak.mockImplementation((_, { onDone }) => onDone());
  getAvailableVoicesAsync.mockResolvedValue([
    { identifier: "ne-np-x-nep-network", language: "ne-NP", quality: "Enhanced" },
    { identifier: "ne-np-x-nep-local", language: "ne-NP", quality: "Default" },
  ]);
  await loadVoices();
});

test("speaks with the language's offline voice", async () => {
  expect(await speechEngine.speakText("आमेन", "ne")).toBe(true);
  expect(speak.mock.lastCall[1].voice).toBe("ne-np-x-nep-local");
});

test("an interrupted utterance resolves as incomplete", async () => {
  speak.mockImplementation((_, { onStopped }) => onStopped());
  expect(await speechEngine.speakText("आमेन", "ne")).toBe(false);
});

test("a language without a voice rejects", async () => {
  await expect(speechEngine.speakText("आमीन", "hi")).rejects.toThrow("No voice");
});

test("a device without a speech engine has no voices", async () => {
  getAvailableVoicesAsync.mockRejectedValue(new Error("No engine"));
  expect(await loadVoices()).toEqual([]);
});

test("an engine that never answers has no voices", async () => {
  getAvailableVoicesAsync.mockReturnValue(new Promise(() => {}));
  const voices = loadVoices();
  await vi.runAllTimersAsync();
  expect(await voices).toEqual([]);
});
