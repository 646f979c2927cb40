import { RADII, SHADOWS, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { createThemedStyles } from "../theme/use-theme";

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[useStyles().card, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
}));
