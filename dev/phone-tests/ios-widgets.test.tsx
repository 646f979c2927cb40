import { afterEach, expect, jest, test } from "@jest/globals";
import * as swiftUi from "@expo/ui/swift-ui";
import * as modifiers from "@expo/ui/swift-ui/modifiers";
import { layoutsByName, liveActivity, pressWidgetButton } from "@/dev/libraries/expo-widgets";
import { homeWidgets } from "@/lib/system/home-widgets.ios";
import { tunerActivity, widgetsByName } from "@/lib/system/ios-widget-layouts";
import { lockScreenPitch } from "@/lib/system/lock-screen-pitch.ios";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  requireOptionalNativeModule: () => ({}),
}));
jest.mock("expo-widgets", () => jest.requireActual("@/dev/libraries/expo-widgets").expoWidgets);

const CARD = {
  heading: "आजको वचन",
  title: "यूहन्ना ३:१६",
  body: "किनकि",
  url: "worshipmusicbible://today",
};
const PITCH = {
  title: "A4",
  text: "+5 cents",
  tunerLabel: "Tuner",
  stopLabel: "Stop",
  cents: 5,
  isLocked: false,
};

/** Runs a compiled layout as the widget extension does, with only @expo/ui in scope. */
function renderLayout(name, props, environment) {
  const createNode = (type, nodeProps) => ({ type, props: nodeProps });
  const componentNames = Object.fromEntries(Object.keys(swiftUi).map((name) => [name, name]));
  const scope = { ...componentNames, ...modifiers, _jsx: createNode, _jsxs: createNode };
  delete scope.default;
  const layoutFunction = Function(
    ...Object.keys(scope),
    `return ${layoutsByName.get(name)}`,
  )(...Object.values(scope));
  return JSON.stringify(layoutFunction(props, environment));
}

afterEach(() => void jest.restoreAllMocks());

test("a timeline entry starts at local midnight", async () => {
  const updateTimeline = jest.spyOn(widgetsByName.DailyVerse, "updateTimeline");
  await homeWidgets.showTimeline("DailyVerse", [{ startDate: "2027-01-09", card: CARD }]);
  expect(updateTimeline).toHaveBeenCalledWith([
    { date: new Date(2027, 0, 9), props: expect.objectContaining(CARD) },
  ]);
});

test.each(["systemSmall", "accessoryRectangular", "accessoryInline"])(
  "the %s widget shows its card and opens its link",
  (widgetFamily) => {
    const props = { ...CARD, dark: { page: "#000000", accent: "#FFFFFF", text: "#FFFFFF" } };
    const output = renderLayout("DailyVerse", props, {
      widgetFamily,
      colorScheme: "dark",
    });
    expect(output).toContain(CARD.title);
    expect(output).toContain(CARD.url);
  },
);

test("a build without the module has no widgets", () => {
  jest.isolateModules(() => {
    jest.spyOn(jest.requireMock("expo"), "requireOptionalNativeModule").mockReturnValue(null);
    expect(jest.requireActual("@/lib/system/home-widgets.ios").homeWidgets).toBeNull();
  });
});

test("the placeholder renders without props", () => {
  expect(renderLayout("NextService", {}, { widgetFamily: "systemSmall" })).toContain(
    "containerBackground",
  );
});

test.each([
  [false, true],
  [true, false],
])("with isStale %s, the Live Activity showing the note is %s", (isStale, expected) => {
  expect(renderLayout("Tuner", PITCH, { isStale }).includes("A4")).toBe(expected);
});

test("the Live Activity's button stops the tuner", async () => {
  const onStopPress = jest.fn();
  await lockScreenPitch.start(PITCH, onStopPress);
  const [, target] = /"target":"(.+?)"/.exec(renderLayout("Tuner", PITCH, {}));
  pressWidgetButton(target);
  expect(onStopPress).toHaveBeenCalledTimes(1);
});

test("dismissing the Live Activity stops the tuner", async () => {
  const onStopPress = jest.fn();
  jest.spyOn(liveActivity, "update").mockRejectedValue(new Error("LiveActivityNotFoundException"));
  (await lockScreenPitch.start(PITCH, onStopPress)).update(PITCH);
  await new Promise((resolve) => setTimeout(resolve));
  expect(onStopPress).toHaveBeenCalledTimes(1);
});

test("stopping removes the Live Activity at once", async () => {
  const end = jest.spyOn(liveActivity, "end");
  (await lockScreenPitch.start(PITCH, jest.fn())).stop();
  expect(end).toHaveBeenCalledWith("immediate");
});

test("an activity left by a killed app is ended", async () => {
  const end = jest.spyOn(liveActivity, "end");
  jest.spyOn(tunerActivity, "getInstances").mockReturnValue([liveActivity]);
  await lockScreenPitch.start(PITCH, jest.fn());
  expect(end).toHaveBeenCalled();
});

test("starting rejects when Live Activities are switched off", async () => {
  jest.spyOn(tunerActivity, "start").mockImplementation(() => {
    throw new Error("LiveActivitiesNotSupportedException");
  });
  await expect(lockScreenPitch.start(PITCH, jest.fn())).rejects.toThrow("NotSupported");
});
