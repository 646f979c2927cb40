import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { type ColorRole, SIZES } from "@worship/tokens";
import type { ReactNode } from "react";
import { useColors } from "../theme/use-theme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT_ASSETS = MaterialCommunityIcons.font;

interface IconProps {
  readonly name: IconName;
  readonly color?: ColorRole;
  readonly size?: number;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, color = "primary", size = SIZES.icon }: IconProps): ReactNode {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
