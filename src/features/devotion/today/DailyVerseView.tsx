import { useLingui } from "@lingui/react/macro";
import { formatCitation, type Passage } from "@worship/core/bible/passage";
import type { DailyVerse } from "@worship/core/devotion/daily-verse";
import { SPACING } from "@worship/tokens";
import { router } from "expo-router";
import { preventBreakBeforeDanda } from "@worship/core/text/devanagari";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePassage } from "@/lib/bible/use-passage";
import { useSettings } from "@/lib/settings/use-settings";
import { openPassage } from "@/src/components/bible/open-passage";
import { useQuotationActions } from "@/src/components/bible/use-quotation-actions";
import { getDirectionStyle } from "@/src/components/bible/VerseText";
import { Button } from "@/src/components/controls/Button";
import { QueryView } from "@/src/components/states/QueryView";
import { Icon } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";
import { PrayerFlame } from "../lampstand/PrayerFlame";
import { type CardFace, FlipCard } from "./FlipCard";

const VERSE_SCALE = 1.25;
const CANDLE_SIZE = 96;

function DailyVerseCard({
  passage,
  reflection,
}: {
  passage: Passage;
  reflection: string;
}): ReactNode {
  const { t } = useLingui();
  const citation = formatCitation(passage);
  const front: CardFace = {
    heading: t`Verse of the day`,
    hint: t`Tap to reflect`,
    spokenText: `${passage.text} ${citation}`,
    content: (
      <>
        <Icon name="format-quote-open" size={36} color="gold" />
        <Text
          variant="quote"
          color="textStrong"
          scale={VERSE_SCALE}
          style={getDirectionStyle(passage.translation)}
        >
          {preventBreakBeforeDanda(passage.text)}
        </Text>
        <Text variant="button" color="textStrong">
          {citation}
        </Text>
      </>
    ),
  };
  const back: CardFace = {
    heading: t`Reflection`,
    hint: t`Tap for the verse`,
    spokenText: reflection,
    content: (
      <Text variant="verse" color="textStrong" scale={VERSE_SCALE}>
        {reflection}
      </Text>
    ),
  };
  return <FlipCard front={front} back={back} />;
}

/** The day's card, its actions and the flame. */
export function DailyVerseView({ reference, reflection }: DailyVerse): ReactNode {
  const { t } = useLingui();
  const language = useSettings((settings) => settings.uiLang);
  const passageQuery = usePassage(reference);
  const { sharePassage } = useQuotationActions();
  return (
    <View style={styles.column}>
      <QueryView query={passageQuery}>
        {(passage) =>
          passage && (
            <DailyVerseCard key={reference} passage={passage} reflection={reflection[language]} />
          )
        }
      </QueryView>
      <View style={styles.actions}>
        <Button
          icon="book-open-variant"
          label={t`Read the chapter`}
          style={styles.mainAction}
          onPress={() => openPassage(reference)}
        />
        <Button
          variant="tonal"
          icon="candle"
          label={t`Lampstand`}
          style={styles.action}
          onPress={() => router.push({ pathname: "/lampstand", params: { ref: reference } })}
        />
        <Button
          variant="tonal"
          icon="share-variant-outline"
          label={t`Share`}
          style={styles.action}
          disabled={!passageQuery.data}
          onPress={() => passageQuery.data && void sharePassage(passageQuery.data)}
        />
      </View>
      <PrayerFlame
        size={CANDLE_SIZE}
        onPray={() =>
          router.push({ pathname: "/lampstand", params: { ref: reference, pray: "1" } })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  mainAction: { width: "100%" },
  action: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: SPACING.md },
});
