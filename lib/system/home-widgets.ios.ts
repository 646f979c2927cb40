import { type ThemeColors, THEMES } from "@worship/tokens";
import { parseISO } from "date-fns/parseISO";
import { requireOptionalNativeModule } from "expo";
import type { WidgetColors } from "./ios-widget-layouts";
import type { HomeWidgets } from "./system-types";

function selectWidgetColors({ page, accent, text }: ThemeColors): WidgetColors {
  return { page, accent, text };
}

const COLORS = { light: selectWidgetColors(THEMES.light), dark: selectWidgetColors(THEMES.dark) };

const showTimeline: HomeWidgets["showTimeline"] = async (name, timeline) => {
  const { widgetsByName } = await import("./ios-widget-layouts");
  widgetsByName[name].updateTimeline(
    timeline.map(({ startDate, card }) => ({
      date: parseISO(startDate),
      props: { ...card, ...COLORS },
    })),
  );
};

/** expo-widgets throws on import without its native module, so it is imported after this check. */
export const homeWidgets: HomeWidgets | null = requireOptionalNativeModule("ExpoWidgets")
  ? { showTimeline }
  : null;
