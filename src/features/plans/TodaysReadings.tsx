import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { useReadingPlans } from "@/lib/plans/use-reading-plans";
import { Section } from "@/src/components/layout/Section";
import { QueryView } from "@/src/components/states/QueryView";
import { PlanCard } from "./PlanCard";

/** The unfinished plans. Renders nothing when there are none. */
export function TodaysReadings(): ReactNode {
  const { t } = useLingui();
  return (
    <QueryView query={useReadingPlans()}>
      {(plans) => {
        const unfinishedPlans = plans.filter(
          ({ days, completedDays }) => completedDays.length < days.length,
        );
        if (unfinishedPlans.length === 0) return null;
        return (
          <Section title={t`Today’s readings`}>
            {unfinishedPlans.map((plan) => (
              <PlanCard key={plan.id} plan={plan} />
            ))}
          </Section>
        );
      }}
    </QueryView>
  );
}
