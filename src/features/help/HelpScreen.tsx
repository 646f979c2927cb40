import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useQuery } from "@tanstack/react-query";
import { HELP_SECTIONS, type HelpSection, loadHelpTopics } from "@worship/core/help/help-topic";
import { createHelpSearch } from "@worship/core/help/search-help";
import { type ReactNode, useState } from "react";
import { bundledContent } from "@/lib/content/bundled-content";
import { SearchField } from "@/src/components/forms/SearchField";
import { AppBar } from "@/src/components/layout/AppBar";
import { RowCard } from "@/src/components/layout/RowCard";
import { RowSection } from "@/src/components/layout/RowSection";
import { Screen } from "@/src/components/layout/Screen";
import { ScrollContent } from "@/src/components/layout/ScrollContent";
import { EmptyState } from "@/src/components/states/EmptyState";
import { QueryView } from "@/src/components/states/QueryView";
import { HelpTopicRows } from "./HelpTopicRows";

const SECTION_NAMES: Record<HelpSection, MessageDescriptor> = {
  library: msg`Library`,
  setlists: msg`Setlists`,
  performance: msg`Performance`,
  bible: msg`Bible`,
  learn: msg`Learn`,
  stage: msg`Stage`,
  general: msg`Assistant, settings and your data`,
};

export function HelpScreen(): ReactNode {
  const { t } = useLingui();
  const [query, setQuery] = useState("");
  const helpQuery = useQuery({
    queryKey: ["help-search"],
    queryFn: async () => ({ searchTopics: createHelpSearch(await loadHelpTopics(bundledContent)) }),
  });
  return (
    <Screen>
      <AppBar title={t`Help`} />
      <ScrollContent>
        <SearchField label={t`Search help`} value={query} onChangeText={setQuery} />
        <QueryView query={helpQuery}>
          {({ searchTopics }) => {
            const topics = searchTopics(query);
            if (topics.length === 0)
              return (
                <EmptyState
                  icon="help-circle-outline"
                  title={t`Nothing found`}
                  message={t`Try another word.`}
                />
              );
            if (query.trim())
              return (
                <RowCard>
                  <HelpTopicRows topics={topics} />
                </RowCard>
              );
            return HELP_SECTIONS.map((section) => (
              <RowSection key={section} title={t(SECTION_NAMES[section])}>
                <HelpTopicRows topics={topics.filter((topic) => topic.section === section)} />
              </RowSection>
            ));
          }}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
