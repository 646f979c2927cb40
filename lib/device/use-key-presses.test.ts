import { beforeEach, expect, test, vi } from "vitest";
import { expoKeyEvent, keyListener } from "@/dev/libraries/device";
import { deviceEvents, reactNative } from "@/dev/libraries/react-native";
import { renderComponent } from "@/dev/testing/render-component";

vi.mock("react-native", () => reactNative);
vi.mock("./linked-library", () => ({ requireLinkedLibrary: () => library }));

let library, onKey, useKeyEventListener, startListening;

async function renderHook() {
  const { useKeyPresses } = await import("./use-key-presses");
  return renderComponent(function Pedals() {
    useKeyPresses(onKey, true);
    return "chart";
  });
}

const emitKey = (event) => useKeyEventListener.mock.lastCall[0](event);

beforeEach(() => {
  vi.restoreAllMocks().resetModules();
  deviceEvents.removeAllListeners();
  library = expoKeyEvent;
  onKey = vi.fn();
  useKeyEventListener = vi.spyOn(expoKeyEvent, "useKeyEventListener");
  startListening = vi.spyOn(keyListener, "startListening");
});

test("a held key is reported once", async () => {
  await renderHook();
  emitKey({ key: "PageDown", repeat: false });
  emitKey({ key: "PageDown", repeat: true });
  expect(onKey.mock.calls).toEqual([["PageDown"]]);
});

test("the listener takes the focus back after an arrow key", async () => {
  await renderHook();
  emitKey({ key: "ArrowDown" });
  expect(startListening).toHaveBeenCalledOnce();
});

test("the listener takes the focus back when the keyboard closes", async () => {
  await renderHook();
  deviceEvents.emit("keyboardDidHide");
  expect(startListening).toHaveBeenCalledOnce();
});

test("a build without the library still renders", async () => {
  library = null;
  expect((await renderHook()).getTree()).toBe("chart");
});
