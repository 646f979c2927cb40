import { useLingui } from "@lingui/react/macro";
import { useQuery } from "@tanstack/react-query";
import { loadPlanTemplates, type PlanTemplate } from "@worship/core/plans/plan-template";
import { type ReactNode, useState } from "react";
import { bundledContent } from "@/lib/content/bundled-content";
import { useReadingPlans } from "@/lib/plans/use-reading-plans";
import { useSettings } from "@/lib/settings/use-settings";
import { AppBar } from "@/src/components/layout/AppBar";
import { RowCard } from "@/src/components/layout/RowCard";
import { ListRow } from "@/src/components/layout/ListRow";
import { Screen } from "@/src/components/layout/Screen";
import { ScrollContent } from "@/src/components/layout/ScrollContent";
import { Section } from "@/src/components/layout/Section";
import { QueryView } from "@/src/components/states/QueryView";
import { Icon, type IconName } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";
import { describePlanLength } from "./describe-plan";
import { PlanCard } from "./PlanCard";
import { PlanPreviewSheet } from "./PlanPreviewSheet";

const TEMPLATE_ICONS: Readonly<Record<string, IconName>> = {
  peace: "leaf",
  "holy-week": "cross",
  christmas: "star-four-points-outline",
  worship: "music-note",
  mark: "sail-boat",
  acts: "fire",
  john: "fish",
  genesis: "earth",
  psalms: "book-music-outline",
  proverbs: "lightbulb-outline",
  gospels: "shoe-print",
  "whole-bible": "calendar-check-outline",
};

export function PlansScreen(): ReactNode {
  const { t, i18n } = useLingui();
  const language = useSettings((settings) => settings.uiLang);
  const [previewedTemplate, setPreviewedTemplate] = useState<PlanTemplate | null>(null);
  const plansQuery = useReadingPlans();
  const templatesQuery = useQuery({
    queryKey: ["plan-templates"],
    queryFn: () => loadPlanTemplates(bundledContent),
  });
  return (
    <Screen>
      <AppBar title={t`Reading plans`} />
      <ScrollContent>
        <QueryView query={plansQuery}>
          {(plans) =>
            plans.length === 0 ? (
              <Text variant="quote" color="textMuted">
                {t`Choose a plan and read a little each day. If you miss a day, you can shift the plan and carry on.`}
              </Text>
            ) : (
              <Section title={t`My plans`}>
                {plans.map((plan) => (
                  <PlanCard key={plan.id} plan={plan} />
                ))}
              </Section>
            )
          }
        </QueryView>
        <Section title={t`Start a plan`}>
          <QueryView query={templatesQuery}>
            {(templates) => (
              <RowCard>
                {templates.map((template) => (
                  <ListRow
                    key={template.id}
                    icon={TEMPLATE_ICONS[template.id] ?? "book-open-variant"}
                    title={template.title[language]}
                    subtitle={describePlanLength(i18n, template)}
                    trailing={<Icon name="chevron-right" color="textMuted" />}
                    onPress={() => setPreviewedTemplate(template)}
                  />
                ))}
              </RowCard>
            )}
          </QueryView>
        </Section>
      </ScrollContent>
      {previewedTemplate && (
        <PlanPreviewSheet template={previewedTemplate} onClose={() => setPreviewedTemplate(null)} />
      )}
    </Screen>
  );
}
