import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { getDirectiveValue } from "@worship/core/chart/chart-content";
import { parseChart } from "@worship/core/chart/parse-chart";
import { getLanguageName } from "@worship/core/text/ui-language";
import type {
  DraftChange,
  DraftWarning,
  GuessedField,
  SongDraft,
} from "@worship/core/import/song-draft";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { translateSectionName } from "@/src/components/chart/translate-section-name";
import { Button } from "@/src/components/controls/Button";
import { Card } from "@/src/components/layout/Card";
import { Section } from "@/src/components/layout/Section";
import { Notice } from "@/src/components/states/Notice";
import { Text } from "@/src/components/text/Text";

interface Note {
  readonly label: string;
  readonly value: string;
}

const COLLAPSED_NOTE_COUNT = 5;

/** Bracket warnings are missing here because the form shows them beside the text. */
const WARNING_MESSAGES: Partial<Record<DraftWarning["code"], MessageDescriptor>> = {
  "recognized-text": msg`This was read from a picture. Compare the words and chords with the source.`,
  "garbled-text": msg`Some characters could not be read. Check the spelling.`,
  "unlikely-song": msg`This does not look like one song. Remove what is not sung, or discard it.`,
  "unknown-chord": msg`A chord is not recognised, so it will not change with the key.`,
  "key-mismatch": msg`The chords do not fit the key that the file states. Check the key.`,
};

const FIELD_LABELS: Record<GuessedField, MessageDescriptor> = {
  title: msg`Title`,
  artist: msg`Artist`,
  key: msg`Written key`,
  tempo: msg`Tempo (BPM)`,
  capo: msg`Capo`,
  language: msg`Language`,
  hymnNumber: msg`Hymn number`,
  sections: msg`Verse and chorus labels`,
};

const REASON_LABELS: Record<DraftChange["reason"], MessageDescriptor> = {
  "scan-error": msg`Scan error`,
  "page-furniture": msg`Left out`,
  bracket: msg`Bracket`,
  "chord-name": msg`German chord name`,
  correction: msg`Your correction`,
};

function NoteList({ title, notes }: { title: string; notes: readonly Note[] }): ReactNode {
  const { t } = useLingui();
  const [isExpanded, setIsExpanded] = useState(false);
  const noteCount = notes.length;
  const shownNotes = isExpanded ? notes : notes.slice(0, COLLAPSED_NOTE_COUNT);
  if (noteCount === 0) return null;
  return (
    <Section title={title}>
      <Card style={styles.notes}>
        {shownNotes.map(({ label, value }, index) => (
          <View accessible key={index} style={styles.note}>
            <Text variant="supporting" color="textMuted">
              {label}
            </Text>
            <Text variant="button" style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
        {shownNotes.length < noteCount && (
          <Button
            variant="text"
            label={t`Show all ${noteCount}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </Section>
  );
}

/** What the import doubts, guessed and changed in a draft. */
export function DraftNotes({ draft }: { draft: SongDraft }): ReactNode {
  const { t, i18n } = useLingui();
  const chart = parseChart(draft.fields.body);
  const warnings = new Set(draft.warnings.flatMap(({ code }) => WARNING_MESSAGES[code] ?? []));
  const guessedValues = {
    ...draft.fields,
    language: getLanguageName(draft.fields.language),
    capo: getDirectiveValue(chart, "capo"),
    sections: chart.sections
      .flatMap((section) => translateSectionName(i18n, section) || [])
      .join(", "),
  };
  const guesses = draft.guessedFields.map((field) => ({
    label: t(FIELD_LABELS[field]),
    value: String(guessedValues[field] ?? ""),
  }));
  const changes = draft.changes.map(({ reason, before, after }) => ({
    label: t(REASON_LABELS[reason]),
    value: after ? `${before} → ${after}` : before,
  }));
  return (
    <>
      {warnings.size > 0 && (
        <Notice tone="warning" message={[...warnings].map((warning) => t(warning)).join("\n")} />
      )}
      <NoteList title={t`Guessed`} notes={guesses} />
      <NoteList title={t`Changed from the source`} notes={changes} />
    </>
  );
}

const styles = StyleSheet.create({
  notes: { gap: SPACING.sm },
  note: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.lg,
  },
  value: { flexShrink: 1 },
});
