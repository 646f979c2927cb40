import { BREAKPOINTS, RADII, SHADOWS, SIZES, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { useWindowDimensions, View, type ViewProps } from "react-native";
import { BottomBar } from "@/src/components/layout/BottomBar";
import { createThemedStyles } from "@/src/components/theme/use-theme";

interface FloatingBarProps extends Pick<ViewProps, "children" | "style"> {
  /** Whether the bar is short enough to share its row with the assistant's button. */
  readonly isShort?: boolean;
}

const MIN_SHARED_ROW_WIDTH = 360;

/** A pill of controls that floats above the text. */
export function FloatingBar({ isShort, children, style }: FloatingBarProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  if (!isShort || width < MIN_SHARED_ROW_WIDTH)
    return <BottomBar style={[styles.bar, style]}>{children}</BottomBar>;
  const marginRight = width < BREAKPOINTS.tablet ? SIZES.fab : 0;
  return (
    <View style={[styles.bar, { marginRight, marginBottom: SPACING.sm }, style]}>{children}</View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.toolbar,
  },
}));
