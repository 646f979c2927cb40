import { useQuery } from "@tanstack/react-query";
import type { Bible, TextRange } from "@worship/core/bible/bible";
import { readPassage } from "@worship/core/bible/passage";
import { createReference, formatReference, type Reference } from "@worship/core/bible/reference";
import { RADII, SIZES, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { Touchable } from "../controls/Touchable";
import { Text } from "../text/Text";
import { createThemedStyles } from "../theme/use-theme";
import { useReferenceLanguage } from "./use-reference-language";
import { VerseText } from "./VerseText";

interface SearchResultRowProps {
  readonly bible: Bible;
  readonly reference: Reference;
  readonly title?: string;
  /** Present for a verse. Without it the row is a passage, shown with its opening words. */
  readonly findMatchRanges?: (text: string) => TextRange[];
  readonly onPick: (reference: Reference) => void;
}

export function SearchResultRow({
  bible,
  reference,
  title,
  findMatchRanges,
  onPick,
}: SearchResultRowProps): ReactNode {
  const styles = useStyles();
  const { translation } = bible;
  const firstVerse = createReference(reference.book, reference.chapter, reference.verse ?? 1);
  const { data: text = "" } = useQuery({
    queryKey: ["verse-text", translation.id, firstVerse],
    queryFn: async () => (await readPassage(bible, firstVerse))[0]?.text ?? "",
  });
  return (
    <Touchable
      testID="search-result"
      onPress={() => onPick(reference)}
      style={[styles.row, !findMatchRanges && styles.passage]}
    >
      <Text variant="button" color="accent">
        {formatReference(reference, useReferenceLanguage(translation))}
      </Text>
      {title ? (
        <Text variant="title" color="textStrong">
          {title}
        </Text>
      ) : null}
      {text ? (
        <VerseText
          text={text}
          translation={translation}
          scale={0.92}
          lineSpacing={0.92}
          ranges={findMatchRanges?.(text)}
          rangeKind="match"
          numberOfLines={findMatchRanges ? undefined : 1}
        />
      ) : null}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: SIZES.row + SPACING.xxl,
    gap: 2,
    marginHorizontal: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.row,
  },
  passage: { minHeight: SIZES.row, marginBottom: SPACING.sm, backgroundColor: colors.inset },
}));
