import type { Arrangement } from "@worship/core/chart/arrange-chart";
import type { Song } from "@worship/core/songs/song";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Sheet } from "@/src/components/overlays/Sheet";
import { FeatureSlot } from "@/src/components/slots/FeatureSlot";
import { DeleteSongRow } from "./DeleteSongRow";

interface SongMenuSheetProps {
  readonly song: Song;
  readonly arrangement: Arrangement;
  readonly onClose: () => void;
  readonly onDeleted: () => void;
}

export function SongMenuSheet({
  song,
  arrangement,
  onClose,
  onDeleted,
}: SongMenuSheetProps): ReactNode {
  return (
    <Sheet title={song.title} onClose={onClose}>
      <View>
        <FeatureSlot name="songMenu" props={{ song, arrangement, closeMenu: onClose }} />
        <DeleteSongRow song={song} onDeleted={onDeleted} />
      </View>
    </Sheet>
  );
}
