import { useLingui } from "@lingui/react/macro";
import { rateFlow } from "@worship/core/assistant/music/rate-flow";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/src/components/layout/Card";
import { Section } from "@/src/components/layout/Section";
import type { SlotProps } from "@/src/components/slots/FeatureSlot";
import { Text } from "@/src/components/text/Text";
import { useHasLargeText } from "@/src/components/text/use-has-large-text";

export function FlowCard({ plan }: SlotProps["setlistFooter"]): ReactNode {
  const { t } = useLingui();
  const hasLargeText = useHasLargeText();
  const rating = rateFlow(
    plan.items.flatMap(({ song, keyOverride }) =>
      song ? { ...song, key: keyOverride ?? song.key } : [],
    ),
  );
  if (!rating) return null;
  const { from, to, keyRelation, isTempoJump } = rating.weakestTransition;
  const { title: fromTitle, key: fromKey, tempo: fromTempo } = from;
  const { title: toTitle, key: toKey, tempo: toTempo } = to;
  const reasons = [
    keyRelation === "distant" && t`The keys ${fromKey} and ${toKey} are far apart.`,
    keyRelation === "step" && t`The key steps from ${fromKey} to ${toKey}.`,
    keyRelation === "unknown" && t`One of the two songs has no key.`,
    isTempoJump && t`The tempo jumps from ${fromTempo} to ${toTempo} bpm.`,
    rating.uniformPace === "slow" && t`Every song is slow.`,
    rating.uniformPace === "fast" && t`Every song is fast.`,
  ].filter(Boolean);
  return (
    <Section title={t`Flow`}>
      <Card testID="flow-card" style={hasLargeText ? styles.column : styles.row}>
        <Text variant="sheetTitle" color="accent">{`${rating.score}/10`}</Text>
        <View style={styles.details}>
          <Text variant="bodyStrong">{t`Weakest join: “${fromTitle}” to “${toTitle}”`}</Text>
          <Text variant="supporting" color="textMuted">
            {reasons.join(" ") || t`Even this one has no big change of key or tempo.`}
          </Text>
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  details: { flex: 1, gap: SPACING.xs },
});
