import type { FlashListRef } from "@shopify/flash-list";
import type { SongSummary } from "@worship/core/songs/song";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import { VirtualList } from "../layout/VirtualList";
import { SongRow } from "./SongRow";

export interface SongListProps {
  readonly songs: readonly SongSummary[];
  /** The list returns to its top when this changes. */
  readonly scrollResetKey: string;
  readonly selectedSongId?: string;
  /** Makes every row a checkbox, unless undefined. */
  readonly checkedSongIds?: ReadonlySet<string>;
  readonly onPressSong: (songId: string) => void;
  readonly onLongPressSong?: (songId: string) => void;
}

const NO_SCROLL_ANCHORING = { disabled: true };

/** A virtualised song list. Its parent must have a bounded height. */
export function SongList({
  songs,
  scrollResetKey,
  selectedSongId,
  checkedSongIds,
  onPressSong,
  onLongPressSong,
}: SongListProps): ReactNode {
  const listRef = useRef<FlashListRef<SongSummary>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey]);
  return (
    <VirtualList
      ref={listRef}
      data={songs}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <SongRow
          song={item}
          isSelected={item.id === selectedSongId}
          isChecked={checkedSongIds?.has(item.id)}
          onPress={onPressSong}
          onLongPress={onLongPressSong}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACING.xl } });
