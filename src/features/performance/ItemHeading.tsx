import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import { ConnectionBadge } from "@/src/features/band";

interface ItemHeadingProps {
  readonly title: string;
  readonly details: string;
  readonly notes?: string;
}

export function ItemHeading({ title, details, notes }: ItemHeadingProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant="sheetTitle"
          color="textStrong"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
        <ConnectionBadge />
      </View>
      <Text variant="bodyStrong" color="accent" maxFontSizeMultiplier={1.5}>
        {details}
      </Text>
      {notes ? (
        <ScrollView tabIndex={0} style={styles.notes}>
          <Text variant="quote" color="textMuted" maxFontSizeMultiplier={1.25}>
            {notes}
          </Text>
        </ScrollView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  title: { flex: 1 },
  notes: { maxHeight: 60 },
}));
