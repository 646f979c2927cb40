import { containsDevanagari } from "@worship/core/text/devanagari";
import type { ColorRole, TextVariant } from "@worship/tokens";
import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { useColors } from "../theme/use-theme";
import { getTextStyle } from "./text-style";

export interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorRole;
  /** Multiplies the variant's font size and line height. */
  readonly scale?: number;
}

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
  const colors = useColors();
  const textStyle = getTextStyle(variant, hasDevanagariText(props.children), scale);
  return <NativeText {...props} style={[textStyle, { color: colors[color] }, style]} />;
}
