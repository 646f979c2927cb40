import { useLingui } from "@lingui/react/macro";
import { useQuery } from "@tanstack/react-query";
import { loadHelpTopics } from "@worship/core/help/help-topic";
import { createHelpSearch } from "@worship/core/help/search-help";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { bundledContent } from "@/lib/content/bundled-content";
import { SearchField } from "@/src/components/forms/SearchField";
import { AppBar } from "@/src/components/layout/AppBar";
import { Screen } from "@/src/components/layout/Screen";
import { ScrollContent } from "@/src/components/layout/ScrollContent";
import { EmptyState } from "@/src/components/states/EmptyState";
import { QueryView } from "@/src/components/states/QueryView";
import { HelpTopicCard } from "./HelpTopicCard";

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
            return (
              <View style={styles.topics}>
                {topics.map((topic) => (
                  <HelpTopicCard key={topic.id} topic={topic} />
                ))}
              </View>
            );
          }}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ topics: { gap: SPACING.sm } });
