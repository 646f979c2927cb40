import { createElement } from "react";
import { act, create as createRenderer } from "react-test-renderer";
import { beforeEach, expect, test, vi } from "vitest";
import { create } from "zustand";
import { ExternalScreen } from "./ExternalScreen";

const useScreens = create(() => ({}));
const SCREEN = { width: 1920, height: 1080 };

vi.mock("react-native-external-display", () => ({
  default: "ExternalDisplay",
  useExternalDisplay: () => useScreens(),
}));
vi.stubGlobal("IS_REACT_ACT_ENVIRONMENT", true);
vi.stubGlobal("IS_REACT_NATIVE_TEST_ENVIRONMENT", true);

let renderer;
let onConnectionChange;

const setScreens = (screens) => act(() => useScreens.setState(screens, true));
const showSlide = (text) =>
  act(() => renderer.update(createElement(ExternalScreen, { onConnectionChange }, text)));

beforeEach(async () => {
  onConnectionChange = vi.fn();
  await setScreens({});
  await act(() => void (renderer = createRenderer(null)));
  await showSlide("Verse 1");
  return () => act(() => renderer.unmount());
});

test("a display plugged in mid-song shows the current slide", async () => {
  await setScreens({ 2: SCREEN });
  expect(renderer.toJSON()).toMatchObject({ props: { screen: "2" }, children: ["Verse 1"] });
});

test("unplugging mid-song draws nothing over the phone's own screen", async () => {
  await setScreens({ 2: SCREEN });
  await setScreens({});
  expect(renderer.toJSON()).toBeNull();
});

test("a replugged display shows the slide that the song has reached", async () => {
  await setScreens({ 2: SCREEN });
  await setScreens({});
  await showSlide("Chorus");
  await setScreens({ 3: SCREEN });
  expect(renderer.toJSON()).toMatchObject({ props: { screen: "3" }, children: ["Chorus"] });
});

test("the operator is told of each change of connection", async () => {
  await setScreens({ 2: SCREEN });
  expect(onConnectionChange).toHaveBeenLastCalledWith(true);
  await setScreens({});
  expect(onConnectionChange).toHaveBeenLastCalledWith(false);
});
