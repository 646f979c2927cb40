import { beforeEach, expect, jest, test } from "@jest/globals";
import * as swiftUi from "@expo/ui/swift-ui";
import * as modifiers from "@expo/ui/swift-ui/modifiers";
import { addUserInteractionListener } from "expo-widgets";
import { homeWidgets } from "@/lib/system/home-widgets";
import { tunerActivity, widgetsByName } from "@/lib/system/ios-widget-layouts";
import { lockScreenPitch } from "@/lib/system/lock-screen-pitch";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  requireOptionalNativeModule: () => ({}),
}));
jest.mock("expo-widgets", () => ({
  createWidget: (_, layout) => ({ layout, updateTimeline: jest.fn() }),
  createLiveActivity: (_, layout) => ({ layout, start: jest.fn(), getInstances: jest.fn() }),
  addUserInteractionListener: jest.fn(() => ({ remove: jest.fn() })),
}));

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

const createActivity = () => ({ update: jest.fn(async () => {}), end: jest.fn(async () => {}) });
let activity;

/** Runs a compiled layout as the widget extension does, with only @expo/ui in scope. */
function renderLayout(layout, props, environment) {
  const createNode = (type, nodeProps) => ({ type, props: nodeProps });
  const componentNames = Object.fromEntries(Object.keys(swiftUi).map((name) => [name, name]));
  const scope = { ...componentNames, ...modifiers, _jsx: createNode, _jsxs: createNode };
  delete scope.default;
  const layoutFunction = Function(
    ...Object.keys(scope),
    `return ${layout}`,
  )(...Object.values(scope));
  return JSON.stringify(layoutFunction(props, environment));
}

beforeEach(() => {
  jest.clearAllMocks();
  activity = createActivity();
  tunerActivity.start.mockReturnValue(activity);
  tunerActivity.getInstances.mockReturnValue([]);
});

test("a timeline entry starts at local midnight", async () => {
  await homeWidgets.showTimeline("DailyVerse", [{ startDate: "2027-01-09", card: CARD }]);
  expect(widgetsByName.DailyVerse.updateTimeline).toHaveBeenCalledWith([
    { date: new Date(2027, 0, 9), props: expect.objectContaining(CARD) },
  ]);
});

test.each(["systemSmall", "accessoryRectangular", "accessoryInline"])(
  "the %s widget shows its card and opens its link",
  (widgetFamily) => {
    const props = { ...CARD, dark: { page: "#000000", accent: "#FFFFFF", text: "#FFFFFF" } };
    const output = renderLayout(widgetsByName.DailyVerse.layout, props, {
      widgetFamily,
      colorScheme: "dark",
    });
    expect(output).toContain(CARD.title);
    expect(output).toContain(CARD.url);
  },
);

test("the placeholder renders without props", () => {
  expect(
    renderLayout(widgetsByName.NextService.layout, {}, { widgetFamily: "systemSmall" }),
  ).toContain("containerBackground");
});

test.each([
  [false, true],
  [true, false],
])("with isStale %s, the Live Activity showing the note is %s", (isStale, expected) => {
  expect(renderLayout(tunerActivity.layout, PITCH, { isStale }).includes("A4")).toBe(expected);
});

test("the Live Activity's button stops the tuner", async () => {
  const onStopPress = jest.fn();
  await lockScreenPitch.start(PITCH, onStopPress);
  const [, target] = /"target":"(.+?)"/.exec(renderLayout(tunerActivity.layout, PITCH, {}));
  addUserInteractionListener.mock.lastCall[0]({ target });
  expect(onStopPress).toHaveBeenCalledTimes(1);
});

test("dismissing the Live Activity stops the tuner", async () => {
  const onStopPress = jest.fn();
  activity.update.mockRejectedValue(new Error("LiveActivityNotFoundException"));
  (await lockScreenPitch.start(PITCH, onStopPress)).update(PITCH);
  await new Promise((resolve) => setTimeout(resolve));
  expect(onStopPress).toHaveBeenCalledTimes(1);
});

test("stopping removes the Live Activity at once", async () => {
  (await lockScreenPitch.start(PITCH, jest.fn())).stop();
  expect(activity.end).toHaveBeenCalledWith("immediate");
});

test("an activity left by a killed app is ended", async () => {
  const orphan = createActivity();
  tunerActivity.getInstances.mockReturnValue([orphan]);
  await lockScreenPitch.start(PITCH, jest.fn());
  expect(orphan.end).toHaveBeenCalled();
});

test("starting rejects when Live Activities are switched off", async () => {
  tunerActivity.start.mockImplementation(() => {
    throw new Error("LiveActivitiesNotSupportedException");
  });
  await expect(lockScreenPitch.start(PITCH, jest.fn())).rejects.toThrow("NotSupported");
});
