// A function with the "widget" directive is compiled to a string and runs in the widget extension.
// It can use its parameters and @expo/ui, and nothing else of this file.
import { Button, Gauge, HStack, Image, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  tint,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetCard, WidgetName } from "@worship/core/system/widget-timeline";
import type { ThemeColors } from "@worship/tokens";
import {
  createLiveActivity,
  createWidget,
  type LiveActivityEnvironment,
  type LiveActivityLayout,
  type Widget,
  type WidgetEnvironment,
} from "expo-widgets";
import type { JSX } from "react";
import type { PitchContent } from "./system-types";

export type WidgetColors = Pick<ThemeColors, "page" | "accent" | "text">;

/** WidgetKit renders its placeholder with no props. */
type CardProps = Partial<WidgetCard & Record<"light" | "dark", WidgetColors>>;

function CardLayout(props: CardProps, environment: WidgetEnvironment): JSX.Element {
  "widget";
  const isOnLockScreen = environment.widgetFamily.startsWith("accessory");
  const colors = isOnLockScreen ? undefined : props[environment.colorScheme ?? "light"];
  const titleLineCount = environment.widgetFamily === "systemSmall" ? 2 : 1;
  const rootModifiers = [
    containerBackground(colors?.page ?? "clear", "widget"),
    widgetURL(props.url ?? "worshipmusicbible://"),
  ];
  if (environment.widgetFamily === "accessoryInline")
    return <Text modifiers={rootModifiers}>{props.title}</Text>;
  return (
    <VStack
      alignment="leading"
      spacing={isOnLockScreen ? 0 : 3}
      modifiers={[
        foregroundStyle(colors?.text ?? "primary"),
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: "topLeading" }),
      ].concat(rootModifiers)}
    >
      {colors && (
        <Text
          modifiers={[font({ textStyle: "caption" }), foregroundStyle(colors.accent), lineLimit(1)]}
        >
          {props.heading}
        </Text>
      )}
      <Text
        modifiers={[
          font({ textStyle: "headline" }),
          lineLimit(titleLineCount),
          minimumScaleFactor(0.7),
        ]}
      >
        {props.title}
      </Text>
      <Text
        modifiers={[font({ textStyle: "subheadline", design: "serif" }), minimumScaleFactor(0.75)]}
      >
        {props.body}
      </Text>
    </VStack>
  );
}

function TunerLayout(
  props: PitchContent,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  "widget";
  // A stale reading must not pass for the present pitch.
  const title = environment.isStale ? props.tunerLabel : props.title;
  const color = props.isLocked && !environment.isStale ? "green" : "orange";
  const icon = <Image systemName="tuningfork" color={color} />;
  const panel = (
    <VStack spacing={8} modifiers={[padding({ all: 16 })]}>
      <HStack spacing={12}>
        <Text modifiers={[font({ textStyle: "title", weight: "bold" }), foregroundStyle(color)]}>
          {title}
        </Text>
        <Text modifiers={[monospacedDigit()]}>{environment.isStale ? "" : props.text}</Text>
        <Spacer />
        <Button label={props.stopLabel} target="stop-tuner" />
      </HStack>
      <Gauge
        value={environment.isStale ? 0 : props.cents}
        min={-50}
        max={50}
        modifiers={[gaugeStyle("linear"), tint(color)]}
      />
    </VStack>
  );
  return {
    banner: panel,
    expandedBottom: panel,
    compactLeading: icon,
    compactTrailing: <Text>{title}</Text>,
    minimal: icon,
  };
}

export const widgetsByName: Record<WidgetName, Widget<CardProps>> = {
  DailyVerse: createWidget("DailyVerse", CardLayout),
  NextService: createWidget("NextService", CardLayout),
};

export const tunerActivity = createLiveActivity("Tuner", TunerLayout);
