import { useLingui } from "@lingui/react/macro";
import { parseReference } from "@worship/core/bible/parse-reference";
import { formatCitation } from "@worship/core/bible/passage";
import { encodeReference } from "@worship/core/bible/reference";
import { formatUnplannedId, type LiveItem } from "@worship/core/performance/live-set";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { usePassage } from "@/lib/bible/use-passage";
import { useSongSearch } from "@/lib/songs/use-songs";
import { SearchField } from "@/src/components/forms/SearchField";
import { ListRow } from "@/src/components/layout/ListRow";
import { SongList } from "@/src/components/songs/SongList";
import { QueryView } from "@/src/components/states/QueryView";
import { Icon, type IconName } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";
import { useHasLargeText } from "@/src/components/text/use-has-large-text";
import { goToItem } from "./session-commands";
import { PanelContent } from "./ToolPanel";
import type { LiveItemResult } from "./use-live-item";

const ITEM_ICONS: Record<LiveItem["type"], IconName> = {
  song: "music-note",
  verse: "book-open-variant",
  segment: "clock-outline",
};

/** Jumps to any item of the set, or to a song or verse that was not planned. */
export function JumpPanel({
  live,
  onClose,
}: {
  live: LiveItemResult;
  onClose: () => void;
}): ReactNode {
  const { t } = useLingui();
  const hasLargeText = useHasLargeText();
  const [query, setQuery] = useState("");
  const search = useSongSearch(query);
  const reference = parseReference(query);
  const verseRef = reference ? encodeReference(reference) : "";
  const { data: passage } = usePassage(verseRef);
  const items = live.set?.items ?? [];

  function jumpToItem(itemId: string): void {
    goToItem(itemId);
    onClose();
  }

  function jumpToSong(songId: string): void {
    const plannedItem = items.find(({ song }) => song?.id === songId);
    jumpToItem(plannedItem?.id ?? formatUnplannedId({ type: "song", songId }));
  }

  return (
    <>
      <View style={styles.inset}>
        <SearchField
          label={t`Find a song or verse`}
          placeholder={hasLargeText ? t`Song or verse` : t`Number, title or John 3:16`}
          value={query}
          onChangeText={setQuery}
        />
        {passage && (
          <ListRow
            icon={ITEM_ICONS.verse}
            title={formatCitation(passage)}
            onPress={() =>
              jumpToItem(
                formatUnplannedId({
                  type: "verse",
                  translationId: passage.translation.id,
                  verseRef,
                }),
              )
            }
          />
        )}
      </View>
      {query.trim() === "" && items.length > 0 ? (
        <PanelContent>
          {items.map(({ id, type, label }) => (
            <ListRow
              key={id}
              icon={ITEM_ICONS[type]}
              title={label}
              aria-current={id === live.item?.id}
              trailing={id === live.item?.id && <Icon name="check" />}
              onPress={() => jumpToItem(id)}
            />
          ))}
        </PanelContent>
      ) : (
        <View style={styles.results}>
          <QueryView query={search}>
            {(songs) =>
              songs.length > 0 || reference ? (
                <SongList songs={songs} scrollResetKey={query} onPressSong={jumpToSong} />
              ) : (
                <Text
                  aria-live="polite"
                  color="textMuted"
                  style={styles.inset}
                >{t`No song or verse matches. Try fewer words.`}</Text>
              )
            }
          </QueryView>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  results: { flex: 1 },
});
