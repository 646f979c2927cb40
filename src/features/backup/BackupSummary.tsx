import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { BackupContent } from "@worship/core/backup/backup-content";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatDate } from "@/lib/i18n/format-date";
import { Section } from "@/src/components/layout/Section";
import { Text } from "@/src/components/text/Text";

const SUMMARY_ROWS = [
  { table: "songs", label: msg`Songs` },
  { table: "setlists", label: msg`Setlists` },
  { table: "annotations", label: msg`Bible notes and highlights` },
  { table: "readingPlans", label: msg`Reading plans` },
  { table: "chats", label: msg`Chats` },
  { table: "earTrainingResults", label: msg`Ear-training answers` },
  { table: "mixerProfiles", label: msg`Mixers` },
  { table: "cues", label: msg`Cues` },
];

export function BackupSummary({ content }: { content: BackupContent }): ReactNode {
  const { t, i18n } = useLingui();
  const date = formatDate(i18n, new Date(content.createdAt));
  return (
    <Section title={t`Made on ${date}`}>
      {SUMMARY_ROWS.filter(({ table }) => table === "songs" || content.tables[table]?.length).map(
        ({ table, label }) => (
          <View key={table} accessible style={styles.row}>
            <Text style={styles.label}>{t(label)}</Text>
            <Text variant="bodyStrong">{content.tables[table]?.length ?? 0}</Text>
          </View>
        ),
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md },
  label: { flex: 1 },
});
