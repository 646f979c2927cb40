import type { SetItem } from "@worship/core/sets/setlist";
import { formatDuration } from "@worship/core/text/duration";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Text } from "@/src/components/text/Text";

export function PerformedSegment({ item }: { item: SetItem }): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Text role="heading" variant="hero" color="textStrong" style={styles.centered}>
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
  content: { flexGrow: 1, justifyContent: "center", gap: SPACING.md, padding: SPACING.xl },
  centered: { textAlign: "center" },
});
