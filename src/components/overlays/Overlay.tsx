import { DURATIONS_MS, ENTER_EASING, SPACING } from "@worship/tokens";
import { type ReactNode, useEffect } from "react";
import { type StyleProp, type ViewStyle } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { createThemedStyles } from "../theme/use-theme";
import { OverlayWindow, type OverlayWindowProps } from "./OverlayWindow";
import { presentActiveToast } from "./toast";
import { Backdrop } from "./Backdrop";
import { ToastHost } from "./ToastHost";

interface OverlayProps extends OverlayWindowProps {
  readonly alignment: "center" | "flex-end";
  readonly surfaceStyle: StyleProp<ViewStyle>;
  /** How far the user has dragged the surface down. */
  readonly dragOffset?: SharedValue<number>;
}

/** The one modal under Sheet and Dialog. It is open while mounted. */
export function Overlay({
  label,
  alignment,
  surfaceStyle,
  dragOffset,
  opensSystemScreen,
  onClose,
  children,
}: OverlayProps): ReactNode {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SPACING.xxxl + (dragOffset?.get() ?? 0) }],
  }));
  useEffect(() => {
    progress.set(
      withTiming(1, { duration: DURATIONS_MS.sheet, easing: Easing.bezier(...ENTER_EASING) }),
    );
    return presentActiveToast;
  }, [progress]);

  return (
    <OverlayWindow label={label} opensSystemScreen={opensSystemScreen} onClose={onClose}>
      <GestureHandlerRootView style={styles.scrim}>
        <Backdrop onPress={onClose} />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={[styles.frame, { justifyContent: alignment }]}
        >
          <Animated.View onAccessibilityEscape={onClose} style={[surfaceStyle, animatedStyle]}>
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureHandlerRootView>
    </OverlayWindow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  frame: { flex: 1, alignItems: "center" },
}));
