import { useLingui } from "@lingui/react/macro";
import { type Annotation, STANDARD_NUMBERING_ID } from "@worship/core/bible/annotations";
import type { Bible } from "@worship/core/bible/bible";
import {
  encodeReference,
  formatReference,
  type Reference,
  type VerseLocation,
} from "@worship/core/bible/reference";
import { createVerseItemFields } from "@worship/core/bible/verse-set-item";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { createAnnotation } from "@/lib/bible/annotation-repository";
import { type BibleLibrary, findClosestLocalBible } from "@/lib/bible/use-bible-library";
import { useReferenceLanguage } from "@/src/components/bible/use-reference-language";
import { IconButton } from "@/src/components/controls/IconButton";
import { ListRow } from "@/src/components/layout/ListRow";
import { Sheet } from "@/src/components/overlays/Sheet";
import { FeatureSlot } from "@/src/components/slots/FeatureSlot";
import { Text } from "@/src/components/text/Text";
import { AddToSetlistSheet } from "@/src/features/setlists";
import { TileButtons } from "@/src/components/controls/TileButtons";
import { FloatingBar } from "../reader/FloatingBar";
import { ComparisonSheet } from "./ComparisonSheet";
import { HighlightSwatches } from "./HighlightSwatches";
import { NoteSheet } from "./NoteSheet";
import { usePassageActions } from "./use-passage-actions";

type ActionSheet = "setlist" | "comparison";

interface SelectionActionsProps {
  readonly library: BibleLibrary;
  readonly bible: Bible;
  readonly selection: Reference;
  /** Whether `bible` prints verses of this chapter under other numbers. */
  readonly isRenumbered: boolean;
  readonly isMenuOpen: boolean;
  readonly onMenuOpenChange: (isOpen: boolean) => void;
  readonly onReadAloud: (position: VerseLocation) => void;
  readonly onClear: () => void;
}

/** The bar and the menu for the selected verses. */
export function SelectionActions({
  library,
  bible,
  selection,
  isRenumbered,
  isMenuOpen,
  onMenuOpenChange,
  onReadAloud,
  onClear,
}: SelectionActionsProps): ReactNode {
  const { t } = useLingui();
  const language = useReferenceLanguage(bible.translation);
  const [newNote, setNewNote] = useState<Annotation | null>(null);
  const [activeSheet, setActiveSheet] = useState<ActionSheet | null>(null);
  const finishAction = (): void => {
    onMenuOpenChange(false);
    onClear();
  };
  const translationId = bible.translation.id;
  const numberingId = isRenumbered ? STANDARD_NUMBERING_ID : translationId;
  const actions = usePassageActions(bible, selection, numberingId, finishAction);
  const localTranslationId = findClosestLocalBible(library, bible).translation.id;
  const referenceCode = encodeReference(selection);
  const passageName = formatReference(selection, language);
  const bookmark = actions.isBookmarked
    ? ({ icon: "bookmark-remove-outline", label: t`Remove bookmark` } as const)
    : ({ icon: "bookmark-outline", label: t`Bookmark` } as const);

  const openNoteSheet = (): void => {
    onMenuOpenChange(false);
    setNewNote(createAnnotation({ translationId: numberingId, ref: referenceCode, kind: "note" }));
  };
  const openSheet = (sheet: ActionSheet): void => {
    onMenuOpenChange(false);
    setActiveSheet(sheet);
  };
  const openSetlistSheet = (): void => openSheet("setlist");
  const readFromSelection = (): void => {
    finishAction();
    onReadAloud({ book: selection.book, chapter: selection.chapter, verse: selection.verse ?? 1 });
  };

  return (
    <>
      {!isMenuOpen && (
        <FloatingBar style={styles.bar}>
          <Text aria-live="polite" variant="button" color="accent" style={styles.passageName}>
            {passageName}
          </Text>
          <HighlightSwatches actions={actions} />
          <View style={styles.row}>
            <IconButton icon="close" label={t`Deselect ${passageName}`} onPress={onClear} />
            <IconButton {...bookmark} onPress={actions.toggleBookmark} />
            <IconButton icon="note-plus-outline" label={t`Add note`} onPress={openNoteSheet} />
            <IconButton icon="content-copy" label={t`Copy`} onPress={actions.copyText} />
            <IconButton icon="playlist-plus" label={t`Add to setlist`} onPress={openSetlistSheet} />
            <IconButton
              variant="filled"
              icon="dots-horizontal"
              label={t`More for ${passageName}`}
              onPress={() => onMenuOpenChange(true)}
            />
          </View>
        </FloatingBar>
      )}
      {isMenuOpen && (
        <Sheet title={passageName} onClose={() => onMenuOpenChange(false)}>
          <View>
            <View style={styles.quickActions}>
              <HighlightSwatches actions={actions} />
              <TileButtons
                buttons={[
                  { ...bookmark, onPress: actions.toggleBookmark },
                  { icon: "note-plus-outline", label: t`Add note`, onPress: openNoteSheet },
                  { icon: "content-copy", label: t`Copy`, onPress: actions.copyText },
                  { icon: "share-variant-outline", label: t`Share`, onPress: actions.shareText },
                ]}
              />
            </View>
            <ListRow icon="playlist-plus" title={t`Add to setlist`} onPress={openSetlistSheet} />
            <ListRow
              icon="translate"
              title={t`Compare translations`}
              onPress={() => openSheet("comparison")}
            />
            <FeatureSlot
              name="passageMenu"
              props={{ reference: referenceCode, translationId, closeMenu: finishAction }}
            />
            <ListRow
              icon="play-outline"
              title={t`Read aloud from here`}
              onPress={readFromSelection}
            />
          </View>
        </Sheet>
      )}
      {newNote && <NoteSheet note={newNote} onClose={finishAction} />}
      {activeSheet === "comparison" && (
        <ComparisonSheet
          title={passageName}
          library={library}
          referenceCode={referenceCode}
          onClose={finishAction}
        />
      )}
      {activeSheet === "setlist" && (
        <AddToSetlistSheet
          getItems={async () => [createVerseItemFields(selection, language, localTranslationId)]}
          onClose={finishAction}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { width: 320, flexDirection: "column", alignItems: "stretch", gap: 0 },
  quickActions: { gap: SPACING.xs, marginHorizontal: -SPACING.sm, marginBottom: SPACING.xs },
  passageName: { paddingTop: SPACING.xs, textAlign: "center" },
  row: { flexDirection: "row", justifyContent: "space-between" },
});
