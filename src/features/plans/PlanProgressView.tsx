import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { getPlanProgress, type ReadingPlan, shiftPlan } from "@worship/core/plans/reading-plan";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePlanUpdate } from "@/lib/plans/use-reading-plans";
import { Button } from "@/src/components/controls/Button";
import { Notice } from "@/src/components/states/Notice";
import { ProgressBar } from "@/src/components/states/ProgressBar";
import { Text } from "@/src/components/text/Text";

/** A plan's progress bar, with the offer to shift it after missed days. */
export function PlanProgressView({ plan, today }: { plan: ReadingPlan; today: string }): ReactNode {
  const { t } = useLingui();
  const updatePlan = usePlanUpdate(plan.id);
  const { currentDayIndex, missedDayCount } = getPlanProgress(plan, today);
  const completedCount = plan.completedDays.length;
  const dayCount = plan.days.length;
  return (
    <View style={styles.progress}>
      <ProgressBar fraction={completedCount / dayCount} label={plan.title} />
      <Text variant="supporting" color="textMuted">
        {t`Days read: ${completedCount} of ${dayCount}`}
      </Text>
      {currentDayIndex === null && (
        <Notice tone="success" message={t`You have finished this plan.`} />
      )}
      {missedDayCount > 0 && (
        <Notice
          message={t({
            message: plural(missedDayCount, {
              one: "One earlier day is unread. Shift the plan to carry on from it today.",
              other: "# earlier days are unread. Shift the plan to carry on from them today.",
            }),
          })}
        >
          <Button
            variant="outlined"
            icon="calendar-arrow-right"
            label={t`Shift my plan`}
            onPress={() => updatePlan((storedPlan) => shiftPlan(storedPlan, today))}
          />
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: SPACING.sm } });
