import { useLingui } from "@lingui/react/macro";
import { useQuery } from "@tanstack/react-query";
import { getDailyVerse } from "@worship/core/devotion/daily-verse";
import { splitIntoPages } from "@worship/core/devotion/lampstand";
import { loadMannaTopics } from "@worship/core/devotion/manna";
import { CANDLE_COLORS } from "@worship/tokens";
import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { bundledContent } from "@/lib/content/bundled-content";
import { openPassage } from "@/src/components/bible/open-passage";
import { IconButton } from "@/src/components/controls/IconButton";
import { AppBar } from "@/src/components/layout/AppBar";
import { navigateBack } from "@/src/components/layout/navigate-back";
import { NightScreen } from "@/src/components/layout/NightScreen";
import { EmptyState } from "@/src/components/states/EmptyState";
import { QueryView } from "@/src/components/states/QueryView";
import { GuidedPrayer } from "./GuidedPrayer";
import { LAMPSTAND_CANDLE_SIZE, LampstandPage } from "./LampstandPage";
import { LampstandVerse } from "./LampstandVerse";
import { PageControls } from "./PageControls";
import { PrayerFlame } from "./PrayerFlame";

interface LampstandScreenProps {
  /** Without it, the verse of the day. */
  readonly referenceCode?: string;
  /** A Manna topic whose verses are the pages. */
  readonly topicId?: string;
  /** Without it, the default translation. */
  readonly translationId?: string;
  readonly startsWithPrayer: boolean;
}

async function loadPageCodes(referenceCode?: string, topicId?: string): Promise<readonly string[]> {
  const topics = topicId ? await loadMannaTopics(bundledContent) : [];
  const topic = topics.find(({ id }) => id === topicId);
  if (topic) return topic.references;
  return splitIntoPages(
    referenceCode ?? (await getDailyVerse(bundledContent, new Date())).reference,
  );
}

function LampstandPages({
  pageCodes,
  referenceCode = "",
  translationId,
  startsWithPrayer,
}: LampstandScreenProps & { pageCodes: readonly string[] }): ReactNode {
  const { t } = useLingui();
  const [pageIndex, setPageIndex] = useState(Math.max(0, pageCodes.indexOf(referenceCode)));
  const [isPraying, setIsPraying] = useState(startsWithPrayer);
  const [replayCount, setReplayCount] = useState(0);
  const pageCode = pageCodes[pageIndex]!;
  if (isPraying)
    return (
      <>
        <AppBar />
        <GuidedPrayer
          referenceCode={pageCode}
          translationId={translationId}
          onFinish={startsWithPrayer ? navigateBack : () => setIsPraying(false)}
        />
      </>
    );
  return (
    <>
      <AppBar>
        <IconButton
          icon="replay"
          label={t`Reveal again`}
          onPress={() => setReplayCount(replayCount + 1)}
        />
        <IconButton
          icon="book-open-variant"
          label={t`Read the chapter`}
          onPress={() => openPassage(pageCode, { translationId })}
        />
      </AppBar>
      <LampstandPage
        candle={<PrayerFlame size={LAMPSTAND_CANDLE_SIZE} onPray={() => setIsPraying(true)} />}
        controls={
          <PageControls
            pageIndex={pageIndex}
            pageCount={pageCodes.length}
            onChange={setPageIndex}
          />
        }
      >
        <LampstandVerse key={replayCount} referenceCode={pageCode} translationId={translationId} />
      </LampstandPage>
    </>
  );
}

export function LampstandScreen(props: LampstandScreenProps): ReactNode {
  const { t } = useLingui();
  const { referenceCode, topicId } = props;
  const pagesQuery = useQuery({
    queryKey: ["lampstand-pages", referenceCode, topicId],
    queryFn: () => loadPageCodes(referenceCode, topicId),
    // The verse of the day must not outlive this visit in the cache.
    gcTime: 0,
  });
  const pageCodes = pagesQuery.data ?? [];
  return (
    <NightScreen>
      <LinearGradient
        colors={CANDLE_COLORS.backdrop}
        start={{ x: 0.5, y: 1 }}
        end={{ x: 0.5, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      {pageCodes.length > 0 ? (
        <LampstandPages key={`${referenceCode} ${topicId}`} {...props} pageCodes={pageCodes} />
      ) : (
        <>
          <AppBar />
          <QueryView query={pagesQuery}>
            {() => (
              <EmptyState
                icon="candle"
                title={t`This verse was not found`}
                message={t`Go back and choose another verse.`}
              />
            )}
          </QueryView>
        </>
      )}
    </NightScreen>
  );
}
