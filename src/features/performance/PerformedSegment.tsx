import type { LiveItem } from "@worship/core/performance/live-set";
import { formatDuration } from "@worship/core/text/duration";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Text } from "@/src/components/text/Text";
import { ConnectionBadge } from "@/src/features/band";
import { usePedals } from "./use-pedals";

export function PerformedSegment({ item }: { item: LiveItem }): ReactNode {
  usePedals();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ConnectionBadge />
      <Text
        role="heading"
        variant="hero"
        maxFontSizeMultiplier={1}
        color="textStrong"
        style={styles.centered}
      >
        {item.label}
      </Text>
      <Text variant="title" color="accent" style={styles.centered}>
        {[formatDuration(item.durationSec), ...item.servingPeople].join(" · ")}
      </Text>
      {item.notes ? (
        <Text variant="lyric" style={styles.centered}>
          {item.notes}
        </Text>
      ) : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  centered: { maxWidth: "100%", textAlign: "center" },
});
