import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { SongPickerSheet } from "@/src/components/songs/SongPickerSheet";

export function PracticeSongPicker({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  return (
    <SongPickerSheet
      title={t`Practise a song`}
      onPickSong={(id) => {
        onClose();
        router.push({ pathname: "/song/[id]/practice", params: { id } });
      }}
      onClose={onClose}
    />
  );
}
