import { useLingui } from "@lingui/react/macro";
import { useMutation } from "@tanstack/react-query";
import type { PlanTemplate } from "@worship/core/plans/plan-template";
import { SPACING } from "@worship/tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { startReadingPlan } from "@/lib/plans/plan-commands";
import { useSettings } from "@/lib/settings/use-settings";
import { useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { Button } from "@/src/components/controls/Button";
import { Section } from "@/src/components/layout/Section";
import { Sheet } from "@/src/components/overlays/Sheet";
import { Text } from "@/src/components/text/Text";
import { describePlanLength, formatReadings } from "./describe-plan";

const PREVIEW_DAY_COUNT = 7;

export function PlanPreviewSheet({
  template,
  onClose,
}: {
  template: PlanTemplate;
  onClose: () => void;
}): ReactNode {
  const { t, i18n } = useLingui();
  const language = useSettings((settings) => settings.uiLang);
  const database = useDatabase();
  const title = template.title[language];
  const { mutate: startPlan, isPending } = useMutation({
    mutationFn: () => startReadingPlan(database, { title, days: template.days }),
    onSuccess: (planId) => {
      onClose();
      router.push(`/plans/${planId}`);
    },
    onError: reportWriteFailure,
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t`Start today`} disabled={isPending} onPress={() => startPlan()} />}
    >
      <Text variant="button" color="accent">
        {describePlanLength(i18n, template)}
      </Text>
      <Text>{template.description[language]}</Text>
      <Section title={t`The first week`}>
        {template.days.slice(0, PREVIEW_DAY_COUNT).map((readings, dayIndex) => {
          const dayNumber = dayIndex + 1;
          return (
            <View key={dayIndex} style={styles.day}>
              <Text
                variant="supporting"
                color="textMuted"
                style={styles.dayNumber}
              >{t`Day ${dayNumber}`}</Text>
              <Text style={styles.readings}>{formatReadings(readings, language)}</Text>
            </View>
          );
        })}
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: "row", alignItems: "baseline", gap: SPACING.md },
  dayNumber: { minWidth: SPACING.xxxl },
  readings: { flex: 1 },
});
