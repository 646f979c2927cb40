import { useLingui } from "@lingui/react/macro";
import { DURATIONS_MS, SPACING } from "@worship/tokens";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, { useSharedValue, withRepeat, withTiming } from "react-native-reanimated";
import { createThemedStyles } from "../theme/use-theme";

const BAR_WIDTHS = ["92%", "72%", "84%"] as const;

/** The loading state of a screen or list. */
export function Skeleton(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const opacity = useSharedValue(0.55);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(1, { duration: DURATIONS_MS.skeletonPulse }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t`Loading`}
      style={[styles.bars, { opacity }]}
    >
      {BAR_WIDTHS.map((width) => (
        <View key={width} style={[styles.bar, { width }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bars: { gap: SPACING.md, padding: SPACING.lg },
  bar: { height: 13, borderRadius: 6, backgroundColor: colors.tonal },
}));
