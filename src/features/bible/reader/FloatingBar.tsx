import { RADII, SHADOWS, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import type { ViewProps } from "react-native";
import { BottomBar } from "@/src/components/layout/BottomBar";
import { createThemedStyles } from "@/src/components/theme/use-theme";

/** A pill of controls that floats above the text. */
export function FloatingBar({ children, style }: Pick<ViewProps, "children" | "style">): ReactNode {
  return <BottomBar style={[useStyles().bar, style]}>{children}</BottomBar>;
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
