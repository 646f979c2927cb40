import { useLingui } from "@lingui/react/macro";
import type { Reference } from "@worship/core/bible/reference";
import type { ReactNode } from "react";
import { useReadAloud } from "@/lib/bible/use-read-aloud";
import { IconButton } from "@/src/components/controls/IconButton";
import { PlayerBar } from "../listening/PlayerBar";
import type { ChapterTurns } from "./ChapterSwipe";
import { FloatingBar } from "./FloatingBar";
import type { ReaderSheet } from "./Reader";

interface ReaderToolbarProps extends ChapterTurns {
  readonly isParallel: boolean;
  /** Undefined while the reader shows no verses. */
  readonly onPlay: (() => void) | undefined;
  readonly onOpenSheet: (sheet: ReaderSheet) => void;
  readonly onOpenReference: (reference: Reference) => void;
}

/** The reader's controls, or the player's while read-aloud is active. */
export function ReaderToolbar({
  isParallel,
  onPrevious,
  onNext,
  onPlay,
  onOpenSheet,
  onOpenReference,
}: ReaderToolbarProps): ReactNode {
  const { t } = useLingui();
  const { bible, position } = useReadAloud();
  if (bible && position)
    return (
      <PlayerBar
        translation={bible.translation}
        position={position}
        onOpenReference={onOpenReference}
        onOpenOptions={() => onOpenSheet("listening")}
      />
    );
  return (
    <FloatingBar>
      <IconButton
        icon="chevron-left"
        label={t`Previous chapter`}
        disabled={!onPrevious}
        onPress={onPrevious}
      />
      <IconButton icon="format-size" label={t`Text settings`} onPress={() => onOpenSheet("text")} />
      <IconButton
        variant="filled"
        icon="play"
        label={t`Read aloud`}
        disabled={!onPlay}
        onPress={onPlay}
        onLongPress={() => onOpenSheet("listening")}
      />
      <IconButton
        variant={isParallel ? "tonal" : "plain"}
        icon="book-open-outline"
        label={t`Parallel translation`}
        onPress={() => onOpenSheet("parallel")}
      />
      <IconButton
        icon="chevron-right"
        label={t`Next chapter`}
        disabled={!onNext}
        onPress={onNext}
      />
    </FloatingBar>
  );
}
