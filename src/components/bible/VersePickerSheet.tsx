import { useLingui } from "@lingui/react/macro";
import { listAllBooks } from "@worship/core/bible/bible";
import { parseReference } from "@worship/core/bible/parse-reference";
import {
  createReference,
  doReferencesOverlap,
  encodeReference,
  formatReference,
  localizeDigits,
  type Reference,
} from "@worship/core/bible/reference";
import { toggleSelection } from "@worship/core/bible/verse-selection";
import { RADII, SIZES, SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useBibleLibrary } from "@/lib/bible/use-bible-library";
import { usePassage } from "@/lib/bible/use-passage";
import { useSettings } from "@/lib/settings/use-settings";
import { Button } from "../controls/Button";
import { Touchable } from "../controls/Touchable";
import { SearchField } from "../forms/SearchField";
import { VirtualList } from "../layout/VirtualList";
import { Sheet } from "../overlays/Sheet";
import { QueryView } from "../states/QueryView";
import { Text } from "../text/Text";
import { useColors } from "../theme/use-theme";
import { ChapterPicker, PickerStepHeader } from "./ChapterPicker";
import { SearchResults } from "./SearchResults";
import { VerseText } from "./VerseText";

interface VersePickerSheetProps {
  readonly title: string;
  /**
   * `translationId` is set when the search matched a translation other than the default. The sheet
   * closes after this call.
   */
  readonly onPick: (reference: Reference, translationId?: string) => void;
  readonly onClose: () => void;
}

function VerseRangeList({
  selection,
  translationId,
  onChange,
}: {
  selection: Reference;
  translationId: string | undefined;
  onChange: (selection: Reference) => void;
}): ReactNode {
  const colors = useColors();
  const [initialVerse] = useState(selection.verse ?? 1);
  const wholeChapter = createReference(selection.book, selection.chapter);
  return (
    <QueryView query={usePassage(encodeReference(wholeChapter), translationId)}>
      {(passage) =>
        passage && (
          <VirtualList
            data={passage.verses}
            extraData={selection}
            initialScrollIndex={Math.max(
              0,
              passage.verses.findIndex(({ endVerse }) => endVerse >= initialVerse),
            )}
            renderItem={({ item: { book, chapter, verse, endVerse, text } }) => {
              const reference = createReference(book, chapter, verse, endVerse);
              const isSelected =
                selection.verse !== null && doReferencesOverlap(selection, reference);
              return (
                <Touchable
                  role="checkbox"
                  aria-checked={isSelected}
                  onPress={() => onChange(toggleSelection(selection, reference) ?? wholeChapter)}
                  style={[styles.verse, isSelected && { backgroundColor: colors.selection }]}
                >
                  <VerseText
                    label={localizeDigits(verse, passage.translation.lang)}
                    text={text}
                    translation={passage.translation}
                    scale={0.92}
                    color={isSelected ? colors.onSelection : undefined}
                  />
                </Touchable>
              );
            }}
          />
        )
      }
    </QueryView>
  );
}

/** Picks a passage by typing a reference, searching, or browsing to a range of verses. */
export function VersePickerSheet({ title, onPick, onClose }: VersePickerSheetProps): ReactNode {
  const { t } = useLingui();
  const uiLang = useSettings((settings) => settings.uiLang);
  const libraryQuery = useBibleLibrary();
  const [query, setQuery] = useState("");
  const [selection, setSelection] = useState<Reference | null>(null);
  const [translationId, setTranslationId] = useState<string>();
  const reference = selection ?? parseReference(query);
  const passageName = reference && formatReference(reference, uiLang);
  const confirmPick = (): void => {
    if (!reference) return;
    onPick(reference, translationId);
    onClose();
  };

  return (
    <Sheet
      hasOwnList
      title={title}
      onClose={onClose}
      footer={
        passageName && <Button icon="check" label={t`Add ${passageName}`} onPress={confirmPick} />
      }
    >
      {selection ? (
        <>
          <PickerStepHeader
            title={formatReference(createReference(selection.book, selection.chapter), uiLang)}
            onBack={() => {
              setSelection(null);
              setTranslationId(undefined);
            }}
          />
          <Text variant="supporting" color="textMuted" style={styles.hint}>
            {t`Tap the first and the last verse, or add the whole chapter.`}
          </Text>
          <VerseRangeList
            selection={selection}
            translationId={translationId}
            onChange={setSelection}
          />
        </>
      ) : (
        <>
          <View style={styles.search}>
            <SearchField
              label={t`Reference or words`}
              value={query}
              onChangeText={setQuery}
              onSubmitEditing={confirmPick}
            />
          </View>
          {query.trim() ? (
            <QueryView query={libraryQuery}>
              {({ defaultBible, bibles }) => (
                <SearchResults
                  bible={defaultBible}
                  fallbackBibles={bibles}
                  query={query}
                  onPick={(picked, bible) => {
                    setSelection(picked);
                    if (bible !== defaultBible) setTranslationId(bible.translation.id);
                  }}
                />
              )}
            </QueryView>
          ) : (
            <ChapterPicker
              books={listAllBooks(uiLang)}
              language={uiLang}
              onPick={({ book, chapter }) => setSelection(createReference(book, chapter))}
            />
          )}
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  hint: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm },
  verse: {
    minHeight: SIZES.touchTarget,
    justifyContent: "center",
    marginHorizontal: SPACING.lg,
    marginVertical: 1,
    padding: SPACING.sm,
    borderRadius: RADII.row,
  },
});
