import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { assertFileSize, MAX_IMPORT_FILE_COUNT } from "@worship/core/import/import-limits";
import { importSongFile } from "@worship/core/import/import-songs";
import { MAX_WIDTHS, SPACING } from "@worship/tokens";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { type PickedFile, pickFiles } from "@/lib/device/pick-files";
import { useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { Button } from "@/src/components/controls/Button";
import { FieldRow } from "@/src/components/forms/FieldRow";
import { AppBar } from "@/src/components/layout/AppBar";
import { Screen } from "@/src/components/layout/Screen";
import { VirtualList } from "@/src/components/layout/VirtualList";
import { EmptyState } from "@/src/components/states/EmptyState";
import { Notice } from "@/src/components/states/Notice";
import { ProgressBar } from "@/src/components/states/ProgressBar";
import { ImportJobRow } from "./ImportJobRow";
import { PasteSheet } from "./PasteSheet";
import { type ImportSource, runImport, saveImportJobs, useImportJobs } from "./use-import-jobs";

function createFileSource(file: PickedFile): ImportSource {
  return {
    fileName: file.name,
    readDrafts: async () => {
      assertFileSize(file.byteCount ?? 0);
      return importSongFile(file.name, await file.readBytes());
    },
  };
}

export function ImportScreen(): ReactNode {
  const { t } = useLingui();
  const database = useDatabase();
  const jobs = useImportJobs((state) => state.jobs);
  const [isPasteSheetOpen, setIsPasteSheetOpen] = useState(false);
  const [pickerError, setPickerError] = useState<string | null>(null);
  const drafts = new Map(
    jobs.flatMap(({ id, status, draft }) =>
      status === "review" && draft ? [[id, draft.fields] as const] : [],
    ),
  );
  const draftCount = drafts.size;
  const pendingCount = jobs.filter(
    ({ status }) => status === "queued" || status === "parsing",
  ).length;

  const importFiles = async (): Promise<void> => {
    const files = await pickFiles({ multiple: true });
    const fileCount = files.length;
    if (fileCount > MAX_IMPORT_FILE_COUNT)
      return setPickerError(
        t`You chose ${fileCount} files. Import at most ${MAX_IMPORT_FILE_COUNT} at a time.`,
      );
    setPickerError(null);
    if (fileCount > 0) await runImport(files.map(createFileSource));
  };

  return (
    <Screen>
      <AppBar title={t`Import songs`} />
      <View style={styles.column}>
        <View style={styles.block}>
          <FieldRow>
            <Button
              variant={jobs.length > 0 ? "tonal" : "filled"}
              icon="folder-open-outline"
              label={t`Choose files`}
              onPress={() =>
                void importFiles().catch(() =>
                  setPickerError(t`The file picker could not be opened. Try again.`),
                )
              }
            />
            <Button
              variant="tonal"
              icon="content-paste"
              label={t`Paste text`}
              onPress={() => setIsPasteSheetOpen(true)}
            />
          </FieldRow>
          {pickerError ? <Notice tone="error" message={pickerError} /> : null}
          {pendingCount > 0 && (
            <ProgressBar label={t`Reading`} fraction={1 - pendingCount / jobs.length} />
          )}
        </View>
        {jobs.length === 0 ? (
          <EmptyState
            icon="file-music-outline"
            title={t`Nothing to review yet`}
            message={t`Choose up to ${MAX_IMPORT_FILE_COUNT} ChordPro files or chord sheets. You can check each song before it is saved.`}
          />
        ) : (
          <>
            <VirtualList
              data={jobs}
              keyExtractor={({ id }) => id}
              contentContainerStyle={styles.list}
              renderItem={({ item }) => <ImportJobRow job={item} />}
            />
            <View style={styles.block}>
              {draftCount > 0 ? (
                <Button
                  label={t`${plural(draftCount, { one: "Save # song", other: "Save # songs" })}`}
                  disabled={pendingCount > 0}
                  onPress={() => void saveImportJobs(database, drafts).catch(reportWriteFailure)}
                />
              ) : (
                <Button label={t`Open the Library`} onPress={() => router.dismissTo("/")} />
              )}
            </View>
          </>
        )}
      </View>
      {isPasteSheetOpen && <PasteSheet onClose={() => setIsPasteSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: MAX_WIDTHS.content, alignSelf: "center" },
  block: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  list: { paddingHorizontal: SPACING.lg },
});
