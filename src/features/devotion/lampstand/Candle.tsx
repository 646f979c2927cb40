import { CANDLE_COLORS } from "@worship/tokens";
import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useId } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle, Defs, Path, RadialGradient, Rect, Stop } from "react-native-svg";

interface CandleProps {
  /** The width and height. */
  readonly size: number;
  /** Grows the flame over FLAME_HOLD_DURATION_MS. */
  readonly isHeld?: boolean;
}

export const FLAME_HOLD_DURATION_MS = 800;

const FLICKER_PERIOD_MS = 7000;
const HELD_FLAME_SCALE = 1.5;
const VIEW_BOX = "0 0 100 100";

/** A decorative candle. Its flame is still while the screen is covered or motion is reduced. */
export function Candle({ size, isHeld = false }: CandleProps): ReactNode {
  const gradientId = `glow${useId().replace(/\W/g, "")}`;
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const phase = useSharedValue(0);
  useEffect(() => {
    if (!isFocused || isMotionReduced) return;
    phase.set(0);
    phase.set(
      withRepeat(
        withTiming(2 * Math.PI, { duration: FLICKER_PERIOD_MS, easing: Easing.linear }),
        -1,
      ),
    );
    return () => cancelAnimation(phase);
  }, [isFocused, isMotionReduced, phase]);

  const holdStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: withTiming(isHeld ? HELD_FLAME_SCALE : 1, { duration: FLAME_HOLD_DURATION_MS }) },
    ],
  }));
  const flickerStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${2.5 * Math.sin(3 * phase.get())}deg` },
      { scaleY: 1 + 0.05 * Math.sin(5 * phase.get()) },
    ],
  }));

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.flame, holdStyle]}>
        <Animated.View style={[styles.flame, flickerStyle]}>
          <Svg width={size} height={size} viewBox={VIEW_BOX}>
            <Defs>
              <RadialGradient id={gradientId}>
                <Stop offset={0} stopColor={CANDLE_COLORS.glow} stopOpacity={0.5} />
                <Stop offset={0.5} stopColor={CANDLE_COLORS.glow} stopOpacity={0.14} />
                <Stop offset={1} stopColor={CANDLE_COLORS.glow} stopOpacity={0} />
              </RadialGradient>
            </Defs>
            <Circle cx={50} cy={48} r={48} fill={`url(#${gradientId})`} />
            <Path
              d="M50 20C53 32 61 41 61 51a11 11 0 0 1-22 0C39 41 47 32 50 20Z"
              fill={CANDLE_COLORS.flame}
            />
            <Path
              d="M50 36C52 43 56 48 56 54a6 6 0 0 1-12 0C44 48 48 43 50 36Z"
              fill={CANDLE_COLORS.flameCore}
            />
          </Svg>
        </Animated.View>
      </Animated.View>
      <Svg width={size} height={size} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Rect x={49.2} y={55} width={1.6} height={12} rx={0.8} fill={CANDLE_COLORS.wick} />
        <Rect x={41} y={66} width={18} height={24} rx={2.5} fill={CANDLE_COLORS.wax} />
        <Path d="M32 89h36a8 6 0 0 1-8 5H40a8 6 0 0 1-8-5Z" fill={CANDLE_COLORS.flame} />
      </Svg>
    </View>
  );
}

// The flame scales and sways about the tip of the wick.
const styles = StyleSheet.create({ flame: { transformOrigin: "50% 62%" } });
