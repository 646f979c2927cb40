import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { expect, test, vi } from "vitest";
import { renderComponent } from "@/dev/testing/render-component";
import { useScreenAwake } from "./use-screen-awake";

vi.mock("react-native", () => ({ AppState: { addEventListener: () => ({ remove() {} }) } }));
vi.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: vi.fn(async () => {}),
  deactivateKeepAwake: vi.fn(async () => {}),
}));

function Chart() {
  useScreenAwake();
  return "chart";
}

test("unmounting releases the same wake lock", async () => {
  (await renderComponent(Chart)).unmount();
  expect(deactivateKeepAwake).toHaveBeenCalledWith(...activateKeepAwakeAsync.mock.lastCall);
});

test("a refused wake lock leaves the screen running", async () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error("The activity is unavailable"));
  expect((await renderComponent(Chart)).getTree()).toBe("chart");
});
