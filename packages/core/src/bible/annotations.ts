import { decodeReference, getVerseIdRange, type Reference } from "./reference";
import { COUNTERPART_VERSE_IDS } from "./versification";

export type AnnotationKind = "highlight" | "bookmark" | "note";

/** The `translationId` of an annotation on verses that the open translation numbers in its own way. */
export const STANDARD_NUMBERING_ID = "standard";

export interface AnnotationFields {
  /** The translation that was open, whose own numbering `ref` follows, or STANDARD_NUMBERING_ID. */
  readonly translationId: string;
  /** A stored reference. A highlight covers one verse. */
  readonly ref: string;
  readonly kind: AnnotationKind;
  readonly color: string | null;
  readonly text: string | null;
}

export interface Annotation extends AnnotationFields {
  readonly id: string;
  readonly createdAt: string;
}

/** Returns a function that lists the annotations on a passage of `translationId`, from any translation. */
export function createAnnotationLookup(
  annotations: readonly Annotation[],
  translationId: string,
): (reference: Reference) => Annotation[] {
  const entries = annotations.flatMap((annotation) => {
    const reference = decodeReference(annotation.ref);
    if (!reference) return [];
    const [startId, endId] = getVerseIdRange(reference);
    const counterparts =
      annotation.translationId === translationId ? [] : [...COUNTERPART_VERSE_IDS];
    const counterpartIds = counterparts
      .filter(([verseId]) => verseId >= startId && verseId <= endId)
      .map(([, counterpartId]) => counterpartId);
    return [
      { annotation, startId, endId },
      ...counterpartIds.map((verseId) => ({ annotation, startId: verseId, endId: verseId })),
    ];
  });
  return (reference) => {
    const [startId, endId] = getVerseIdRange(reference);
    return [
      ...new Set(
        entries
          .filter((entry) => entry.startId <= endId && entry.endId >= startId)
          .map(({ annotation }) => annotation),
      ),
    ];
  };
}
