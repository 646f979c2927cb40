import { afterEach, expect, test, vi } from "vitest";
import { expoKeepAwake } from "@/dev/libraries/device";
import { reactNative } from "@/dev/libraries/react-native";
import { renderComponent } from "@/dev/testing/render-component";
import { useScreenAwake } from "./use-screen-awake";

vi.mock("react-native", () => reactNative);
vi.mock("expo-keep-awake", () => expoKeepAwake);

function Chart() {
  useScreenAwake();
  return "chart";
}

afterEach(() => vi.restoreAllMocks());

test("unmounting releases the same wake lock", async () => {
  const activate = vi.spyOn(expoKeepAwake, "activateKeepAwakeAsync");
  const deactivate = vi.spyOn(expoKeepAwake, "deactivateKeepAwake");
  (await renderComponent(Chart)).unmount();
  expect(deactivate).toHaveBeenCalledWith(...activate.mock.lastCall);
});

test("a refused wake lock leaves the screen running", async () => {
  vi.spyOn(expoKeepAwake, "activateKeepAwakeAsync").mockRejectedValue(
    new Error("The activity is unavailable"),
  );
  expect((await renderComponent(Chart)).getTree()).toBe("chart");
});
