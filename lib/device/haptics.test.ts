import { afterEach, expect, test, vi } from "vitest";
import { expoHaptics } from "@/dev/libraries/device";
import { reactNative } from "@/dev/libraries/react-native";
import { playHaptic } from "./haptics";

vi.mock("react-native", () => reactNative);
vi.mock("expo-haptics", () => expoHaptics);
vi.mock("../settings/use-settings", () => ({ useSettings: { getState: () => settings } }));

const settings = {};

afterEach(() => vi.restoreAllMocks());

test.each([
  [true, [["light"]]],
  [false, []],
])("with haptics set to %s, a tap plays %j", (isEnabled, expectedCalls) => {
  const impactAsync = vi.spyOn(expoHaptics, "impactAsync");
  settings.haptics = isEnabled;
  playHaptic("tap");
  expect(impactAsync.mock.calls).toEqual(expectedCalls);
});

test("the rejection of a device without a vibrator is handled", () => {
  settings.haptics = true;
  const rejection = Promise.reject(new Error("Unavailable"));
  vi.spyOn(rejection, "catch");
  vi.spyOn(expoHaptics, "impactAsync").mockReturnValue(rejection);
  playHaptic("tap");
  expect(rejection.catch).toHaveBeenCalledOnce();
});
