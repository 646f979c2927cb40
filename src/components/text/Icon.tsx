import createIconSet from "@expo/vector-icons/createIconSet";
import { type ColorRole, SIZES } from "@worship/tokens";
import type { ReactNode } from "react";
import { useColors } from "../theme/use-theme";
import { ICON_GLYPHS } from "./icon-glyphs";

export type IconName = keyof typeof ICON_GLYPHS;

const MaterialIcon = createIconSet(
  ICON_GLYPHS,
  "material-community",
  require("@/assets/fonts/MaterialDesignIcons.ttf"),
);

export const ICON_FONT_ASSETS = MaterialIcon.font;

interface IconProps {
  readonly name: IconName;
  readonly color?: ColorRole;
  readonly size?: number;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, color = "primary", size = SIZES.icon }: IconProps): ReactNode {
  return <MaterialIcon aria-hidden name={name} size={size} color={useColors()[color]} />;
}
