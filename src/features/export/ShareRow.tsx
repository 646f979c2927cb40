import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { Platform, View } from "react-native";
import { useDatabase } from "@/lib/storage/use-database";
import { describeKeys } from "@/src/components/chart/describe-keys";
import { ListRow } from "@/src/components/layout/ListRow";
import { Sheet } from "@/src/components/overlays/Sheet";
import { Text } from "@/src/components/text/Text";
import type { ExportFormat, ExportSource } from "./export-actions";
import { ExportRow } from "./ExportRow";
import { createPdf } from "./printer";
import type { ExportAction } from "./run-export";

/** The row of a song's or a service's menu that offers every way to share it. */
export function ShareRow({
  closeMenu,
  ...source
}: ExportSource & { closeMenu: () => void }): ReactNode {
  const { t, i18n } = useLingui();
  const database = useDatabase();
  const [isOpen, setIsOpen] = useState(false);
  const isService = "setlist" in source;
  const createAction =
    (format: ExportFormat): ExportAction =>
    ({ exportCharts }) =>
      exportCharts(i18n, database, source, format);

  // iOS cannot dismiss this sheet and the menu at once. See OverlayWindow.
  const finishExport = Platform.OS === "ios" ? (): void => setIsOpen(false) : closeMenu;

  return (
    <>
      <ListRow
        icon="share-variant-outline"
        title={t`Share or print`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet opensSystemScreen title={t`Share or print`} onClose={() => setIsOpen(false)}>
          <Text color="textMuted">
            {isService
              ? t`The running order, the readings, and each song in this service’s key.`
              : describeKeys(i18n, source.arrangement)}
          </Text>
          <View>
            {isService && (
              <ExportRow
                icon="account-group-outline"
                title={t`Set file`}
                subtitle={t`For band members who have this app`}
                action={({ exportSetFile }) => exportSetFile(source)}
                onExported={finishExport}
              />
            )}
            <ExportRow
              icon="file-pdf-box"
              title={t`PDF`}
              subtitle={
                createPdf
                  ? t`Looks the same on every phone`
                  : t`Choose “Save as PDF” in the print window`
              }
              action={createAction("pdf")}
              onExported={finishExport}
            />
            <ExportRow
              icon="text-box-outline"
              title={t`Plain text`}
              subtitle={t`Chords above the lyrics`}
              action={createAction("text")}
              onExported={finishExport}
            />
            {(!isService || source.items.some(({ song }) => song)) && (
              <ExportRow
                icon="file-music-outline"
                title={t`ChordPro`}
                subtitle={t`For other chord chart apps`}
                action={createAction("chordpro")}
                onExported={finishExport}
              />
            )}
            <ExportRow
              icon="printer-outline"
              title={t`Print`}
              action={createAction("print")}
              onExported={finishExport}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
