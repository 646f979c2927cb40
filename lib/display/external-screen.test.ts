import { createElement } from "react";
import { act, create as createRenderer } from "react-test-renderer";
import { beforeEach, expect, test, vi } from "vitest";
import { externalDisplay } from "@/dev/libraries/local-modules";
import { reactNative } from "@/dev/libraries/react-native";
import { ExternalScreen } from "./ExternalScreen";

const getDisplay = vi.spyOn(externalDisplay, "getDisplay");
const SCREEN = { width: 1920, height: 1080 };

vi.mock("react-native", () => reactNative);
vi.mock("@/modules/external-display", () => ({
  ExternalDisplayView: "ExternalDisplayView",
  externalDisplayModule: externalDisplay,
}));
vi.stubGlobal("IS_REACT_ACT_ENVIRONMENT", true);
vi.stubGlobal("IS_REACT_NATIVE_TEST_ENVIRONMENT", true);

let renderer;
let onConnectionChange;

function setDisplay(id) {
  getDisplay.mockResolvedValue(id && { id, ...SCREEN });
  return act(async () => externalDisplay.emit("onDisplayChange"));
}

const showSlide = (text) =>
  act(async () => renderer.update(createElement(ExternalScreen, { onConnectionChange }, text)));

beforeEach(async () => {
  onConnectionChange = vi.fn();
  await setDisplay(null);
  await act(() => void (renderer = createRenderer(null)));
  await showSlide("Verse 1");
  return () => act(() => renderer.unmount());
});

test("a display plugged in mid-song shows the current slide", async () => {
  await setDisplay("2");
  expect(renderer.toJSON()).toMatchObject({
    props: { displayId: "2" },
    children: [{ props: { style: SCREEN }, children: ["Verse 1"] }],
  });
});

test("unplugging mid-song draws nothing over the phone's own screen", async () => {
  await setDisplay("2");
  await setDisplay(null);
  expect(renderer.toJSON()).toBeNull();
});

test("a replugged display shows the slide that the song has reached", async () => {
  await setDisplay("2");
  await setDisplay(null);
  await showSlide("Chorus");
  await setDisplay("3");
  expect(renderer.toJSON()).toMatchObject({
    props: { displayId: "3" },
    children: [{ props: { style: SCREEN }, children: ["Chorus"] }],
  });
});

test("a display query that fails counts as no display", async () => {
  await setDisplay("2");
  getDisplay.mockRejectedValueOnce(new Error("ReactContextLost"));
  await setDisplay("3");
  expect(renderer.toJSON()).toBeNull();
});

test("the operator is told of each change of connection", async () => {
  await setDisplay("2");
  expect(onConnectionChange).toHaveBeenLastCalledWith(true);
  await setDisplay(null);
  expect(onConnectionChange).toHaveBeenLastCalledWith(false);
});
