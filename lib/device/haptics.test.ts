import { selectionAsync } from "expo-haptics";
import { beforeEach, expect, test, vi } from "vitest";
import { playHaptic } from "./haptics";

const settings = {};
vi.mock("react-native", () => ({ Platform: { OS: "android" } }));
vi.mock("expo-haptics", () => ({ selectionAsync: vi.fn(async () => {}) }));
vi.mock("../settings/use-settings", () => ({ useSettings: { getState: () => settings } }));

beforeEach(() => void vi.resetAllMocks());

test.each([
  [true, 1],
  [false, 0],
])("haptics set to %s plays %i effects", (isEnabled, expectedCount) => {
  settings.haptics = isEnabled;
  playHaptic("selection");
  expect(selectionAsync).toHaveBeenCalledTimes(expectedCount);
});

test("the rejection of a device without a vibrator is handled", () => {
  settings.haptics = true;
  const rejection = Promise.reject(new Error("Unavailable"));
  vi.spyOn(rejection, "catch");
  selectionAsync.mockReturnValue(rejection);
  playHaptic("selection");
  expect(rejection.catch).toHaveBeenCalledOnce();
});
