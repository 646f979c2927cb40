import { RADII, SPACING } from "@worship/tokens";
import { memo, type ReactNode, useCallback, useEffect } from "react";
import { useWindowDimensions, View } from "react-native";
import Animated, {
  Easing,
  type FrameInfo,
  type SharedValue,
  useAnimatedStyle,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { createThemedStyles, useColors } from "@/src/components/theme/use-theme";

/** Stripe periods in dp. Each divides the first, so all rows wrap together. */
const ROW_PERIODS = [96, 48, 24] as const;
const ROW_HEIGHT = 26;
/** In dp per second. Above it, the finest row would appear to move backwards at 30 frames a second. */
const MAX_SPEED = 240;
const SATURATION_CENTS = 30;
const SCALE_RANGE_CENTS = 50;
const SMOOTHING_MS = 120;

function StrobeRow({
  period,
  offset,
  color,
}: {
  period: number;
  offset: SharedValue<number>;
  color: string;
}): ReactNode {
  const width = useWindowDimensions().width + 2 * ROW_PERIODS[0];
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() - ROW_PERIODS[0] }],
  }));
  return (
    <Animated.View style={[{ width }, animatedStyle]}>
      <Svg width={width} height={ROW_HEIGHT}>
        <Path
          d={`M0 ${ROW_HEIGHT / 2}H${width}`}
          stroke={color}
          strokeWidth={ROW_HEIGHT}
          strokeDasharray={[period / 2, period / 2]}
        />
      </Svg>
    </Animated.View>
  );
}

const MemoizedStrobeRow = memo(StrobeRow);

/** Stripes that drift left when flat, right when sharp and stand still in tune, over a needle. */
export function StrobeBand({ cents }: { cents: number | null }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const smoothedCents = useSharedValue(0);
  const offset = useSharedValue(0);
  const hasReading = cents !== null;

  // A new callback would be registered again on each reading and lose that frame's elapsed time.
  const advanceStripes = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      "worklet";
      const speed = MAX_SPEED * Math.tanh(smoothedCents.get() / SATURATION_CENTS);
      offset.set((offset.get() + (speed * (timeSincePreviousFrame ?? 0)) / 1000) % ROW_PERIODS[0]);
    },
    [offset, smoothedCents],
  );
  const animation = useFrameCallback(advanceStripes, false);
  useEffect(
    () => animation.setActive(hasReading && !isMotionReduced),
    [animation, hasReading, isMotionReduced],
  );
  useEffect(() => {
    const clampedCents = Math.max(-SCALE_RANGE_CENTS, Math.min(SCALE_RANGE_CENTS, cents ?? 0));
    smoothedCents.set(withTiming(clampedCents, { duration: SMOOTHING_MS, easing: Easing.linear }));
  }, [cents, smoothedCents]);
  const needleStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(50 * smoothedCents.get()) / SCALE_RANGE_CENTS}%` }],
  }));

  return (
    <View aria-hidden style={styles.band}>
      {ROW_PERIODS.map((period) => (
        <MemoizedStrobeRow
          key={period}
          period={period}
          offset={offset}
          color={hasReading ? colors.primary : colors.divider}
        />
      ))}
      <View style={styles.scale}>
        {Array.from({ length: 11 }, (_, index) => (
          <View key={index} style={[styles.tick, index === 5 && styles.centerTick]} />
        ))}
        {hasReading && (
          <Animated.View style={[styles.needleTrack, needleStyle]}>
            <View style={styles.needle} />
          </Animated.View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  band: { gap: 2, borderRadius: RADII.card, backgroundColor: colors.inset, overflow: "hidden" },
  scale: {
    height: 36,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginHorizontal: SPACING.lg,
  },
  tick: { width: 2, height: 8, borderRadius: 1, backgroundColor: colors.outline },
  centerTick: { height: 26, backgroundColor: colors.text },
  needleTrack: { position: "absolute", left: 0, right: 0, alignItems: "center" },
  needle: { width: 16, height: 16, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
