import { afterEach, expect, test, vi } from "vitest";
import { expo, linkedModules } from "@/dev/libraries/expo";
import { reactNative } from "@/dev/libraries/react-native";
import { requireLinkedLibrary } from "./linked-library";

vi.mock("expo", () => expo);
vi.mock("react-native", () => reactNative);

afterEach(() => vi.restoreAllMocks());

test("the library of a linked Turbo module is loaded", () => {
  vi.spyOn(reactNative.TurboModuleRegistry, "get").mockReturnValue({});
  expect(requireLinkedLibrary("BleManager", () => "library")).toBe("library");
});

test("the library of a linked Expo module is loaded", () => {
  linkedModules.set("ExpoKeyEvent", {});
  expect(requireLinkedLibrary("ExpoKeyEvent", () => "library")).toBe("library");
});

test("the library of a missing module is never evaluated", () => {
  expect(requireLinkedLibrary("TcpSockets", expect.unreachable)).toBeNull();
});
