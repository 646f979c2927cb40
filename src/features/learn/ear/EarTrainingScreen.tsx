import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import {
  BEGINNER_PROMPT_IDS,
  EAR_EXERCISES,
  EAR_PROMPTS,
  type EarExercise,
} from "@worship/core/learn/ear-prompts";
import { createDrill } from "@worship/core/learn/ear-questions";
import { SPACING } from "@worship/tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { EAR_RESULTS_TABLE, listEarResults } from "@/lib/learn/ear-result-repository";
import { useDatabaseQuery } from "@/lib/storage/use-database";
import { SegmentedControl } from "@/src/components/controls/SegmentedControl";
import { AppBar } from "@/src/components/layout/AppBar";
import { Screen } from "@/src/components/layout/Screen";
import { ScrollContent } from "@/src/components/layout/ScrollContent";
import { Section } from "@/src/components/layout/Section";
import { QueryView } from "@/src/components/states/QueryView";
import { ChipStrip } from "../ChipStrip";
import { useLearnSettings } from "../use-learn-settings";
import { EarDrillCard } from "./EarDrillCard";
import { EarProgress } from "./EarProgress";

interface EarTrainingScreenProps {
  readonly exerciseId?: string;
  /** Prompt ids to concentrate on. Unknown ids are ignored. */
  readonly focusIds: readonly string[];
}

const EXERCISE_NAMES: Record<EarExercise, MessageDescriptor> = {
  interval: msg`Intervals`,
  chord: msg`Chords`,
  degree: msg`Scale degrees`,
  progression: msg`Progressions`,
};

export function EarTrainingScreen({ exerciseId, focusIds }: EarTrainingScreenProps): ReactNode {
  const { t } = useLingui();
  const exercise = EAR_EXERCISES.find((id) => id === exerciseId) ?? "interval";
  const storedLevel = useLearnSettings((settings) => settings.earLevel);
  const allIds = EAR_PROMPTS[exercise].map(({ id }) => id);
  const idsByLevel = {
    beginner: BEGINNER_PROMPT_IDS[exercise],
    all: allIds,
    focus: allIds.filter((id) => focusIds.includes(id)),
  };
  const level = idsByLevel.focus.length > 0 ? "focus" : storedLevel;
  const levelOptions = [
    { value: "beginner", label: t`Beginner` },
    { value: "all", label: t`All` },
    { value: "focus", label: t`Chosen` },
  ] as const;
  const resultsQuery = useDatabaseQuery({
    queryKey: ["ear-results", exercise],
    tables: [EAR_RESULTS_TABLE.name],
    load: (database) => listEarResults(database, exercise),
  });

  function changeLevel(earLevel: keyof typeof idsByLevel): void {
    if (earLevel === "focus") return;
    useLearnSettings.setState({ earLevel });
    router.setParams({ focus: undefined });
  }

  return (
    <Screen>
      <AppBar title={t`Ear training`} />
      <ScrollContent>
        <View style={styles.drill}>
          <ChipStrip
            label={t`Exercise`}
            options={EAR_EXERCISES.map((value) => ({ value, label: t(EXERCISE_NAMES[value]) }))}
            value={exercise}
            onChange={(value) => router.setParams({ exercise: value, focus: undefined })}
          />

          <SegmentedControl
            label={t`Difficulty`}
            options={levelOptions.filter(({ value }) => idsByLevel[value].length > 0)}
            value={level}
            onChange={changeLevel}
          />
          <EarDrillCard
            key={[exercise, ...idsByLevel[level]].join()}
            drill={createDrill(exercise, idsByLevel[level])}
            results={resultsQuery.data ?? []}
          />
        </View>
        <Section title={t`Your progress`}>
          <QueryView query={resultsQuery}>
            {(results) => <EarProgress exercise={exercise} results={results} />}
          </QueryView>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ drill: { gap: SPACING.md } });
