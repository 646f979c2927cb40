import { useLingui } from "@lingui/react/macro";
import { useQuery } from "@tanstack/react-query";
import { getDailyVerse } from "@worship/core/devotion/daily-verse";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { bundledContent } from "@/lib/content/bundled-content";
import { useToday } from "@/lib/device/use-today";
import { formatFullDate } from "@/lib/i18n/format-date";
import { AppBar } from "@/src/components/layout/AppBar";
import { RowCard } from "@/src/components/layout/RowCard";
import { LinkRow } from "@/src/components/layout/LinkRow";
import { Screen } from "@/src/components/layout/Screen";
import { ScrollContent } from "@/src/components/layout/ScrollContent";
import { Section } from "@/src/components/layout/Section";
import { QueryView } from "@/src/components/states/QueryView";
import { TodaysReadings } from "@/src/features/plans";
import { DailyVerseView } from "./DailyVerseView";

export function TodayScreen(): ReactNode {
  const { t, i18n } = useLingui();
  const today = useToday();
  const verseQuery = useQuery({
    queryKey: ["daily-verse", today],
    queryFn: () => getDailyVerse(bundledContent, parseISO(today)),
  });
  return (
    <Screen>
      <AppBar title={t`Today`} />
      <ScrollContent>
        <Section title={formatFullDate(i18n, parseISO(today))}>
          <QueryView query={verseQuery}>{(verse) => <DailyVerseView {...verse} />}</QueryView>
        </Section>
        <TodaysReadings />
        <RowCard>
          <LinkRow
            icon="barley"
            title={t`Manna`}
            subtitle={t`Verses for what you are facing`}
            href="/manna"
          />
          <LinkRow
            icon="calendar-check-outline"
            title={t`Reading plans`}
            subtitle={t`From one week to a whole year`}
            href="/plans"
          />
        </RowCard>
      </ScrollContent>
    </Screen>
  );
}
