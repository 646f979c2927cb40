import { useLingui } from "@lingui/react/macro";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSongSearch } from "@/lib/songs/use-songs";
import { SearchField } from "../forms/SearchField";
import { Sheet } from "../overlays/Sheet";
import { EmptyState } from "../states/EmptyState";
import { QueryView } from "../states/QueryView";
import { SongList } from "./SongList";

interface SongPickerSheetProps {
  readonly title: string;
  readonly footer?: ReactNode;
  readonly onPickSong: (songId: string) => void;
  readonly onClose: () => void;
}

export function SongPickerSheet({
  title,
  footer,
  onPickSong,
  onClose,
}: SongPickerSheetProps): ReactNode {
  const { t } = useLingui();
  const [query, setQuery] = useState("");
  const search = useSongSearch(query);
  return (
    <Sheet hasOwnList title={title} footer={footer} onClose={onClose}>
      <View style={styles.search}>
        <SearchField
          label={t`Search songs`}
          placeholder={t`Title, lyrics or number`}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <QueryView query={search}>
        {(songs) =>
          songs.length > 0 ? (
            <SongList songs={songs} scrollResetKey={query} onPressSong={onPickSong} />
          ) : (
            <EmptyState
              icon="music-note-off-outline"
              title={t`No songs found`}
              message={
                query
                  ? t`Try fewer words, or a line you remember.`
                  : t`Add songs in the Library first.`
              }
            />
          )
        }
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
