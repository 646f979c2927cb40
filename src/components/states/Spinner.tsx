import type { ColorRole } from "@worship/tokens";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { Icon } from "../text/Icon";
import { useColors } from "../theme/use-theme";

/** Hidden from screen readers, so the caller names the task. It is static with reduced motion. */
export function Spinner({ color = "primary" }: { color?: ColorRole }): ReactNode {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  if (isMotionReduced) return <Icon name="timer-sand" color={color} />;
  return <ActivityIndicator aria-hidden color={colors[color]} />;
}
