import { formatIsoDate } from "@worship/core/sets/service-dates";
import { formatActionUrl } from "@worship/core/system/action-url";
import {
  listEntriesFrom,
  type TimelineEntry,
  type WidgetCard,
  type WidgetName,
} from "@worship/core/system/widget-timeline";
import { THEMES } from "@worship/tokens";
import Constants from "expo-constants";
import { createElement } from "react";
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetRepresentation,
} from "react-native-android-widget";
import { AndroidWidgetCard } from "./AndroidWidgetCard";
import type { HomeWidgets } from "./system-types";
import { readTimeline } from "./timeline-storage";

/** Shows on a widget that was added before the app's first launch. A tap launches it. */
const INITIAL_CARD: WidgetCard = {
  heading: "",
  title: Constants.expoConfig?.name ?? "",
  body: "",
  url: formatActionUrl({ name: "open-daily-verse" }),
};

function renderTimeline(
  timeline: readonly TimelineEntry[],
  heightDp: number,
): WidgetRepresentation {
  const card = listEntriesFrom(timeline, formatIsoDate(new Date()))[0]?.card ?? INITIAL_CARD;
  return {
    light: createElement(AndroidWidgetCard, { card, heightDp, colors: THEMES.light }),
    dark: createElement(AndroidWidgetCard, { card, heightDp, colors: THEMES.dark }),
  };
}

export const homeWidgets: HomeWidgets | null = {
  registerUpdateTask: () =>
    registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
      const stored = await readTimeline(widgetInfo.widgetName as WidgetName);
      renderWidget(renderTimeline(stored?.entries ?? [], widgetInfo.height));
    }),
  showTimeline: (widgetName, timeline) =>
    requestWidgetUpdate({
      widgetName,
      renderWidget: ({ height }) => renderTimeline(timeline, height),
    }),
};
