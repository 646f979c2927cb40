import { containsDevanagari } from "@worship/core/text/devanagari";
import {
  type ColorRole,
  TEXT_VARIANTS,
  type TextVariant,
  type TextVariantStyle,
} from "@worship/tokens";
import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { createThemedStyles } from "../theme/use-theme";
import { getTextStyle } from "./text-style";
import { VoiceOverAnnouncement } from "./VoiceOverAnnouncement";

export interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorRole;
  /** Multiplies the variant's font size and line height. */
  readonly scale?: number;
}

const useColorStyles = createThemedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([role, color]) => [role, { color }])),
);

function hasDevanagariText(node: ReactNode): boolean {
  if (Array.isArray(node)) return node.some(hasDevanagariText);
  return typeof node === "string" && containsDevanagari(node);
}

/** All text in the app. Selects the bundled Devanagari font when its content needs it. */
export function Text({
  variant = "body",
  color = "text",
  scale,
  style,
  ...props
}: TextProps): ReactNode {
  const colorStyles = useColorStyles();
  const textStyle = getTextStyle(variant, hasDevanagariText(props.children), scale);
  const { maxFontScale }: TextVariantStyle = TEXT_VARIANTS[variant];
  const text = (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...props}
      style={[textStyle, colorStyles[color], style]}
    />
  );
  if (!props["aria-live"] || typeof props.children !== "string") return text;
  return (
    <>
      {text}
      <VoiceOverAnnouncement text={props.children} />
    </>
  );
}
