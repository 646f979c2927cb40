import { expect, jest, test } from "@jest/globals";
import { THEMES } from "@worship/tokens";
import { AppRegistry, NativeModules, PixelRatio } from "react-native";
import { saveTimeline } from "@/lib/system/timeline-storage";

const WIDGET_INFO = { widgetId: 7, width: 320, height: 160 };
const nativeModule = {
  drawWidgetById: jest.fn(),
  getWidgetInfo: jest.fn(async () => [WIDGET_INFO]),
};
NativeModules.AndroidWidget = nativeModule;
const { homeWidgets } = jest.requireActual("@/lib/system/home-widgets.android");
const { AndroidWidgetCard } = jest.requireActual("@/lib/system/AndroidWidgetCard");

const TIMELINE = ["2027-01-08", "2027-01-29"].map((startDate) => ({
  startDate,
  card: {
    heading: "Verse",
    title: "John 3:16",
    body: `Text for ${startDate}`,
    url: "worshipmusicbible://today",
  },
}));

const getDrawnTree = () => JSON.stringify(nativeModule.drawWidgetById.mock.lastCall[0]);

async function runUpdateTask(widgetName) {
  const registerHeadlessTask = jest
    .spyOn(AppRegistry, "registerHeadlessTask")
    .mockImplementation(() => {});
  homeWidgets.registerUpdateTask();
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  await getTask()({ ...WIDGET_INFO, widgetName, widgetAction: "WIDGET_UPDATE" });
}

jest.useFakeTimers();

test("the app draws today's card", async () => {
  jest.setSystemTime(new Date(2027, 0, 8));
  await homeWidgets.showTimeline("DailyVerse", TIMELINE);
  await jest.runAllTimersAsync();
  expect(getDrawnTree()).toContain("Text for 2027-01-08");
});

test("nothing is drawn when no widget is on the home screen", async () => {
  nativeModule.drawWidgetById.mockClear();
  nativeModule.getWidgetInfo.mockResolvedValueOnce([]);
  await homeWidgets.showTimeline("DailyVerse", TIMELINE);
  await jest.runAllTimersAsync();
  expect(nativeModule.drawWidgetById).not.toHaveBeenCalled();
});

test("a launcher that refuses the query rejects", async () => {
  nativeModule.getWidgetInfo.mockRejectedValueOnce(new Error("No AppWidgetManager"));
  await expect(homeWidgets.showTimeline("DailyVerse", TIMELINE)).rejects.toThrow(
    "AppWidgetManager",
  );
});

test.each([
  [1, 4],
  [1.5, 2],
])("at font scale %d the body has the %i lines that fit", (fontScale, expected) => {
  jest.spyOn(PixelRatio, "getFontScale").mockReturnValueOnce(fontScale);
  const { props } = AndroidWidgetCard({
    card: TIMELINE[0].card,
    colors: THEMES.light,
    heightDp: 160,
  });
  expect(props.children.at(-1).props.maxLines).toBe(expected);
});

test("three weeks later the background task draws that day's card", async () => {
  await saveTimeline("DailyVerse", { entries: TIMELINE });
  jest.setSystemTime(new Date(2027, 0, 29));
  await runUpdateTask("DailyVerse");
  expect(getDrawnTree()).toContain("Text for 2027-01-29");
});

test("a widget added before the first launch opens the app", async () => {
  await runUpdateTask("NextService");
  expect(getDrawnTree()).toContain("worshipmusicbible://action/");
});
