import { useLingui } from "@lingui/react/macro";
import { getPlanProgress, type ReadingPlan } from "@worship/core/plans/reading-plan";
import { MAX_WIDTHS, SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useToday } from "@/lib/device/use-today";
import { READING_PLANS_TABLE } from "@/lib/plans/plan-repository";
import { useReadingPlan } from "@/lib/plans/use-reading-plans";
import { IconButton } from "@/src/components/controls/IconButton";
import { AppBar } from "@/src/components/layout/AppBar";
import { navigateBack } from "@/src/components/layout/navigate-back";
import { Screen } from "@/src/components/layout/Screen";
import { VirtualList } from "@/src/components/layout/VirtualList";
import { useUndoableDelete } from "@/src/components/overlays/use-undoable-delete";
import { RecordView } from "@/src/components/states/RecordView";
import { Text } from "@/src/components/text/Text";
import { PlanDayRow } from "./PlanDayRow";
import { PlanProgressView } from "./PlanProgressView";

function PlanDetail({ plan }: { plan: ReadingPlan }): ReactNode {
  const { t } = useLingui();
  const today = useToday();
  const deleteWithUndo = useUndoableDelete();
  // The list opens one day before the current one.
  const [initialDayIndex] = useState(() =>
    Math.max(0, (getPlanProgress(plan, today).currentDayIndex ?? 0) - 1),
  );
  const deletePlan = (): void =>
    deleteWithUndo({
      table: READING_PLANS_TABLE.name,
      id: plan.id,
      message: t`Plan removed`,
      onDeleted: navigateBack,
    });
  return (
    <>
      <AppBar>
        <IconButton icon="trash-can-outline" label={t`Remove plan`} onPress={deletePlan} />
      </AppBar>
      <View style={styles.column}>
        <ScrollView style={styles.headingFrame} contentContainerStyle={styles.heading}>
          <Text role="heading" variant="screenTitle" color="textStrong">
            {plan.title}
          </Text>
          <PlanProgressView plan={plan} today={today} />
        </ScrollView>
        <View style={styles.days}>
          <VirtualList
            data={[...plan.days.keys()]}
            keyExtractor={String}
            initialScrollIndex={initialDayIndex}
            contentContainerStyle={styles.dayList}
            renderItem={({ item }) => <PlanDayRow plan={plan} dayIndex={item} today={today} />}
          />
        </View>
      </View>
    </>
  );
}

export function PlanScreen({ planId }: { planId: string }): ReactNode {
  const { t } = useLingui();
  return (
    <Screen>
      <RecordView query={useReadingPlan(planId)} missingTitle={t`This plan is not on this device`}>
        {(plan) => <PlanDetail plan={plan} />}
      </RecordView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: MAX_WIDTHS.content, alignSelf: "center" },
  headingFrame: { flexGrow: 0, maxHeight: "55%" },
  heading: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  days: { flex: 1 },
  dayList: { paddingBottom: SPACING.xl },
});
