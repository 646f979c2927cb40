import { useLingui } from "@lingui/react/macro";
import type { AlignedRow } from "@worship/core/bible/align-chapter";
import type { Annotation } from "@worship/core/bible/annotations";
import { createReference, type Reference } from "@worship/core/bible/reference";
import { HIGHLIGHT_TEXT_COLOR, RADII, SIZES, SPACING } from "@worship/tokens";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import type { VerseTypography } from "@/src/components/bible/VerseText";
import { Touchable } from "@/src/components/controls/Touchable";
import { Icon } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles, useColors } from "@/src/components/theme/use-theme";
import { getHighlightStyle } from "../annotations/highlight-styles";
import { HighlightBadge } from "../annotations/HighlightBadge";
import type { ParallelPassages } from "./ParallelPassagesSheet";
import { SectionHeading } from "./SectionHeading";
import type { ChapterContent } from "./use-chapter";
import { VerseCell } from "./VerseCell";

interface VerseRowProps {
  readonly content: ChapterContent;
  readonly row: AlignedRow;
  readonly typography: VerseTypography;
  readonly hasColumns: boolean;
  readonly isSelected: boolean;
  readonly isSpoken: boolean;
  readonly isEmphasized: boolean;
  readonly findAnnotations: (reference: Reference) => Annotation[];
  readonly onPress: (verses: Reference) => void;
  readonly onLongPress: (verses: Reference) => void;
  readonly onEditNote: (note: Annotation) => void;
  readonly onOpenParallels: (passages: ParallelPassages) => void;
}

const LONG_PRESS_DELAY_MS = 350;

export const VerseRow = memo(function VerseRow({
  content,
  row,
  typography,
  hasColumns,
  isSelected,
  isSpoken,
  isEmphasized,
  findAnnotations,
  onPress,
  onLongPress,
  onEditNote,
  onOpenParallels,
}: VerseRowProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const colors = useColors();
  const { book, chapter, translations } = content;
  const reference = createReference(book, chapter, row.verse, row.endVerse);
  const annotations = findAnnotations(reference);
  const highlight = getHighlightStyle(annotations.find(({ kind }) => kind === "highlight")?.color);
  const isBookmarked = annotations.some(({ kind }) => kind === "bookmark");
  // A note on a range is shown once, under the range's last verse.
  const nextAnnotations = findAnnotations(createReference(book, chapter, row.endVerse + 1));
  const notes = annotations.filter(
    (note) =>
      note.kind === "note" && (row === content.rows.at(-1) || !nextAnnotations.includes(note)),
  );
  const headingColumn = row.cells.findIndex(([verse]) => verse?.heading);
  const { heading, parallels } = row.cells[headingColumn]?.[0] ?? {};
  const textColor = isSelected ? colors.onSelection : highlight && HIGHLIGHT_TEXT_COLOR;
  const backgroundColor = isSelected
    ? colors.selection
    : (highlight?.fill ?? (isSpoken ? colors.tonal : undefined));

  return (
    <View style={row.cells[0]?.[0]?.startsParagraph && styles.paragraph}>
      {heading ? (
        <SectionHeading
          heading={heading}
          parallels={parallels}
          translation={translations[headingColumn]!}
          scale={typography.scale}
          onOpenParallels={onOpenParallels}
        />
      ) : null}
      <Touchable
        testID={`verse-${row.verse}`}
        role="checkbox"
        aria-checked={isSelected}
        aria-current={isSpoken}
        delayLongPress={LONG_PRESS_DELAY_MS}
        pressedScale={0.99}
        onPress={() => onPress(reference)}
        onLongPress={() => onLongPress(reference)}
        style={[styles.verse, hasColumns && styles.columns, { backgroundColor }]}
      >
        {(isSpoken || isEmphasized) && (
          <View
            style={[
              styles.marker,
              isSpoken && styles.spokenMarker,
              highlight && styles.markerBelowBadge,
            ]}
          />
        )}
        {row.cells.map((verses, index) => (
          <View key={index} style={hasColumns ? styles.cell : index > 0 && styles.stackedCell}>
            <VerseCell
              verses={verses}
              rowVerse={row.verse}
              translation={translations[index]!}
              typography={typography}
              color={textColor}
            />
          </View>
        ))}
        {highlight && (
          <View role="img" aria-label={t(highlight.name)} style={styles.highlightBadge}>
            <HighlightBadge highlight={highlight} size={18} />
          </View>
        )}
        {isBookmarked && (
          <View testID="bookmark" role="img" aria-label={t`Bookmark`} style={styles.bookmark}>
            <Icon name="bookmark" size={14} color="accent" />
          </View>
        )}
      </Touchable>
      {notes.map((note) => (
        <Touchable
          key={note.id}
          accessibilityHint={t`Edit note`}
          onPress={() => onEditNote(note)}
          style={styles.note}
        >
          <Icon name="note-text-outline" size={18} color="accent" />
          <Text variant="supporting" numberOfLines={4} style={styles.cell}>
            {note.text}
          </Text>
        </Touchable>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  paragraph: { paddingTop: SPACING.sm },
  verse: {
    minHeight: 44,
    justifyContent: "center",
    marginVertical: 1,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.row,
  },
  columns: { flexDirection: "row", gap: SPACING.lg, paddingVertical: SPACING.sm },
  cell: { flex: 1 },
  stackedCell: {
    marginVertical: SPACING.xs,
    paddingLeft: SPACING.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.divider,
  },
  marker: {
    position: "absolute",
    left: 0,
    top: SPACING.sm,
    bottom: SPACING.sm,
    width: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.gold,
  },
  markerBelowBadge: { top: 30 },
  spokenMarker: { backgroundColor: colors.primary },
  highlightBadge: { position: "absolute", top: 9, left: -5 },
  bookmark: {
    position: "absolute",
    top: 9,
    right: -6,
    padding: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.page,
  },
  note: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginHorizontal: SPACING.md,
    marginVertical: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.row,
    backgroundColor: colors.inset,
  },
}));
