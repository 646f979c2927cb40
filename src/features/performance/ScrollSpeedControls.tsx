import { useLingui } from "@lingui/react/macro";
import Slider from "@react-native-community/slider";
import { MAX_WIDTHS, SIZES, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MAX_SCROLL_SPEED } from "@/lib/songs/song-preferences";
import { IconButton } from "@/src/components/controls/IconButton";
import { createKeyBindingProps } from "@/src/components/controls/key-bindings";
import { useColors } from "@/src/components/theme/use-theme";

interface ScrollSpeedControlsProps {
  readonly speed: number;
  readonly onChangeSpeed: (speed: number) => void;
}

export function ScrollSpeedControls({ speed, onChangeSpeed }: ScrollSpeedControlsProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const decreaseSpeed = (): void => onChangeSpeed(Math.max(speed - 1, 1));
  const increaseSpeed = (): void => onChangeSpeed(Math.min(speed + 1, MAX_SCROLL_SPEED));
  return (
    <View style={styles.controls}>
      <IconButton
        icon="tortoise"
        label={t`Scroll slower`}
        disabled={speed <= 1}
        onPress={decreaseSpeed}
      />
      <Slider
        {...createKeyBindingProps({
          ArrowLeft: decreaseSpeed,
          ArrowDown: decreaseSpeed,
          ArrowRight: increaseSpeed,
          ArrowUp: increaseSpeed,
        })}
        aria-label={t`Auto-scroll speed`}
        aria-valuemin={1}
        aria-valuemax={MAX_SCROLL_SPEED}
        aria-valuenow={speed}
        value={speed}
        minimumValue={1}
        maximumValue={MAX_SCROLL_SPEED}
        step={1}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        onSlidingComplete={onChangeSpeed}
        style={styles.slider}
      />
      <IconButton
        icon="rabbit"
        label={t`Scroll faster`}
        disabled={speed >= MAX_SCROLL_SPEED}
        onPress={increaseSpeed}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    width: "100%",
    maxWidth: MAX_WIDTHS.form,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
  },
  slider: { flex: 1, height: SIZES.touchTarget },
});
