import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { renderNotes } from "@worship/core/audio/synthesizer";
import type { EarExercise, EarPrompt } from "@worship/core/learn/ear-prompts";
import {
  createQuestionNotes,
  drawQuestion,
  type EarDrill,
  type EarQuestion,
} from "@worship/core/learn/ear-questions";
import type { EarTrainingResult } from "@worship/core/learn/ear-results";
import { RADII, SPACING } from "@worship/tokens";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { playHaptic } from "@/lib/device/haptics";
import { saveEarResult } from "@/lib/learn/ear-result-repository";
import { useSettings } from "@/lib/settings/use-settings";
import { useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { Button } from "@/src/components/controls/Button";
import { useSoundPlayer } from "@/src/components/diagrams/use-sound-player";
import { Card } from "@/src/components/layout/Card";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import { VoiceOverAnnouncement } from "@/src/components/text/VoiceOverAnnouncement";

interface EarDrillCardProps {
  readonly drill: EarDrill;
  readonly results: readonly EarTrainingResult[];
}

const INSTRUCTIONS: Record<EarExercise, MessageDescriptor> = {
  interval: msg`How far apart are the two notes?`,
  chord: msg`What kind of chord is it?`,
  degree: msg`Four chords set the key. Which note follows?`,
  progression: msg`Which four chords are played?`,
};

export function EarDrillCard({ drill, results }: EarDrillCardProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const database = useDatabase();
  const language = useSettings((settings) => settings.uiLang);
  const { playSound } = useSoundPlayer();
  const [question, setQuestion] = useState<EarQuestion | null>(null);
  const [answer, setAnswer] = useState<EarPrompt | null>(null);
  const correctName = question?.prompt.name[language] ?? "";
  const isCorrect = answer === question?.prompt;

  function playQuestion(playedQuestion: EarQuestion): void {
    playSound(renderNotes(createQuestionNotes(playedQuestion)));
  }

  function askNextQuestion(): void {
    const nextQuestion = drawQuestion(drill, results, Math.random);
    setQuestion(nextQuestion);
    setAnswer(null);
    playQuestion(nextQuestion);
  }

  function selectChoice(choice: EarPrompt): void {
    if (!question) return;
    if (answer) return playQuestion({ ...question, prompt: choice });
    const correct = choice === question.prompt;
    setAnswer(choice);
    playHaptic(correct ? "success" : "warning");
    const result = {
      id: randomUUID(),
      exercise: drill.exercise,
      prompt: question.prompt.id,
      correct,
      at: new Date().toISOString(),
    };
    saveEarResult(database, result).catch(reportWriteFailure);
  }

  function getChoiceMark(choice: EarPrompt): "check" | "close" | undefined {
    if (answer && choice === question?.prompt) return "check";
    return choice === answer ? "close" : undefined;
  }

  const resultText = isCorrect ? t`Correct: ${correctName}` : t`It was ${correctName}`;
  return (
    <Card style={styles.card}>
      <VoiceOverAnnouncement text={answer ? resultText : ""} />
      <View aria-live="polite" style={styles.status}>
        {answer ? (
          <>
            <Text variant="title" color={isCorrect ? "success" : "error"} style={styles.centered}>
              {resultText}
            </Text>
            <Text
              variant="supporting"
              color="textMuted"
              style={styles.centered}
            >{t`Tap any answer to compare its sound.`}</Text>
          </>
        ) : (
          <Text variant="title" style={styles.centered}>
            {t(INSTRUCTIONS[drill.exercise])}
          </Text>
        )}
      </View>
      <View style={styles.grid}>
        {question && (
          <Button
            variant="tonal"
            icon="replay"
            label={t`Replay`}
            style={styles.cell}
            onPress={() => playQuestion(question)}
          />
        )}
        <Button
          icon="play"
          label={question ? t`Next` : t`Start`}
          disabled={question !== null && answer === null}
          style={styles.cell}
          onPress={askNextQuestion}
        />
      </View>
      <View style={styles.grid}>
        {drill.choices.map((choice) => {
          const mark = getChoiceMark(choice);
          return (
            <Button
              key={choice.id}
              testID="ear-choice"
              variant="outlined"
              icon={mark}
              label={choice.name[language]}
              disabled={!question}
              style={[styles.cell, styles.choice, mark && styles[mark]]}
              onPress={() => selectChoice(choice)}
            />
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.lg },
  status: { minHeight: 56, justifyContent: "center" },
  centered: { textAlign: "center" },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  cell: { flexGrow: 1, flexBasis: "40%" },
  choice: { paddingHorizontal: SPACING.xs, borderRadius: RADII.row },
  check: { borderWidth: 2, borderColor: colors.success },
  close: { borderWidth: 2, borderColor: colors.error },
}));
