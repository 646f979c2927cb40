import { useLingui } from "@lingui/react/macro";
import { type Annotation, createAnnotationLookup } from "@worship/core/bible/annotations";
import type { Bible } from "@worship/core/bible/bible";
import { findPassage, type Passage } from "@worship/core/bible/passage";
import {
  createVerseReference,
  encodeReference,
  getVerseIdRange,
  type Reference,
} from "@worship/core/bible/reference";
import { createAnnotation, replaceAnnotations } from "@/lib/bible/annotation-repository";
import { useAnnotations } from "@/lib/bible/use-annotations";
import { useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { useQuotationActions } from "@/src/components/bible/use-quotation-actions";
import { showToast } from "@/src/components/overlays/toast";

export interface PassageActions {
  readonly highlightColor: string | null;
  readonly isBookmarked: boolean;
  /** A null `color` removes the highlight. */
  readonly setHighlight: (color: string | null) => void;
  readonly toggleBookmark: () => void;
  readonly copyText: () => void;
  readonly shareText: () => void;
}

/**
 * The immediate actions on verses of one chapter. New annotations are stored with `translationId`.
 * Each action ends with `onDone`.
 */
export function usePassageActions(
  bible: Bible,
  selection: Reference,
  translationId: string,
  onDone: () => void,
): PassageActions {
  const { t } = useLingui();
  const database = useDatabase();
  const { copyPassage, sharePassage } = useQuotationActions();
  const { data: bookAnnotations = [] } = useAnnotations(selection.book);
  const annotations = createAnnotationLookup(bookAnnotations, translationId)(selection);
  const highlights = annotations.filter(({ kind }) => kind === "highlight");
  const bookmarks = annotations.filter(({ kind }) => kind === "bookmark");

  const saveChange = (removed: readonly Annotation[], saved: readonly Annotation[]): void => {
    replaceAnnotations(database, removed, saved).catch(reportWriteFailure);
    onDone();
  };
  const createHighlights = (color: string): Annotation[] => {
    const [startId, endId] = getVerseIdRange(selection);
    return Array.from({ length: endId - startId + 1 }, (_, offset) =>
      createAnnotation({
        translationId,
        ref: encodeReference(createVerseReference(startId + offset)),
        kind: "highlight",
        color,
      }),
    );
  };
  const quoteSelection = async (
    sendPassage: (passage: Passage) => Promise<void>,
  ): Promise<void> => {
    const passage = await findPassage([bible], selection).catch(() => null);
    if (passage) await sendPassage(passage);
    else showToast(t`The text could not be copied.`);
    // iOS dismisses the share sheet together with the menu that presented it, so the menu closes last.
    onDone();
  };

  return {
    highlightColor: highlights[0]?.color ?? null,
    isBookmarked: bookmarks.length > 0,
    setHighlight: (color) => saveChange(highlights, color ? createHighlights(color) : []),
    toggleBookmark: () =>
      saveChange(
        bookmarks,
        bookmarks.length > 0
          ? []
          : [
              createAnnotation({
                translationId,
                ref: encodeReference(selection),
                kind: "bookmark",
              }),
            ],
      ),
    copyText: () => void quoteSelection(copyPassage),
    shareText: () => void quoteSelection(sharePassage),
  };
}
