import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { useSongSummaries } from "@/lib/songs/use-songs";
import { useDatabase } from "@/lib/storage/use-database";
import type { SlotProps } from "@/src/components/slots/FeatureSlot";
import { ExportRow } from "./ExportRow";
import { ShareRow } from "./ShareRow";

export function ShareServiceRow({ plan, closeMenu }: SlotProps["setlistMenu"]): ReactNode {
  return <ShareRow {...plan} closeMenu={closeMenu} />;
}

export function ExportLibraryRow({ closeMenu }: SlotProps["libraryMenu"]): ReactNode {
  const { t } = useLingui();
  const database = useDatabase();
  if (!useSongSummaries().data?.length) return null;
  return (
    <ExportRow
      icon="folder-zip-outline"
      title={t`Export all songs`}
      subtitle={t`One ZIP of ChordPro files`}
      action={({ exportLibrary }) => exportLibrary(database)}
      onExported={closeMenu}
    />
  );
}
