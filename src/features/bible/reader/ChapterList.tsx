import type { FlashListRef } from "@shopify/flash-list";
import type { AlignedRow } from "@worship/core/bible/align-chapter";
import { type Annotation, createAnnotationLookup } from "@worship/core/bible/annotations";
import { isSameChapter } from "@worship/core/bible/books";
import {
  createReference,
  doReferencesOverlap,
  type Reference,
  type VerseLocation,
} from "@worship/core/bible/reference";
import { BREAKPOINTS, MAX_WIDTHS, SPACING } from "@worship/tokens";
import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useMemo, useRef, useState } from "react";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useAnnotations } from "@/lib/bible/use-annotations";
import { useBibleSettings } from "@/lib/bible/use-bible-settings";
import { useReadAloud } from "@/lib/bible/use-read-aloud";
import { VirtualList } from "@/src/components/layout/VirtualList";
import { NoteSheet } from "../annotations/NoteSheet";
import { ChapterEnd } from "./ChapterEnd";
import { ChapterTitle } from "./ChapterTitle";
import { type ParallelPassages, ParallelPassagesSheet } from "./ParallelPassagesSheet";
import type { ChapterContent } from "./use-chapter";
import type { ReaderTarget } from "./use-reader-position";
import { VerseRow } from "./VerseRow";

interface ChapterListProps {
  readonly content: ChapterContent;
  readonly target: ReaderTarget;
  readonly selection: Reference | null;
  /** Shown under the chapter's title. */
  readonly notice: ReactNode;
  readonly getTopVerse: () => VerseLocation;
  readonly onTopVerseChange: (location: VerseLocation) => void;
  readonly onPressVerses: (verses: Reference) => void;
  readonly onLongPressVerses: (verses: Reference) => void;
}

interface VerseListProps extends ChapterListProps {
  readonly onEditNote: (note: Annotation) => void;
  readonly onOpenParallels: (passages: ParallelPassages) => void;
}

/** The title and the end are items, so that they are virtualised and scrolled to like verses. */
type ListItem = "title" | AlignedRow | "end";

/** Below this width, in units of the text size, parallel translations are stacked. */
const MIN_COLUMNS_WIDTH = 320;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60, minimumViewTime: 300 };

function findItemIndex(
  content: ChapterContent,
  location: VerseLocation | null,
): number | undefined {
  if (!location || !isSameChapter(content, location)) return undefined;
  const rowIndex = content.rows.findIndex(({ endVerse }) => endVerse >= location.verse);
  return rowIndex < 0 ? content.rows.length : rowIndex + 1;
}

function VerseList({
  content,
  target,
  selection,
  notice,
  getTopVerse,
  onTopVerseChange,
  onPressVerses,
  onLongPressVerses,
  onEditNote,
  onOpenParallels,
}: VerseListProps): ReactNode {
  const { book, chapter, rows, translations } = content;
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const { width, fontScale } = useWindowDimensions();
  const { textPercent, lineSpacing, face } = useBibleSettings();
  const hasColumns =
    translations.length > 1 && width / (fontScale * (textPercent / 100)) >= MIN_COLUMNS_WIDTH;
  const scale = (textPercent / 100) * (hasColumns && width < BREAKPOINTS.tablet ? 0.9 : 1);
  const typography = useMemo(() => ({ scale, lineSpacing, face }), [scale, lineSpacing, face]);
  const { data: annotations } = useAnnotations(book);
  const findAnnotations = useMemo(
    () => createAnnotationLookup(annotations ?? [], translations[0].id),
    [annotations, translations],
  );
  const items = useMemo((): ListItem[] => ["title", ...rows, "end"], [rows]);
  const [initialIndex] = useState(() =>
    getTopVerse().verse > 1 ? findItemIndex(content, getTopVerse()) : undefined,
  );
  const spokenIndex = useReadAloud(({ position }) => findItemIndex(content, position));
  const emphasis = target.isEmphasized && target.reference.verse !== null ? target.reference : null;

  const isMotionReduced = useReducedMotion();
  const isSelecting = selection !== null;
  useEffect(() => {
    if (spokenIndex !== undefined && spokenIndex > 1 && !isSelecting)
      void listRef.current?.scrollToIndex({
        index: spokenIndex,
        viewPosition: 0.2,
        animated: !isMotionReduced,
      });
  }, [spokenIndex, isSelecting, isMotionReduced]);

  const renderContent = (item: ListItem, index: number): ReactNode => {
    if (item === "title") return <ChapterTitle content={content} notice={notice} />;
    if (item === "end") return <ChapterEnd content={content} />;
    const reference = createReference(book, chapter, item.verse, item.endVerse);
    return (
      <VerseRow
        content={content}
        row={item}
        typography={typography}
        hasColumns={hasColumns}
        isSelected={selection !== null && doReferencesOverlap(selection, reference)}
        isSpoken={index === spokenIndex}
        isEmphasized={emphasis !== null && doReferencesOverlap(emphasis, reference)}
        findAnnotations={findAnnotations}
        onPress={onPressVerses}
        onLongPress={onLongPressVerses}
        onEditNote={onEditNote}
        onOpenParallels={onOpenParallels}
      />
    );
  };

  return (
    <VirtualList
      ref={listRef}
      testID="chapter"
      data={items}
      initialScrollIndex={initialIndex}
      keyExtractor={(item) => (typeof item === "string" ? item : String(item.verse))}
      getItemType={(item) => (typeof item === "string" ? item : "verse")}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems }) => {
        const topRow = viewableItems
          .map(({ item }) => item)
          .find((item) => typeof item === "object");
        if (topRow && isSameChapter(content, getTopVerse()))
          onTopVerseChange({ book, chapter, verse: topRow.verse });
      }}
      renderItem={({ item, index }) => (
        <View style={[styles.column, hasColumns && styles.wideColumn]}>
          {renderContent(item, index)}
        </View>
      )}
    />
  );
}

/** A chapter's verses. Each navigation or change of layout mounts a new list at the top verse. */
export function ChapterList(props: ChapterListProps): ReactNode {
  const { content, target } = props;
  const [editedNote, setEditedNote] = useState<Annotation | null>(null);
  const [parallelPassages, setParallelPassages] = useState<ParallelPassages | null>(null);
  const { width } = useWindowDimensions();
  const { textPercent, lineSpacing, face } = useBibleSettings();
  const isCoveredInBrowser = !useIsFocused() && Platform.OS === "web";
  const translationIds = content.translations.map(({ id }) => id);
  // While the next chapter loads, `content` is still the previous one and keeps its list.
  const [navigationCount, setNavigationCount] = useState(target.navigationCount);
  if (navigationCount !== target.navigationCount && isSameChapter(content, target.reference))
    setNavigationCount(target.navigationCount);
  return (
    <>
      <VerseList
        key={[
          navigationCount,
          translationIds,
          width,
          textPercent,
          lineSpacing,
          face,
          isCoveredInBrowser,
        ].join()}
        {...props}
        onEditNote={setEditedNote}
        onOpenParallels={setParallelPassages}
      />
      {editedNote && <NoteSheet note={editedNote} onClose={() => setEditedNote(null)} />}
      {parallelPassages && (
        <ParallelPassagesSheet {...parallelPassages} onClose={() => setParallelPassages(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    width: "100%",
    maxWidth: MAX_WIDTHS.content,
    alignSelf: "center",
    paddingHorizontal: SPACING.sm,
  },
  wideColumn: { maxWidth: MAX_WIDTHS.content * 1.5 },
});
