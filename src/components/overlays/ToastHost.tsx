import { MAX_WIDTHS, RADII, SHADOWS, SIZES, SPACING } from "@worship/tokens";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { Touchable } from "../controls/Touchable";
import { useBottomBarsHeight } from "../layout/BottomBar";
import { Text } from "../text/Text";
import { useHasLargeText } from "../text/use-has-large-text";
import { createThemedStyles } from "../theme/use-theme";
import { hideToast, presentActiveToast, type ToastAction } from "./toast";

/** Clears a sheet's footer, and the controls of a performance. */
const MIN_BOTTOM_OFFSET = 80;

/** A sliding toast crosses the controls below it, and takes a tap that was aimed at one. */
const NO_ANIMATION = { type: "timing", duration: 0 } as const;

function Snackbar({
  text1,
  isVisible,
  props: { action },
}: ToastConfigParams<{ action?: ToastAction }>): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  if (!isVisible) return null;
  const runAction = (): void => {
    hideToast();
    action?.onPress();
  };
  return (
    <View role="status" pointerEvents={action ? "auto" : "none"} style={styles.snackbar}>
      <Text
        variant="supporting"
        color="onSnackbar"
        style={[styles.message, hasLargeText && styles.fullWidth]}
      >
        {text1}
      </Text>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <Text variant="button" color="gold">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { snackbar: (params) => <Snackbar {...params} /> };

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const barsHeight = useBottomBarsHeight();
  // The library reads bottomOffset only when a toast is shown.
  useEffect(presentActiveToast, [barsHeight]);
  return (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={NO_ANIMATION}
      type="snackbar"
      position="bottom"
      bottomOffset={insets.bottom + Math.max(barsHeight + SPACING.xl, MIN_BOTTOM_OFFSET)}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  snackbar: {
    width: "92%",
    maxWidth: MAX_WIDTHS.form,
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    borderRadius: RADII.field,
    backgroundColor: colors.snackbar,
    boxShadow: SHADOWS.toolbar,
  },
  message: {
    flexGrow: 1,
    flexBasis: 0,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  fullWidth: { flexBasis: "100%" },
  action: { minHeight: SIZES.touchTarget, justifyContent: "center", paddingHorizontal: SPACING.lg },
}));
