import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { MAX_WIDTHS, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { listCorrections, type StoredCorrection } from "@/lib/import/correction-repository";
import { useDatabaseQuery } from "@/lib/storage/use-database";
import { IconButton } from "@/src/components/controls/IconButton";
import { AppBar } from "@/src/components/layout/AppBar";
import { ListRow } from "@/src/components/layout/ListRow";
import { Screen } from "@/src/components/layout/Screen";
import { VirtualList } from "@/src/components/layout/VirtualList";
import { useUndoableDelete } from "@/src/components/overlays/use-undoable-delete";
import { EmptyState } from "@/src/components/states/EmptyState";
import { QueryView } from "@/src/components/states/QueryView";

const FIELD_LABELS: Record<StoredCorrection["field"], MessageDescriptor> = {
  artist: msg`Artist`,
  hymnSeries: msg`Hymn number`,
  label: msg`Verse and chorus labels`,
  chord: msg`Chord`,
  word: msg`Spelling`,
  line: msg`Left out`,
};

function CorrectionRow({
  correction: { id, field, before, after },
}: {
  correction: StoredCorrection;
}): ReactNode {
  const { t } = useLingui();
  const deleteRow = useUndoableDelete();
  const forgetCorrection = (): void =>
    deleteRow({
      table: "importCorrections",
      id,
      message: t`Correction forgotten`,
      onDeleted: () => undefined,
    });
  return (
    <ListRow
      title={after ? `${before} → ${after}` : before}
      subtitle={t(FIELD_LABELS[field])}
      trailing={
        <IconButton
          icon="trash-can-outline"
          label={t`Forget “${before}”`}
          onPress={forgetCorrection}
        />
      }
    />
  );
}

export function CorrectionsScreen(): ReactNode {
  const { t } = useLingui();
  const correctionsQuery = useDatabaseQuery({
    queryKey: ["import-corrections"],
    tables: ["importCorrections"],
    load: async (database) => (await listCorrections(database)).reverse(),
  });
  return (
    <Screen>
      <AppBar title={t`Learned corrections`} />
      <View style={styles.column}>
        <QueryView query={correctionsQuery}>
          {(corrections) =>
            corrections.length > 0 ? (
              <VirtualList
                data={corrections}
                keyExtractor={({ id }) => id}
                contentContainerStyle={styles.list}
                renderItem={({ item }) => <CorrectionRow correction={item} />}
              />
            ) : (
              <EmptyState
                icon="spellcheck"
                title={t`No corrections yet`}
                message={t`When you fix a spelling, chord or name while reviewing a song, later imports get the same fix.`}
              />
            )
          }
        </QueryView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: MAX_WIDTHS.content, alignSelf: "center" },
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});
