import type { FlashListRef } from "@shopify/flash-list";
import type { SongSummary } from "@worship/core/songs/song";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import { VirtualList } from "../layout/VirtualList";
import { SongRow } from "./SongRow";

interface SongListProps {
  readonly songs: readonly SongSummary[];
  /** The list returns to its top when this changes. */
  readonly scrollResetKey: string;
  readonly selectedSongId?: string;
  readonly onPressSong: (songId: string) => void;
}

const NO_SCROLL_ANCHORING = { disabled: true };

/** A virtualised song list. Its parent must have a bounded height. */
export function SongList({
  songs,
  scrollResetKey,
  selectedSongId,
  onPressSong,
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
        <SongRow song={item} isSelected={item.id === selectedSongId} onPress={onPressSong} />
      )}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACING.xl } });
