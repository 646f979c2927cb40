import { useLingui } from "@lingui/react/macro";
import { MAX_IMPORT_FILE_COUNT } from "@worship/core/import/import-limits";
import { MAX_WIDTHS, SPACING } from "@worship/tokens";
import { router } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { ScrollView, View } from "react-native";
import { countJobs } from "@/lib/import/job-repository";
import { useDatabaseQuery } from "@/lib/storage/use-database";
import { IconButton } from "@/src/components/controls/IconButton";
import { AppBar } from "@/src/components/layout/AppBar";
import { BottomBar } from "@/src/components/layout/BottomBar";
import { Screen } from "@/src/components/layout/Screen";
import { Dialog } from "@/src/components/overlays/Dialog";
import { EmptyState } from "@/src/components/states/EmptyState";
import { QueryView } from "@/src/components/states/QueryView";
import { Skeleton } from "@/src/components/states/Skeleton";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import { ImportActionBar } from "./ImportActionBar";
import { ImportJobList } from "./ImportJobList";
import { PasteSheet } from "./PasteSheet";
import { PhotoSheet } from "./PhotoSheet";
import { SourceButtons } from "./SourceButtons";
import { useSelection } from "./start-import";
import { useImportActions, useIsImportBusy } from "./use-import-actions";

/** Imports whatever is selected, on this screen or through startImport. */
function useSelectionImport(): void {
  const { importSources } = useImportActions();
  const selectedSources = useSelection(({ sources }) => sources);
  useEffect(() => {
    // The store is read again, since a second Import screen in the stack may have taken the sources.
    const { sources } = useSelection.getState();
    if (sources.length === 0) return;
    useSelection.setState({ sources: [] });
    importSources(sources);
  }, [selectedSources, importSources]);
}

export function ImportScreen(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { clearJobs } = useImportActions();
  const isBusy = useIsImportBusy();
  const [overlay, setOverlay] = useState<"photo" | "paste" | "clear" | null>(null);
  const countsQuery = useDatabaseQuery({
    queryKey: ["import-counts"],
    tables: ["importJobs", "songs"],
    load: countJobs,
  });
  const counts = countsQuery.data;
  const hasJobs = Object.values(counts ?? {}).some((count) => count > 0);
  const hasDrafts = counts && counts.clean + counts.check + counts.duplicate > 0;
  const closeOverlay = (): void => setOverlay(null);
  const clearList = (): void => {
    closeOverlay();
    clearJobs(["review", "saved", "failed"]);
  };
  const sourceButtons = <SourceButtons onOpenSheet={setOverlay} />;
  useSelectionImport();

  return (
    <Screen>
      <AppBar title={t`Import songs`}>
        {hasJobs && (
          <IconButton
            icon="playlist-remove"
            label={t`Clear the list`}
            disabled={isBusy}
            onPress={hasDrafts ? () => setOverlay("clear") : clearList}
          />
        )}
        <IconButton
          icon="spellcheck"
          label={t`Learned corrections`}
          onPress={() => router.push("/import/corrections")}
        />
      </AppBar>
      <View style={styles.column}>
        <QueryView query={countsQuery}>
          {(loadedCounts) =>
            hasJobs ? (
              <>
                <View style={styles.list}>
                  <ImportJobList counts={loadedCounts}>{sourceButtons}</ImportJobList>
                </View>
                <BottomBar style={[styles.block, styles.bar]}>
                  <ImportActionBar counts={loadedCounts} />
                </BottomBar>
              </>
            ) : (
              <>
                <ScrollView
                  bounces={false}
                  style={styles.sources}
                  contentContainerStyle={styles.block}
                >
                  {sourceButtons}
                </ScrollView>
                {isBusy ? (
                  <Skeleton />
                ) : (
                  <EmptyState
                    icon="file-music-outline"
                    title={t`Nothing to review yet`}
                    message={t`Choose up to ${MAX_IMPORT_FILE_COUNT} files from OnSong, OpenSong, SongSelect, ProPresenter, Word, PDF and many more. A ZIP of a whole library counts as one file.`}
                  />
                )}
              </>
            )
          }
        </QueryView>
      </View>
      {overlay === "paste" && <PasteSheet onClose={closeOverlay} />}
      {overlay === "photo" && <PhotoSheet onClose={closeOverlay} />}
      {overlay === "clear" && (
        <Dialog
          isDestructive
          icon="playlist-remove"
          title={t`Discard the unsaved drafts?`}
          message={t`Songs that you saved stay in your library, and your files are not changed.`}
          confirmLabel={t({ message: "Discard", context: "import drafts" })}
          onConfirm={clearList}
          onCancel={closeOverlay}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { flex: 1, width: "100%", maxWidth: MAX_WIDTHS.content, alignSelf: "center" },
  list: { flex: 1 },
  // With large text, a notice below the buttons can be taller than the screen.
  sources: { flexGrow: 0, flexShrink: 0, maxHeight: "100%" },
  block: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  bar: { paddingVertical: SPACING.md, borderTopWidth: 1, borderTopColor: colors.divider },
}));
