import { MAX_WIDTHS, RADII, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Icon, type IconName } from "../text/Icon";
import { Text } from "../text/Text";
import { createThemedStyles } from "../theme/use-theme";

interface EmptyStateProps {
  readonly icon: IconName;
  readonly title: string;
  /** Says what to do next. */
  readonly message: string;
  /** Buttons. */
  readonly children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.frame}>
      <View style={styles.card}>
        <View style={styles.badge}>
          <Icon name={icon} size={32} color="accent" />
        </View>
        <Text
          role="heading"
          aria-level={2}
          variant="sheetTitle"
          color="textStrong"
          style={styles.centered}
        >
          {title}
        </Text>
        <Text variant="quote" color="textMuted" style={styles.centered}>
          {message}
        </Text>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { alignItems: "center", padding: SPACING.lg },
  card: {
    width: "100%",
    maxWidth: MAX_WIDTHS.content - 2 * SPACING.lg,
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  badge: {
    width: 64,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.chip,
  },
  centered: { textAlign: "center" },
  actions: { maxWidth: "100%", gap: SPACING.sm, marginTop: SPACING.sm },
}));
