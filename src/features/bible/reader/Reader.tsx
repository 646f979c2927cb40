import { useLingui } from "@lingui/react/macro";
import { hasRenumberedVerses } from "@worship/core/bible/align-chapter";
import { findAdjacentChapter, listAllBooks } from "@worship/core/bible/bible";
import { type ChapterLocation, isSameChapter } from "@worship/core/bible/books";
import { parseReference } from "@worship/core/bible/parse-reference";
import {
  createReference,
  decodeReference,
  encodeReference,
  type Reference,
  type VerseLocation,
} from "@worship/core/bible/reference";
import { extendSelection, toggleSelection } from "@worship/core/bible/verse-selection";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useCallback, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAssistantSubject } from "@/lib/assistant/use-assistant-subject";
import type { BibleLibrary } from "@/lib/bible/use-bible-library";
import { useBibleSettings } from "@/lib/bible/use-bible-settings";
import { startReadAloud } from "@/lib/bible/use-read-aloud";
import { playHaptic } from "@/lib/device/haptics";
import { useServices } from "@/lib/services/services";
import { ChapterPicker } from "@/src/components/bible/ChapterPicker";
import { useReferenceLanguage } from "@/src/components/bible/use-reference-language";
import { Sheet } from "@/src/components/overlays/Sheet";
import { SelectionActions } from "../annotations/SelectionActions";
import { ListeningSheet } from "../listening/ListeningSheet";
import { ServiceErrorNotice } from "../ServiceErrorNotice";
import { TranslationSheet } from "../translations/TranslationSheet";
import { ChapterList } from "./ChapterList";
import { ChapterPlaceholder } from "./ChapterPlaceholder";
import { ChapterSwipe } from "./ChapterSwipe";
import { ReaderHeader } from "./ReaderHeader";
import { ReaderToolbar } from "./ReaderToolbar";
import { SearchSheet } from "./SearchSheet";
import { TextSettingsSheet } from "./TextSettingsSheet";
import { useChapter } from "./use-chapter";
import { useReaderBibles } from "./use-reader-bibles";
import { useReaderPosition } from "./use-reader-position";

/** The parameters of the routes `/bible` and `/passage`. */
export interface ReaderRequest {
  /** A stored or typed reference. Any other text is searched for. */
  readonly ref?: string;
  readonly translation?: string;
  /** `"1"` starts read-aloud. */
  readonly autoplay?: string;
  /** Opens the search with this query. */
  readonly q?: string;
}

interface ReaderProps {
  readonly library: BibleLibrary;
  readonly isTab: boolean;
  readonly request: ReaderRequest;
}

export type ReaderSheet = "chapter" | "translation" | "parallel" | "search" | "text" | "listening";

export function Reader({ library, isTab, request }: ReaderProps): ReactNode {
  const { t } = useLingui();
  const { audio } = useServices();
  const requestedReference = request.ref
    ? (decodeReference(request.ref) ?? parseReference(request.ref))
    : null;
  const requestedQuery = request.q ?? (requestedReference ? undefined : request.ref);
  const { target, navigateTo, getTopVerse, setTopVerse } = useReaderPosition(
    requestedReference,
    isTab,
  );
  const { bible, parallelBible, selectTranslation } = useReaderBibles(library, request.translation);
  const [openSheet, setOpenSheet] = useState<ReaderSheet | null>(requestedQuery ? "search" : null);
  const [searchQuery, setSearchQuery] = useState(requestedQuery ?? "");
  const [selection, setSelection] = useState<Reference | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const language = useReferenceLanguage(bible.translation);
  const { content, mainQuery, onlineParallelQuery } = useChapter(
    bible,
    parallelBible,
    target.reference,
  );
  const hasVerses = content !== undefined && content.rows.length > 0;
  const books = content?.books ?? listAllBooks(language);
  const { book, chapter } = target.reference;
  useAssistantSubject({
    type: "passage",
    id: encodeReference(selection ?? createReference(book, chapter)),
  });
  const closeSheet = (): void => setOpenSheet(null);

  const openReference = (reference: Reference): void => {
    setSelection(null);
    closeSheet();
    navigateTo(reference);
  };
  const openChapter = (location: ChapterLocation): void =>
    openReference(createReference(location.book, location.chapter));
  const createChapterTurn = (step: 1 | -1): (() => void) | undefined => {
    const location = findAdjacentChapter(books, target.reference, step);
    return location ? () => openChapter(location) : undefined;
  };
  const chapterTurns = { onPrevious: createChapterTurn(-1), onNext: createChapterTurn(1) };
  const readAloudFrom = (position: VerseLocation): void =>
    void startReadAloud(audio, bible, position).then((hasVoice) => {
      if (!hasVoice) setOpenSheet("listening");
    });
  const startAutoplay = useEffectEvent(() => readAloudFrom(getTopVerse()));
  useEffect(() => {
    if (request.autoplay === "1") startAutoplay();
  }, [request.autoplay]);

  const toggleVerses = useCallback(
    (verses: Reference) => {
      // A swipe with a mouse ends in a click on the chapter that it has just left.
      if (isSameChapter(verses, getTopVerse()))
        setSelection((current) => toggleSelection(current, verses));
    },
    [getTopVerse],
  );
  const openVerseMenu = useCallback((verses: Reference) => {
    playHaptic("longPress");
    setSelection((current) => extendSelection(current, verses));
    setIsMenuOpen(true);
  }, []);

  return (
    <>
      <ReaderHeader
        isTab={isTab}
        location={target.reference}
        translation={bible.translation}
        onOpenSheet={setOpenSheet}
      />
      <View style={styles.body}>
        <ChapterSwipe direction={bible.translation.direction} {...chapterTurns}>
          {hasVerses ? (
            <ChapterList
              content={content}
              target={target}
              selection={selection}
              notice={
                onlineParallelQuery.error && (
                  <ServiceErrorNotice
                    error={onlineParallelQuery.error}
                    subject={parallelBible?.translation.abbreviation}
                    onRetry={onlineParallelQuery.refetch}
                  />
                )
              }
              getTopVerse={getTopVerse}
              onTopVerseChange={setTopVerse}
              onPressVerses={toggleVerses}
              onLongPressVerses={openVerseMenu}
            />
          ) : (
            <ChapterPlaceholder query={mainQuery} onOpenSheet={setOpenSheet} />
          )}
        </ChapterSwipe>
        <View style={styles.bars}>
          {selection ? (
            <SelectionActions
              library={library}
              bible={bible}
              selection={selection}
              isRenumbered={hasRenumberedVerses(content?.rows ?? [], 0)}
              isMenuOpen={isMenuOpen}
              onMenuOpenChange={setIsMenuOpen}
              onReadAloud={readAloudFrom}
              onClear={() => setSelection(null)}
            />
          ) : (
            <ReaderToolbar
              {...chapterTurns}
              isParallel={parallelBible !== undefined}
              onPlay={hasVerses ? () => readAloudFrom(getTopVerse()) : undefined}
              onOpenSheet={setOpenSheet}
              onOpenReference={openReference}
            />
          )}
        </View>
      </View>

      {openSheet === "chapter" && (
        <Sheet hasOwnList title={t`Choose a chapter`} onClose={closeSheet}>
          <ChapterPicker
            books={books}
            language={language}
            current={target.reference}
            onPick={openChapter}
          />
        </Sheet>
      )}
      {openSheet === "translation" && (
        <TranslationSheet
          title={t`Choose a translation`}
          library={library}
          selectedBible={bible}
          onSelect={selectTranslation}
          onClose={closeSheet}
        />
      )}
      {openSheet === "parallel" && (
        <TranslationSheet
          title={t`Parallel translation`}
          library={library}
          selectedBible={parallelBible}
          excludedBible={bible}
          onSelect={(parallelTranslationId) => useBibleSettings.setState({ parallelTranslationId })}
          onTurnOff={
            parallelBible && (() => useBibleSettings.setState({ parallelTranslationId: null }))
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === "search" && (
        <SearchSheet
          library={library}
          readerBible={bible}
          initialQuery={searchQuery}
          onPick={(reference, query, resultBible) => {
            setSearchQuery(query);
            if (resultBible) selectTranslation(resultBible.translation.id);
            openReference(reference);
          }}
          onClose={closeSheet}
        />
      )}
      {openSheet === "text" && <TextSettingsSheet onClose={closeSheet} />}
      {openSheet === "listening" && (
        <ListeningSheet
          readerTranslation={bible.translation}
          onPlay={() => readAloudFrom(getTopVerse())}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  bars: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: "center",
    gap: SPACING.xs,
    padding: SPACING.sm,
    paddingTop: 0,
    pointerEvents: "box-none",
  },
});
