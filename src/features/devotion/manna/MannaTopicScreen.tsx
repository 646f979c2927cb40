import { useLingui } from "@lingui/react/macro";
import type { MannaTopic } from "@worship/core/devotion/manna";
import { Redirect, router } from "expo-router";
import type { ReactNode } from "react";
import { useSettings } from "@/lib/settings/use-settings";
import { AppBar } from "@/src/components/layout/AppBar";
import { Screen } from "@/src/components/layout/Screen";
import { QueryView } from "@/src/components/states/QueryView";
import { Text } from "@/src/components/text/Text";
import { CardList } from "../CardList";
import { PassageCard } from "../PassageCard";
import { useMannaTopics } from "./use-manna-topics";

function TopicVerses({ topic }: { topic: MannaTopic }): ReactNode {
  const { t } = useLingui();
  const language = useSettings((settings) => settings.uiLang);
  const header = (
    <>
      <Text role="heading" variant="screenTitle" color="textStrong">
        {topic.name[language]}
      </Text>
      <Text variant="supporting" color="textMuted">
        {t`Tap a verse to read it slowly by candlelight.`}
      </Text>
    </>
  );
  return (
    <CardList
      header={header}
      items={topic.references}
      renderCard={(code) => (
        <PassageCard
          referenceCode={code}
          icon="candle"
          onPress={() =>
            router.push({ pathname: "/lampstand", params: { ref: code, topic: topic.id } })
          }
        />
      )}
    />
  );
}

export function MannaTopicScreen({ topicId }: { topicId: string }): ReactNode {
  return (
    <Screen>
      <AppBar />
      <QueryView query={useMannaTopics()}>
        {(topics) => {
          const topic = topics.find(({ id }) => id === topicId);
          return topic ? <TopicVerses topic={topic} /> : <Redirect href="/manna" />;
        }}
      </QueryView>
    </Screen>
  );
}
