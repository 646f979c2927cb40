import { useLingui } from "@lingui/react/macro";
import { formatReferenceCode } from "@worship/core/bible/reference";
import {
  getPlanProgress,
  type ReadingPlan,
  setDayCompleted,
} from "@worship/core/plans/reading-plan";
import { RADII, SIZES, SPACING } from "@worship/tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useToday } from "@/lib/device/use-today";
import { usePlanUpdate } from "@/lib/plans/use-reading-plans";
import { openPassage } from "@/src/components/bible/open-passage";
import { Button } from "@/src/components/controls/Button";
import { IconButton } from "@/src/components/controls/IconButton";
import { Touchable } from "@/src/components/controls/Touchable";
import { Card } from "@/src/components/layout/Card";
import { ListRow } from "@/src/components/layout/ListRow";
import { Icon } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";
import { PlanProgressView } from "./PlanProgressView";

function DayReadings({ plan, dayIndex }: { plan: ReadingPlan; dayIndex: number }): ReactNode {
  const { t, i18n } = useLingui();
  const updatePlan = usePlanUpdate(plan.id);
  const isCompleted = plan.completedDays.includes(dayIndex);
  const dayNumber = dayIndex + 1;
  return (
    <View style={styles.readings}>
      <Text variant="eyebrow" color="accent">{t`Today · day ${dayNumber}`}</Text>
      {plan.days[dayIndex]?.map((code, index) => {
        const reading = formatReferenceCode(code, i18n.locale);
        return (
          <View key={index} style={styles.row}>
            <ListRow
              icon="book-open-variant"
              title={reading}
              style={styles.fill}
              onPress={() => openPassage(code)}
            />
            <IconButton
              icon="headphones"
              label={t`Listen to ${reading}`}
              onPress={() => openPassage(code, { autoplay: true })}
            />
          </View>
        );
      })}
      <Button
        role="checkbox"
        aria-checked={isCompleted}
        variant={isCompleted ? "outlined" : "tonal"}
        icon={isCompleted ? "check-circle" : "circle-outline"}
        label={isCompleted ? t`Done for today` : t`Mark as read`}
        onPress={() =>
          updatePlan((storedPlan) => setDayCompleted(storedPlan, dayIndex, !isCompleted))
        }
      />
    </View>
  );
}

/** A started plan with its progress and today's readings. */
export function PlanCard({ plan }: { plan: ReadingPlan }): ReactNode {
  const today = useToday();
  const { currentDayIndex } = getPlanProgress(plan, today);
  return (
    <Card testID="plan-card" style={styles.card}>
      <Touchable
        style={[styles.row, styles.title]}
        onPress={() => router.push(`/plans/${plan.id}`)}
      >
        <Text variant="title" color="textStrong" style={styles.fill}>
          {plan.title}
        </Text>
        <Icon name="chevron-right" color="textMuted" />
      </Touchable>
      <PlanProgressView plan={plan} today={today} />
      {currentDayIndex !== null && <DayReadings plan={plan} dayIndex={currentDayIndex} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm },
  title: { minHeight: SIZES.touchTarget, marginBottom: SPACING.xs, borderRadius: RADII.row },
  readings: { marginTop: SPACING.lg },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  fill: { flex: 1 },
});
