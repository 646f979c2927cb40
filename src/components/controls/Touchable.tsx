import { DISABLED_OPACITY } from "@worship/tokens";
import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { playHaptic } from "@/lib/device/haptics";
import { useColors } from "../theme/use-theme";
import { PRESS_ON_SPACE_PROPS } from "./key-bindings";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  readonly style?: StyleProp<ViewStyle>;
  /** Shrinks to this scale while pressed. Without it, the background is tinted instead. */
  readonly pressedScale?: number;
}

/** The base of every control: a button role, pressed and disabled states, and a haptic tap. */
export function Touchable({
  role = "button",
  style,
  pressedScale,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const colors = useColors();
  const pressedStyle = pressedScale
    ? { opacity: 0.8, transform: [{ scale: pressedScale }] }
    : { backgroundColor: colors.pressed };
  return (
    <Pressable
      role={role}
      {...(role !== "button" && PRESS_ON_SPACE_PROPS)}
      {...props}
      onPress={(event) => {
        playHaptic("tap");
        onPress?.(event);
      }}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        props.disabled && { opacity: DISABLED_OPACITY },
      ]}
    />
  );
}
