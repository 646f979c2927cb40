import { useLingui } from "@lingui/react/macro";
import { parseChart } from "@worship/core/chart/parse-chart";
import { hasPlayableLines } from "@worship/core/chart/section-order";
import type { LiveItem } from "@worship/core/performance/live-set";
import { findSectionRange, getPerformanceOrder } from "@worship/core/performance/performance-order";
import { removeChords } from "@worship/core/performance/remove-chords";
import type { Song } from "@worship/core/songs/song";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSettings } from "@/lib/settings/use-settings";
import { ChartSectionView } from "@/src/components/chart/ChartSectionView";
import { ChartView } from "@/src/components/chart/ChartView";
import { describeKeys } from "@/src/components/chart/describe-keys";
import { translateSectionName } from "@/src/components/chart/translate-section-name";
import { useProgressiveSections } from "@/src/components/chart/use-progressive-sections";
import { IconButton } from "@/src/components/controls/IconButton";
import { useIsWide } from "@/src/components/layout/use-is-wide";
import { ItemHeading } from "./ItemHeading";
import { ItemToolbar } from "./ItemToolbar";
import { MetronomeControls } from "./MetronomeControls";
import { ScrollSpeedControls } from "./ScrollSpeedControls";
import { SectionButtons } from "./SectionButtons";
import { SectionScroller } from "./SectionScroller";
import { useSession } from "./session-store";
import { useLiveSong } from "./use-live-song";
import { usePerformanceSettings } from "./use-performance-settings";

const PIXELS_PER_SECOND_PER_SPEED = 2.5;

export function PerformedSong({ item, song }: { item: LiveItem; song: Song }): ReactNode {
  const { t, i18n } = useLingui();
  const scale = useSettings((settings) => settings.chartTextPercent / 100);
  const { isLyricsOnly, usesTwoColumns } = usePerformanceSettings();
  const isWide = useIsWide();
  const { isReady, arrangement, preferences, updatePreferences } = useLiveSong(item);
  const [isScrolling, setIsScrolling] = useState(false);
  const [showsMetronome, setShowsMetronome] = useState(false);
  const order = useMemo(() => getPerformanceOrder(parseChart(song.body)), [song.body]);
  const range = useSession(({ position }) => findSectionRange(order.ranges, position.scrollPos));
  const sungSectionCount = order.ranges[0]!.endIndex;
  const sections = useMemo(() => {
    const omissionNote = { type: "comment", text: t`Not in the sung order` } as const;
    return order.sectionIndexes.map((chartIndex, index) => {
      const arranged = arrangement.sections[chartIndex]!;
      const section = isLyricsOnly ? removeChords(arranged) : arranged;
      return index < sungSectionCount
        ? section
        : { ...section, lines: [omissionNote, ...section.lines] };
    });
  }, [order, sungSectionCount, arrangement, isLyricsOnly, t]);
  const rangeSections = sections.slice(range.startIndex, range.endIndex);
  const renderedSections = useProgressiveSections(rangeSections);
  // A member's own auto-scroll would leave the leader's position again at once.
  useEffect(
    () =>
      useSession.subscribe(({ isFollowing }, previous) => {
        if (isFollowing && !previous.isFollowing) setIsScrolling(false);
      }),
    [],
  );

  const sectionViews =
    sections.length > 0
      ? renderedSections.map((section, index) => (
          <ChartSectionView key={index} section={section} view={arrangement.view} scale={scale} />
        ))
      : [<ChartView key="empty" arrangement={arrangement} scale={scale} />];
  const labels = sections.map((section, index) =>
    hasPlayableLines(section) ? translateSectionName(i18n, section) || i18n.number(index + 1) : "",
  );
  const toggleScroll = (): void => setIsScrolling(!isScrolling);

  return (
    <>
      <ItemHeading
        title={song.title}
        details={isReady ? describeKeys(i18n, arrangement) : ""}
        notes={item.notes}
      />
      <SectionScroller
        key={range.startIndex}
        startIndex={range.startIndex}
        sections={isReady ? sectionViews : []}
        columnCount={isWide && usesTwoColumns && rangeSections.length > 1 ? 2 : 1}
        pixelsPerSecond={
          isScrolling ? preferences.scrollSpeed * PIXELS_PER_SECOND_PER_SPEED * scale : 0
        }
        onToggleScroll={toggleScroll}
      />
      <ItemToolbar>
        {showsMetronome && <MetronomeControls song={song} />}
        {isScrolling && (
          <ScrollSpeedControls
            speed={preferences.scrollSpeed}
            onChangeSpeed={(scrollSpeed) => updatePreferences({ scrollSpeed })}
          />
        )}
        <View style={styles.tools}>
          {labels.length > 1 && (
            <SectionButtons labels={labels} sungSectionCount={sungSectionCount} />
          )}
          <IconButton
            variant={showsMetronome ? "tonal" : "plain"}
            icon="metronome"
            label={t`Metronome`}
            aria-expanded={showsMetronome}
            onPress={() => setShowsMetronome(!showsMetronome)}
          />
          <IconButton
            variant="tonal"
            icon={isScrolling ? "pause" : "chevron-double-down"}
            label={isScrolling ? t`Pause auto-scroll` : t`Start auto-scroll`}
            onPress={toggleScroll}
          />
        </View>
      </ItemToolbar>
    </>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACING.xs,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
