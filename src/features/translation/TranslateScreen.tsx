import { useLingui } from "@lingui/react/macro";
import type { Song } from "@worship/core/songs/song";
import { readTranslation } from "@worship/core/translation/lyric-translation";
import { type ReactNode, useState } from "react";
import { useSong } from "@/lib/songs/use-songs";
import { AppBar } from "@/src/components/layout/AppBar";
import { Screen } from "@/src/components/layout/Screen";
import { EmptyState } from "@/src/components/states/EmptyState";
import { RecordView } from "@/src/components/states/RecordView";
import { LanguageChooser } from "./LanguageChooser";
import { TranslationEditor } from "./TranslationEditor";

function SongTranslation({ song }: { song: Song }): ReactNode {
  const { t } = useLingui();
  const savedTranslation = readTranslation(song.body);
  const hasSavedTranslation = savedTranslation.lines.some(({ translation }) => translation);
  const [draft, setDraft] = useState(hasSavedTranslation ? savedTranslation : null);
  if (draft)
    return (
      <TranslationEditor
        song={song}
        draft={draft}
        canRemove={hasSavedTranslation}
        onChangeLanguage={() => setDraft(null)}
      />
    );

  const originals = savedTranslation.lines.map(({ original }) => original);
  return (
    <>
      <AppBar title={t`Translate lyrics`} />
      {originals.length > 0 ? (
        <LanguageChooser source={song.language} originals={originals} onDraft={setDraft} />
      ) : (
        <EmptyState
          icon="translate"
          title={t`Nothing to translate`}
          message={t`Add lyrics to this song first.`}
        />
      )}
    </>
  );
}

export function TranslateScreen({ songId }: { songId: string }): ReactNode {
  const { t } = useLingui();
  const songQuery = useSong(songId);
  return (
    <Screen>
      <RecordView query={songQuery} missingTitle={t`This song is not in your library`}>
        {(song) => <SongTranslation song={song} />}
      </RecordView>
    </Screen>
  );
}
