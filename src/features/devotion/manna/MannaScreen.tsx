import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { createMannaSearch, MANNA_GROUPS, type MannaTopic } from "@worship/core/devotion/manna";
import { RADII, SHADOWS, SIZES, SPACING } from "@worship/tokens";
import { router } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";
import { useSettings } from "@/lib/settings/use-settings";
import { Button } from "@/src/components/controls/Button";
import { Touchable } from "@/src/components/controls/Touchable";
import { SearchField } from "@/src/components/forms/SearchField";
import { AppBar } from "@/src/components/layout/AppBar";
import { Screen } from "@/src/components/layout/Screen";
import { ScrollContent } from "@/src/components/layout/ScrollContent";
import { Section } from "@/src/components/layout/Section";
import { EmptyState } from "@/src/components/states/EmptyState";
import { QueryView } from "@/src/components/states/QueryView";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import { useMannaTopics } from "./use-manna-topics";

const GROUP_TITLES = {
  hardship: msg`When life is hard`,
  promises: msg`What God gives`,
  living: msg`Everyday life`,
  worship: msg`Worship and the church`,
};

function TopicTiles({ topics }: { topics: readonly MannaTopic[] }): ReactNode {
  const styles = useStyles();
  const language = useSettings((settings) => settings.uiLang);
  return (
    <View style={styles.tiles}>
      {topics.map(({ id, name }) => (
        <Touchable key={id} style={styles.tile} onPress={() => router.push(`/manna/${id}`)}>
          <Text variant="title" style={styles.name}>
            {name[language]}
          </Text>
        </Touchable>
      ))}
      <View style={styles.lastRowSpacer} />
    </View>
  );
}

function TopicBrowser({
  topics,
  query,
}: {
  topics: readonly MannaTopic[];
  query: string;
}): ReactNode {
  const { t } = useLingui();
  const searchTopics = useMemo(() => createMannaSearch(topics), [topics]);
  if (!query)
    return MANNA_GROUPS.map((group) => (
      <Section key={group} title={t(GROUP_TITLES[group])}>
        <TopicTiles topics={topics.filter((topic) => topic.group === group)} />
      </Section>
    ));

  const matchingTopics = searchTopics(query);
  if (matchingTopics.length > 0) return <TopicTiles topics={matchingTopics} />;
  return (
    <EmptyState
      icon="barley"
      title={t`No such topic`}
      message={t`Try a simpler word, or look for it in the Bible.`}
    >
      <Button
        icon="magnify"
        label={t`Search the Bible`}
        onPress={() => router.push({ pathname: "/passage", params: { q: query } })}
      />
    </EmptyState>
  );
}

export function MannaScreen(): ReactNode {
  const { t } = useLingui();
  const [query, setQuery] = useState("");
  const topicsQuery = useMannaTopics();
  return (
    <Screen>
      <AppBar title={t`Manna`} />
      <ScrollContent>
        <SearchField label={t`What is on your heart?`} value={query} onChangeText={setQuery} />
        <QueryView query={topicsQuery}>
          {(topics) => <TopicBrowser topics={topics} query={query.trim()} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  // Takes the free space of the last row, whose few tiles would otherwise stretch.
  lastRowSpacer: { flexGrow: 100 },
  tile: {
    flexGrow: 1,
    maxWidth: "100%",
    minHeight: SIZES.row,
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.row,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  name: { textAlign: "center" },
}));
