import { act, createElement } from "react";
import { beforeEach, expect, test, vi } from "vitest";
import { renderComponent } from "@/dev/testing/render-component";
import { FeatureSlot, SlotsContext } from "./FeatureSlot";

let shouldThrow;

function Bubble() {
  if (shouldThrow) throw new Error("Render failed");
  return "bubble";
}

const SLOTS = [{ appOverlay: Bubble }, { appOverlay: () => "band" }];
const App = () =>
  createElement(SlotsContext, { value: SLOTS }, createElement(FeatureSlot, { name: "appOverlay" }));

beforeEach(() => {
  shouldThrow = true;
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] }).clearAllTimers();
  vi.spyOn(console, "error").mockImplementation(() => {});
});

test("a contribution that throws leaves the others mounted", async () => {
  expect((await renderComponent(App)).getTree()).toBe("band");
});

test("a contribution that threw is mounted again", async () => {
  const app = await renderComponent(App);
  shouldThrow = false;
  await act(() => vi.advanceTimersByTimeAsync(1000));
  expect(app.getTree()).toEqual(["bubble", "band"]);
});
