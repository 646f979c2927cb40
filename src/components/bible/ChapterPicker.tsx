import { useLingui } from "@lingui/react/macro";
import type { BookListing } from "@worship/core/bible/bible";
import {
  type BookCode,
  type ChapterLocation,
  getBook,
  getBookName,
} from "@worship/core/bible/books";
import { localizeDigits } from "@worship/core/bible/reference";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { IconButton } from "../controls/IconButton";
import { Text } from "../text/Text";
import { type Tile, TileGrid } from "./TileGrid";

interface ChapterPickerProps {
  readonly books: readonly BookListing[];
  /** From useReferenceLanguage. */
  readonly language: string;
  readonly current?: ChapterLocation;
  readonly onPick: (location: ChapterLocation) => void;
}

const LARGE_FONT_SCALE = 1.15;

/** Returns the name in Nepali or Hindi when `language` is one of them, else the translation's own. */
function getListingName({ code, name }: BookListing, language: string): string {
  return language === "ne" || language === "hi" ? getBookName(code, language) : name;
}

/** The title of a picker's later step, with a button back to the step before. */
export function PickerStepHeader({
  title,
  onBack,
}: {
  title: string;
  onBack: () => void;
}): ReactNode {
  const { t } = useLingui();
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label={t`Back`} onPress={onBack} />
      <Text role="heading" aria-level={3} variant="title" color="textStrong" style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

/** Picks a book, then a chapter. Its parent must have a bounded height. */
export function ChapterPicker({ books, language, current, onPick }: ChapterPickerProps): ReactNode {
  const { t } = useLingui();
  const hasLargeText = useWindowDimensions().fontScale > LARGE_FONT_SCALE;
  const [openBookCode, setOpenBookCode] = useState<BookCode | null>(null);
  const openBook = books.find(({ code }) => code === openBookCode);

  if (openBook) {
    const { code: book, firstChapter, lastChapter } = openBook;
    const chapterTiles = Array.from(
      { length: lastChapter - firstChapter + 1 },
      (_, index): Tile => {
        const chapter = firstChapter + index;
        return {
          label: localizeDigits(chapter, language),
          isCurrent: book === current?.book && chapter === current.chapter,
          onPress: () => onPick({ book, chapter }),
        };
      },
    );
    return (
      <>
        <PickerStepHeader
          title={getListingName(openBook, language)}
          onBack={() => setOpenBookCode(null)}
        />
        <TileGrid tiles={chapterTiles} columnCount={hasLargeText ? 4 : 5} />
      </>
    );
  }

  const testamentNames = { old: t`Old Testament`, new: t`New Testament` };
  const testaments = books.map(({ code }) => getBook(code).testament);
  const bookTiles = books.map((listing, index): Tile => {
    const { code, firstChapter, lastChapter } = listing;
    return {
      label: getListingName(listing, language),
      heading:
        testaments[index] === testaments[index - 1]
          ? undefined
          : testamentNames[testaments[index]!],
      isCurrent: code === current?.book,
      onPress: () =>
        firstChapter === lastChapter
          ? onPick({ book: code, chapter: firstChapter })
          : setOpenBookCode(code),
    };
  });
  return <TileGrid tiles={bookTiles} columnCount={hasLargeText ? 2 : 3} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", paddingHorizontal: SPACING.sm },
  title: { flex: 1 },
});
