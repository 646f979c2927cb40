import { useLingui } from "@lingui/react/macro";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { JobCounts } from "@/lib/import/job-repository";
import { Card } from "@/src/components/layout/Card";
import { Text } from "@/src/components/text/Text";
import { VoiceOverAnnouncement } from "@/src/components/text/VoiceOverAnnouncement";

/** Screen readers speak the totals when the work ends, and not while they are still rising. */
export function ImportTotals({
  counts,
  isBusy,
}: {
  counts: JobCounts;
  isBusy: boolean;
}): ReactNode {
  const { t } = useLingui();
  const totals = [
    {
      label: t`Found`,
      count: counts.clean + counts.check + counts.duplicate + counts.saved + counts.skipped,
    },
    { label: t`Saved`, count: counts.saved },
    { label: t`Failed`, count: counts.failed },
  ];
  const resultText = isBusy ? "" : totals.map(({ label, count }) => `${label} ${count}`).join(", ");
  return (
    <Card
      accessible
      role="status"
      aria-busy={isBusy}
      aria-live={isBusy ? "off" : "polite"}
      // The counts are final before isBusy ends, so the new label is the change that TalkBack speaks.
      aria-label={resultText || undefined}
      testID="import-totals"
      style={styles.totals}
    >
      {totals.map(({ label, count }) => (
        <View key={label} style={styles.total}>
          <Text variant="sheetTitle" color="textStrong">
            {count}
          </Text>
          <Text variant="label" color="textMuted">
            {label}
          </Text>
        </View>
      ))}
      <VoiceOverAnnouncement speaksOnMount text={resultText} />
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm, paddingVertical: SPACING.md },
  total: { flexGrow: 1, alignItems: "center" },
});
