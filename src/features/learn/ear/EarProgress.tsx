import { useLingui } from "@lingui/react/macro";
import { EAR_PROMPTS, type EarExercise } from "@worship/core/learn/ear-prompts";
import {
  type Accuracy,
  type EarTrainingResult,
  getCorrectFraction,
  summarizeByDay,
  summarizeByPrompt,
} from "@worship/core/learn/ear-results";
import { RADII, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatDate, formatShortMonth } from "@/lib/i18n/format-date";
import { useSettings } from "@/lib/settings/use-settings";
import { Card } from "@/src/components/layout/Card";
import { ProgressBar } from "@/src/components/states/ProgressBar";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";

const CHART_DAY_COUNT = 7;
const CHART_HEIGHT = 88;

function DayColumn({ accuracy }: { accuracy: Accuracy<number> }): ReactNode {
  const { t, i18n } = useLingui();
  const styles = useStyles();
  const day = new Date(accuracy.key);
  const date = formatDate(i18n, day);
  const fraction = getCorrectFraction(accuracy);
  const percent = Math.round(100 * fraction);
  return (
    <View accessible role="img" aria-label={t`${date}: ${percent}% correct`} style={styles.column}>
      <Text variant="label" maxFontSizeMultiplier={1.1}>{`${percent}%`}</Text>
      <View style={styles.track}>
        <View style={[styles.bar, { height: CHART_HEIGHT * fraction }]} />
      </View>
      <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.1} style={styles.date}>
        {`${day.getDate()}\n${formatShortMonth(i18n, day)}`}
      </Text>
    </View>
  );
}

export function EarProgress({
  exercise,
  results,
}: {
  exercise: EarExercise;
  results: readonly EarTrainingResult[];
}): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const language = useSettings((settings) => settings.uiLang);
  if (results.length === 0) {
    return (
      <Text
        variant="quote"
        color="textMuted"
      >{t`Answer a question to start your chart. What you miss comes back more often.`}</Text>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.chart}>
        {summarizeByDay(results)
          .slice(-CHART_DAY_COUNT)
          .map((accuracy) => (
            <DayColumn key={accuracy.key} accuracy={accuracy} />
          ))}
      </View>
      {summarizeByPrompt(results).map((accuracy) => {
        const name =
          EAR_PROMPTS[exercise].find(({ id }) => id === accuracy.key)?.name[language] ??
          accuracy.key;
        return (
          <View key={accuracy.key} style={styles.prompt}>
            <View style={styles.promptTexts}>
              <Text variant="supporting">{name}</Text>
              <Text
                variant="supporting"
                color="textMuted"
              >{`${accuracy.correctCount} / ${accuracy.attemptCount}`}</Text>
            </View>
            <ProgressBar fraction={getCorrectFraction(accuracy)} label={name} />
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md },
  chart: { flexDirection: "row", justifyContent: "space-evenly" },
  column: { width: `${100 / CHART_DAY_COUNT}%`, alignItems: "center", gap: SPACING.xs },
  track: {
    width: SPACING.xl,
    height: CHART_HEIGHT,
    justifyContent: "flex-end",
    borderRadius: RADII.field,
    backgroundColor: colors.inset,
  },
  bar: { borderRadius: RADII.field, backgroundColor: colors.accent },
  date: { textAlign: "center" },
  prompt: { gap: SPACING.xs },
  promptTexts: { flexDirection: "row", justifyContent: "space-between" },
}));
