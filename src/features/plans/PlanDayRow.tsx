import { useLingui } from "@lingui/react/macro";
import { formatReferenceCode } from "@worship/core/bible/reference";
import {
  getPlanDayDate,
  type ReadingPlan,
  setDayCompleted,
} from "@worship/core/plans/reading-plan";
import { formatIsoDate } from "@worship/core/sets/service-dates";
import { RADII, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatDate } from "@/lib/i18n/format-date";
import { usePlanUpdate } from "@/lib/plans/use-reading-plans";
import { openPassage } from "@/src/components/bible/open-passage";
import { Chip } from "@/src/components/controls/Chip";
import { IconButton } from "@/src/components/controls/IconButton";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";

interface PlanDayRowProps {
  readonly plan: ReadingPlan;
  readonly dayIndex: number;
  readonly today: string;
}

export function PlanDayRow({ plan, dayIndex, today }: PlanDayRowProps): ReactNode {
  const { t, i18n } = useLingui();
  const styles = useStyles();
  const updatePlan = usePlanUpdate(plan.id);
  const date = getPlanDayDate(plan, dayIndex);
  const isToday = formatIsoDate(date) === today;
  const isCompleted = plan.completedDays.includes(dayIndex);
  const dayNumber = dayIndex + 1;
  const dayLabel = t`Day ${dayNumber}`;
  return (
    <View testID="plan-day" style={[styles.row, isToday && styles.today]}>
      <IconButton
        role="checkbox"
        aria-checked={isCompleted}
        icon={isCompleted ? "check-circle" : "circle-outline"}
        label={dayLabel}
        onPress={() =>
          updatePlan((storedPlan) => setDayCompleted(storedPlan, dayIndex, !isCompleted))
        }
      />
      <View style={styles.details}>
        <Text variant={isToday ? "button" : "supporting"} color={isToday ? "accent" : "textMuted"}>
          {isToday ? t`Today · day ${dayNumber}` : `${dayLabel} · ${formatDate(i18n, date)}`}
        </Text>
        <View style={styles.readings}>
          {plan.days[dayIndex]?.map((code, index) => (
            <Chip
              key={index}
              icon="book-open-variant"
              label={formatReferenceCode(code, i18n.locale)}
              onPress={() => openPassage(code)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.card,
  },
  today: { backgroundColor: colors.card },
  details: { flex: 1, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  readings: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
}));
