import { createElement } from "react";
import { Platform } from "react-native";
import { expect, test, vi } from "vitest";
import { renderComponent } from "@/dev/testing/render-component";
import { OverlayWindow } from "./OverlayWindow";

vi.mock("react-native", () => ({ Modal: "Modal", Platform: {} }));
vi.mock("react-native-screens", () => ({ FullWindowOverlay: "FullWindowOverlay" }));

test.each([
  ["ios", false, "FullWindowOverlay"],
  ["ios", true, "Modal"],
  ["android", false, "Modal"],
])(
  "on %s, a nested overlay with opensSystemScreen %s is a %s",
  async (os, opensSystemScreen, expectedType) => {
    Platform.OS = os;
    const { getTree } = await renderComponent(() =>
      createElement(OverlayWindow, null, createElement(OverlayWindow, { opensSystemScreen })),
    );
    expect(getTree()).toMatchObject({ type: "Modal", children: [{ type: expectedType }] });
  },
);

test("only the covered Modal is hidden from screen readers", async () => {
  Platform.OS = "web";
  const { getTree } = await renderComponent(() =>
    createElement(OverlayWindow, null, createElement(OverlayWindow)),
  );
  expect(getTree()).toMatchObject({
    props: { "aria-hidden": true },
    children: [{ props: { "aria-hidden": false } }],
  });
});
