import { useLingui } from "@lingui/react/macro";
import {
  getCurrentTarget,
  ROUND_LENGTH,
  scoreRound,
  type TrainerRound,
} from "@worship/core/learn/chord-trainer";
import { formatChord } from "@worship/core/music/chord";
import { getChordNotes } from "@worship/core/music/chord-notes";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/src/components/controls/Button";
import { Card } from "@/src/components/layout/Card";
import { ProgressBar } from "@/src/components/states/ProgressBar";
import { Text } from "@/src/components/text/Text";
import { VoiceOverAnnouncement } from "@/src/components/text/VoiceOverAnnouncement";

interface RoundCardProps {
  readonly round: TrainerRound;
  readonly onSkip: () => void;
  readonly onRestart: () => void;
  readonly onEnd: () => void;
}

function LastOutcome({ round: { targets, responseTimesMs } }: { round: TrainerRound }): ReactNode {
  const { t } = useLingui();
  const lastIndex = responseTimesMs.length - 1;
  const chord = targets[lastIndex];
  const timeMs = responseTimesMs[lastIndex] ?? null;
  if (!chord) return <Text variant="supporting" color="textMuted">{t`Any inversion counts.`}</Text>;
  const symbol = formatChord(chord);
  const notes = getChordNotes(chord).join(" · ");
  if (timeMs === null)
    return <Text variant="supporting" color="textMuted">{t`Skipped ${symbol}: ${notes}`}</Text>;
  const seconds = (timeMs / 1000).toFixed(1);
  return <Text variant="supporting" color="success">{t`${symbol} in ${seconds} seconds`}</Text>;
}

export function RoundCard({ round, onSkip, onRestart, onEnd }: RoundCardProps): ReactNode {
  const { t } = useLingui();
  const target = getCurrentTarget(round);
  const score = scoreRound(round);
  return (
    <Card style={styles.card}>
      <ProgressBar
        fraction={round.responseTimesMs.length / ROUND_LENGTH}
        label={t`Chords finished`}
      />
      <VoiceOverAnnouncement text={target ? formatChord(target) : t`Score: ${score}`} />
      <View aria-live="polite" style={styles.prompt}>
        <Text variant="eyebrow" color="textMuted">
          {target ? t`Score: ${score}` : t`Your score out of 1000`}
        </Text>
        <Text
          testID={target ? "trainer-target" : "trainer-score"}
          variant="hero"
          color="textStrong"
          scale={1.8}
          maxFontSizeMultiplier={1.2}
        >
          {target ? formatChord(target) : score}
        </Text>
        <LastOutcome round={round} />
      </View>
      <View style={styles.actions}>
        <Button variant="text" label={target ? t`Stop` : t`Done`} onPress={onEnd} />
        {target ? (
          <Button variant="tonal" label={t`Skip`} onPress={onSkip} />
        ) : (
          <Button label={t`Another round`} onPress={onRestart} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  prompt: { alignItems: "center" },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: SPACING.sm },
});
