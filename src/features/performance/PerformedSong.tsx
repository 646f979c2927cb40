import { useLingui } from "@lingui/react/macro";
import type { Song } from "@worship/core/songs/song";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { useSettings } from "@/lib/settings/use-settings";
import { DEFAULT_SONG_PREFERENCES } from "@/lib/songs/song-preferences";
import { useSongPreferences } from "@/lib/songs/use-song-preferences";
import { ChartView } from "@/src/components/chart/ChartView";
import { describeKeys } from "@/src/components/chart/describe-keys";
import { useArrangement } from "@/src/components/chart/use-arrangement";
import { Text } from "@/src/components/text/Text";
import { AutoScrollControls } from "./AutoScrollControls";
import { useAutoScroll } from "./use-auto-scroll";

interface PerformedSongProps {
  readonly song: Song;
  /** The set item. Without one, the song is shown as transposed in the library. */
  readonly item?: { readonly keyOverride: string | null; readonly notes: string };
}

const PIXELS_PER_SECOND_PER_SPEED = 2.5;

export function PerformedSong({ song, item }: PerformedSongProps): ReactNode {
  const { i18n } = useLingui();
  const view = useSettings((settings) => settings.chartView);
  const scale = useSettings((settings) => settings.chartTextPercent / 100);
  const { preferences: storedPreferences, updatePreferences } = useSongPreferences(song.id);
  const preferences = storedPreferences ?? DEFAULT_SONG_PREFERENCES;
  const keySettings = item
    ? { keyOverride: item.keyOverride, capoFret: preferences.capoFret }
    : preferences;
  const arrangement = useArrangement(song.body, { ...keySettings, songKey: song.key, view });
  const [isScrolling, setIsScrolling] = useState(false);
  const [isDragging, setIsDragging] = useState(false);
  const scrollRef = useAutoScroll(
    isScrolling && !isDragging ? preferences.scrollSpeed * PIXELS_PER_SECOND_PER_SPEED * scale : 0,
  );

  return (
    <>
      <Animated.ScrollView
        ref={scrollRef}
        testID="performance-scroll"
        tabIndex={0}
        onScrollBeginDrag={() => setIsDragging(true)}
        onScrollEndDrag={() => setIsDragging(false)}
        contentContainerStyle={styles.content}
      >
        <View>
          <Text role="heading" variant="sheetTitle" color="textStrong">
            {song.title}
          </Text>
          <Text variant="bodyStrong" color="accent">
            {describeKeys(i18n, arrangement)}
          </Text>
          {item?.notes ? (
            <Text variant="quote" color="textMuted">
              {item.notes}
            </Text>
          ) : null}
        </View>
        {storedPreferences && <ChartView arrangement={arrangement} scale={scale} />}
      </Animated.ScrollView>
      <AutoScrollControls
        isScrolling={isScrolling}
        speed={preferences.scrollSpeed}
        onToggle={() => setIsScrolling(!isScrolling)}
        onChangeSpeed={(scrollSpeed) => updatePreferences({ scrollSpeed })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xxxl },
});
