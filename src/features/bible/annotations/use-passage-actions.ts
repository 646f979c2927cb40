import { useLingui } from "@lingui/react/macro";
import { type Annotation, createAnnotationLookup } from "@worship/core/bible/annotations";
import type { Bible } from "@worship/core/bible/bible";
import { formatCitation, readPassage } from "@worship/core/bible/passage";
import {
  createVerseReference,
  encodeReference,
  getVerseIdRange,
  type Reference,
} from "@worship/core/bible/reference";
import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";
import { createAnnotation, replaceAnnotations } from "@/lib/bible/annotation-repository";
import { useAnnotations } from "@/lib/bible/use-annotations";
import { useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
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

/** The immediate actions on verses of one chapter. Each ends with `onDone`. */
export function usePassageActions(
  bible: Bible,
  selection: Reference,
  onDone: () => void,
): PassageActions {
  const { t } = useLingui();
  const database = useDatabase();
  const { translation } = bible;
  const translationId = translation.id;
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
  const readQuotation = async (): Promise<string> => {
    const verses = await readPassage(bible, selection);
    return `${verses.map(({ text }) => text).join(" ")}\n${formatCitation({ reference: selection, translation })}`;
  };
  const copyQuotation = async (): Promise<void> => {
    const isCopied = await readQuotation()
      .then(setStringAsync)
      .catch(() => false);
    showToast(isCopied ? t`Copied` : t`The text could not be copied.`);
  };
  const shareQuotation = async (): Promise<void> => {
    try {
      await Share.share({ message: await readQuotation() });
    } catch (error) {
      // A browser rejects when the user cancels, and also when it has no share sheet.
      if (!(error instanceof Error && error.name === "AbortError")) await copyQuotation();
    }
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
    copyText: () => void copyQuotation().then(onDone),
    // iOS dismisses the share sheet together with the menu that presented it, so the menu closes last.
    shareText: () => void shareQuotation().then(onDone),
  };
}
