import { beforeEach, expect, test, vi } from "vitest";
import { renderComponent } from "@/dev/testing/render-component";

const onKey = vi.fn();
const startListening = vi.fn();
const useKeyEventListener = vi.fn(() => ({ startListening, stopListening() {} }));
const emitter = { addListener: vi.fn(), addEventListener: vi.fn() };
let library;

vi.doMock("./linked-library", () => ({ requireLinkedLibrary: () => library }));
vi.doMock("react-native", () => ({
  AppState: emitter,
  Keyboard: emitter,
  Platform: { OS: "android" },
  TextInput: { State: { currentlyFocusedInput: () => null } },
}));

async function renderHook() {
  const { useKeyPresses } = await import("./use-key-presses");
  return renderComponent(function Pedals() {
    useKeyPresses(onKey, true);
    return "chart";
  });
}

const emitKey = (event) => useKeyEventListener.mock.lastCall[0](event);

beforeEach(() => {
  vi.clearAllMocks().resetModules();
  library = { useKeyEventListener };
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

test("a build without the library still renders", async () => {
  library = null;
  expect((await renderHook()).getTree()).toBe("chart");
});
