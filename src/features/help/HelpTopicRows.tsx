import { useLingui } from "@lingui/react/macro";
import type { HelpTopic } from "@worship/core/help/help-topic";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSettings } from "@/lib/settings/use-settings";
import { Button } from "@/src/components/controls/Button";
import { openRoute } from "@/src/components/layout/open-route";
import { ListRow } from "@/src/components/layout/ListRow";
import { Icon } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";

function HelpTopicRow({ topic }: { topic: HelpTopic }): ReactNode {
  const { t } = useLingui();
  const language = useSettings((settings) => settings.uiLang);
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={topic.title[language]}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.body}>
          <Text color="textMuted">{topic.body[language]}</Text>
          <Button
            variant="tonal"
            icon="arrow-right"
            label={t`Take me there`}
            onPress={() => openRoute(topic.route)}
          />
        </View>
      )}
    </>
  );
}

export function HelpTopicRows({ topics }: { topics: readonly HelpTopic[] }): ReactNode {
  return topics.map((topic) => <HelpTopicRow key={topic.id} topic={topic} />);
}

const styles = StyleSheet.create({
  body: { alignItems: "flex-start", gap: SPACING.md, paddingBottom: SPACING.lg },
});
