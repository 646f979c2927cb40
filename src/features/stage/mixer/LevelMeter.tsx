import { clampNumber } from "@worship/core/stage/numbers";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import type { StripProps } from "./use-mixer";

const FLOOR_DB = -60;
const LOUD_DB = -18;
const CLIPPING_DB = -6;

/** Levels go straight to a shared value, so that they never cause a React render. */
export function LevelMeter({ session, strip }: StripProps): ReactNode {
  const styles = useStyles();
  const coveredFraction = useSharedValue(1);
  useEffect(() => {
    coveredFraction.set(1);
    return session.watchMeter(strip, (levelDb) =>
      coveredFraction.set(clampNumber(levelDb / FLOOR_DB, 0, 1)),
    );
  }, [session, strip, coveredFraction]);
  const coverStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: coveredFraction.get() }] }));
  return (
    <View aria-hidden style={styles.meter}>
      <View style={styles.normal} />
      <View style={styles.loud} />
      <View style={styles.clipping} />
      <Animated.View
        testID="meter-cover"
        style={[StyleSheet.absoluteFill, styles.cover, coverStyle]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  meter: {
    height: 4,
    flexDirection: "row",
    marginHorizontal: 10,
    marginBottom: 4,
    borderRadius: 2,
    overflow: "hidden",
  },
  normal: { flex: LOUD_DB - FLOOR_DB, backgroundColor: colors.success },
  loud: { flex: CLIPPING_DB - LOUD_DB, backgroundColor: colors.gold },
  clipping: { flex: -CLIPPING_DB, backgroundColor: colors.error },
  cover: { right: -1, transformOrigin: "right", backgroundColor: colors.inset },
}));
