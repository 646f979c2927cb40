import { useLingui } from "@lingui/react/macro";
import type { AlignedVerse } from "@worship/core/bible/align-chapter";
import type { Translation } from "@worship/core/bible/bible";
import { localizeDigits } from "@worship/core/bible/reference";
import { Fragment, type ReactNode } from "react";
import {
  getDirectionStyle,
  VerseText,
  type VerseTypography,
} from "@/src/components/bible/VerseText";
import { Text } from "@/src/components/text/Text";

interface VerseCellProps {
  readonly verses: readonly AlignedVerse[];
  /** The row's first verse number, named when `verses` is empty. */
  readonly rowVerse: number;
  readonly translation: Translation;
  readonly typography: VerseTypography;
  /** Set on a highlight or a selection. */
  readonly color: string | undefined;
}

function formatVerseLabel({ otherChapter, verse, endVerse, printedNumber }: AlignedVerse): string {
  const label = `${otherChapter ? `${otherChapter}:` : ""}${verse}${endVerse ? `-${endVerse}` : ""}`;
  return printedNumber ? `${label}\u00A0(${printedNumber})` : label;
}

/** One translation's part of a row, with its psalm title and translator's note. */
export function VerseCell({
  verses,
  rowVerse,
  translation,
  typography,
  color,
}: VerseCellProps): ReactNode {
  const { t, i18n } = useLingui();
  const asideStyle = [getDirectionStyle(translation), color !== undefined && { color }];
  if (verses.length === 0) {
    const { abbreviation } = translation;
    const verseNumber = localizeDigits(rowVerse, i18n.locale);
    return (
      <Text variant="supporting" color="textMuted" style={color !== undefined && { color }}>
        {t`${abbreviation} has no separate verse ${verseNumber}.`}
      </Text>
    );
  }
  return verses.map((verse) => (
    <Fragment key={verse.verse}>
      {verse.title ? (
        <Text variant="quote" color="textMuted" scale={typography.scale} style={asideStyle}>
          {verse.title}
        </Text>
      ) : null}
      <VerseText
        {...typography}
        label={localizeDigits(formatVerseLabel(verse), translation.lang)}
        text={verse.text}
        ranges={verse.italics}
        translation={translation}
        color={color}
      />
      {verse.note ? (
        <Text variant="supporting" color="textMuted" style={asideStyle}>
          {`* ${verse.note}`}
        </Text>
      ) : null}
    </Fragment>
  ));
}
