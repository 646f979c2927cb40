import { isSameChapter } from "@worship/core/bible/books";
import {
  createReference,
  decodeReference,
  encodeReference,
  type Reference,
  type VerseLocation,
} from "@worship/core/bible/reference";
import { useCallback, useEffect, useRef, useState } from "react";
import { useReadingPosition } from "@/lib/bible/use-bible-settings";
import { useReadAloud } from "@/lib/bible/use-read-aloud";

/** A navigation target of the reader. Each navigation creates a new one. */
export interface ReaderTarget {
  readonly reference: Reference;
  /** Marks the verses of `reference`, as after a search or a link. */
  readonly isEmphasized: boolean;
  readonly navigationCount: number;
}

interface ReaderPosition {
  readonly target: ReaderTarget;
  readonly navigateTo: (reference: Reference) => void;
  /** Returns the verse at the top of the screen. */
  readonly getTopVerse: () => VerseLocation;
  readonly setTopVerse: (location: VerseLocation) => void;
}

function getFirstVerse({ book, chapter, verse }: Reference): VerseLocation {
  return { book, chapter, verse: verse ?? 1 };
}

/** Starts at `initialReference`, else at the stored position, which only `isPersistent` updates. */
export function useReaderPosition(
  initialReference: Reference | null,
  isPersistent: boolean,
): ReaderPosition {
  const [target, setTarget] = useState<ReaderTarget>(() => ({
    reference:
      initialReference ??
      decodeReference(useReadingPosition.getState().reference) ??
      createReference("JHN", 1),
    isEmphasized: initialReference !== null,
    navigationCount: 0,
  }));
  const topVerse = useRef(getFirstVerse(target.reference));

  const setTopVerse = useCallback(
    (location: VerseLocation): void => {
      topVerse.current = location;
      const reference = encodeReference(
        createReference(location.book, location.chapter, location.verse),
      );
      if (isPersistent && reference !== useReadingPosition.getState().reference)
        useReadingPosition.setState({ reference });
    },
    [isPersistent],
  );
  const navigateTo = useCallback(
    (reference: Reference): void => {
      setTopVerse(getFirstVerse(reference));
      setTarget(({ navigationCount }) => ({
        reference,
        isEmphasized: true,
        navigationCount: navigationCount + 1,
      }));
    },
    [setTopVerse],
  );

  useEffect(() => setTopVerse(topVerse.current), [setTopVerse]);

  // Follows read-aloud, also with the screen off, unless the user has turned to another chapter.
  useEffect(
    () =>
      useReadAloud.subscribe(({ position }, { position: previous }) => {
        if (
          !position ||
          !previous ||
          position === previous ||
          !isSameChapter(previous, topVerse.current)
        )
          return;
        if (isSameChapter(position, previous)) setTopVerse(position);
        else navigateTo(createReference(position.book, position.chapter));
      }),
    [navigateTo, setTopVerse],
  );

  return { target, navigateTo, setTopVerse, getTopVerse: useCallback(() => topVerse.current, []) };
}
