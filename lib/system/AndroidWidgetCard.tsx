import type { WidgetCard } from "@worship/core/system/widget-timeline";
import { RADII, SPACING, type ThemeColors } from "@worship/tokens";
import type { JSX } from "react";
import { PixelRatio } from "react-native";
import { FlexWidget, type HexColor, TextWidget } from "react-native-android-widget";

interface AndroidWidgetCardProps {
  readonly card: WidgetCard;
  readonly colors: ThemeColors;
  readonly heightDp: number;
}

const VERTICAL_SPACING_DP = 2 * SPACING.md + SPACING.xs;
/** The heading and title together. Both heights are at a font scale of 1. */
const HEADER_HEIGHT_DP = 38;
const BODY_LINE_HEIGHT_DP = 21;

/** The library calls this as a plain function, so it cannot use hooks. */
export function AndroidWidgetCard({ card, colors, heightDp }: AndroidWidgetCardProps): JSX.Element {
  const { page, accent, textStrong, text } = colors as Record<keyof ThemeColors, HexColor>;
  const textHeightDp = (heightDp - VERTICAL_SPACING_DP) / PixelRatio.getFontScale();
  const bodyLineCount = Math.floor((textHeightDp - HEADER_HEIGHT_DP) / BODY_LINE_HEIGHT_DP);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: card.url }}
      accessibilityLabel={[card.heading, card.title, card.body].join(". ")}
      style={{
        width: "match_parent",
        height: "match_parent",
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
        borderRadius: RADII.card,
        backgroundColor: page,
      }}
    >
      <TextWidget
        text={card.heading}
        maxLines={1}
        truncate="END"
        style={{ fontSize: 12, color: accent }}
      />
      <TextWidget
        text={card.title}
        maxLines={1}
        truncate="END"
        style={{ fontSize: 16, fontWeight: "bold", color: textStrong }}
      />
      <TextWidget
        text={card.body}
        maxLines={Math.max(bodyLineCount, 1)}
        truncate="END"
        style={{ fontSize: 15, marginTop: SPACING.xs, color: text }}
      />
    </FlexWidget>
  );
}
