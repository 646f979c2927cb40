import type { SetItem } from "../../sets/setlist";
import type { Cue } from "./cue";

/** The operator's position in a cue list. It names a cue, so it survives reordering. */
interface CueCursor {
  readonly cueId: string;
  /** False when the operator chose `cueId` as the next cue. */
  readonly hasFired: boolean;
}

/** Returns the index of the cue that Go runs, or `cues.length` after the last. */
export function findNextCueIndex(cues: readonly Cue[], cursor: CueCursor | null): number {
  const index = cues.findIndex(({ id }) => id === cursor?.cueId);
  return index < 0 ? 0 : index + Number(cursor?.hasFired);
}

/** Returns a cursor that keeps the operator's position once `cueId` is deleted from `cues`. */
export function moveCursorOffCue(
  cues: readonly Cue[],
  cursor: CueCursor | null,
  cueId: string,
): CueCursor | null {
  if (cursor?.cueId !== cueId) return cursor;
  const previousCue = cues[cues.findIndex(({ id }) => id === cueId) - 1];
  return previousCue ? { cueId: previousCue.id, hasFired: true } : null;
}

/** Pairs each source item's id with a target item that has the same song, verse or label, in order. */
export function matchSetItems(
  sourceItems: readonly SetItem[],
  targetItems: readonly SetItem[],
): Map<string, SetItem> {
  const getIdentity = ({ songId, verseRef, label }: SetItem): string => songId ?? verseRef ?? label;
  const unmatchedItems = [...targetItems];
  const matches = new Map<string, SetItem>();
  for (const source of sourceItems) {
    const index = unmatchedItems.findIndex((target) => getIdentity(target) === getIdentity(source));
    if (index >= 0) matches.set(source.id, unmatchedItems.splice(index, 1)[0]!);
  }
  return matches;
}
