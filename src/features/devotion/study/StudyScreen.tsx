import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useQuery } from "@tanstack/react-query";
import { decodeReference, formatReferenceCode } from "@worship/core/bible/reference";
import type { PassageList, StudyNote } from "@worship/core/study/study-library";
import type { NoteSource } from "@worship/core/study/study-sources";
import type { UiLanguage } from "@worship/core/text/ui-language";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { useSettings } from "@/lib/settings/use-settings";
import { bundledStudyLibrary } from "@/lib/study/bundled-study-library";
import { openPassage } from "@/src/components/bible/open-passage";
import { ChoiceChips } from "@/src/components/controls/ChoiceChips";
import { AppBar } from "@/src/components/layout/AppBar";
import { Card } from "@/src/components/layout/Card";
import { Screen } from "@/src/components/layout/Screen";
import { EmptyState } from "@/src/components/states/EmptyState";
import { QueryView } from "@/src/components/states/QueryView";
import { Text } from "@/src/components/text/Text";
import { CardList } from "../CardList";
import { PassageCard } from "../PassageCard";
import { SourceLine } from "./SourceLine";

type StudyTab =
  | { readonly id: NoteSource; readonly notes: readonly StudyNote[] }
  | { readonly id: "related"; readonly passages: PassageList };

const NOTE_SOURCES: readonly NoteSource[] = ["biblica", "tyndale", "henry"];
const RELATED_PASSAGE_COUNT = 10;
const TAB_LABELS = {
  biblica: msg`In plain words`,
  tyndale: msg`Verse notes`,
  henry: msg`Commentary`,
  related: msg`Related passages`,
};

/** Returns only the tabs that have something on the passage. */
async function loadStudyTabs(referenceCode: string, language: UiLanguage): Promise<StudyTab[]> {
  const reference = decodeReference(referenceCode);
  if (!reference) return [];
  const [passages, ...noteTabs] = await Promise.all([
    bundledStudyLibrary.getCrossReferences(reference, RELATED_PASSAGE_COUNT),
    ...NOTE_SOURCES.map(async (id) => ({
      id,
      notes: await bundledStudyLibrary.getNotes(id, reference, language),
    })),
  ]);
  const tabs: StudyTab[] = noteTabs.filter(({ notes }) => notes.length > 0);
  return passages ? [...tabs, { id: "related", passages }] : tabs;
}

function NoteCard({ note }: { note: StudyNote }): ReactNode {
  const { i18n } = useLingui();
  return (
    <Card style={styles.note}>
      <Text role="heading" aria-level={2} variant="button" color="accent">
        {formatReferenceCode(note.reference, i18n.locale)}
      </Text>
      {note.text.split("\n").map((paragraph, index) => (
        <Text key={index} accessibilityLanguage={note.language}>
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}

function StudyTabs({ tabs }: { tabs: readonly StudyTab[] }): ReactNode {
  const { t } = useLingui();
  const [selectedId, setSelectedId] = useState<StudyTab["id"]>();
  const tab = tabs.find(({ id }) => id === selectedId) ?? tabs[0];
  if (!tab)
    return (
      <EmptyState
        icon="book-search-outline"
        title={t`No notes on this passage`}
        message={t`Go back and choose another verse.`}
      />
    );

  const { source, language } =
    tab.id === "related" ? { ...tab.passages, language: undefined } : tab.notes[0]!;
  const header = (
    <>
      <ChoiceChips
        label={t`Study this passage`}
        options={tabs.map(({ id }) => ({ value: id, label: t(TAB_LABELS[id]) }))}
        value={tab.id}
        onChange={setSelectedId}
      />
      <SourceLine source={source} language={language} />
    </>
  );
  return (
    <CardList<StudyNote | string>
      header={header}
      items={tab.id === "related" ? tab.passages.references : tab.notes}
      renderCard={(item) =>
        typeof item === "string" ? (
          <PassageCard
            referenceCode={item}
            icon="book-open-variant"
            onPress={() => openPassage(item)}
          />
        ) : (
          <NoteCard note={item} />
        )
      }
    />
  );
}

export function StudyScreen({ referenceCode }: { referenceCode: string }): ReactNode {
  const language = useSettings((settings) => settings.uiLang);
  const tabsQuery = useQuery({
    queryKey: ["study-tabs", referenceCode, language],
    queryFn: () => loadStudyTabs(referenceCode, language),
  });
  return (
    <Screen>
      <AppBar title={formatReferenceCode(referenceCode, language)} />
      <QueryView query={tabsQuery}>{(tabs) => <StudyTabs tabs={tabs} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { gap: SPACING.sm } });
