import { useLingui } from "@lingui/react/macro";
import { MAX_IMPORT_FILE_COUNT } from "@worship/core/import/import-limits";
import type { ReactNode } from "react";
import { pickFiles } from "@/lib/device/pick-files";
import { TileButtons } from "@/src/components/controls/TileButtons";
import { showToast } from "@/src/components/overlays/toast";
import { Notice } from "@/src/components/states/Notice";
import { selectSources, useSelection } from "./start-import";
import { UnsavedSourcesNotice } from "./UnsavedSourcesNotice";

export function SourceButtons({
  onOpenSheet,
}: {
  onOpenSheet: (sheet: "photo" | "paste") => void;
}): ReactNode {
  const { t } = useLingui();
  const fileCount = useSelection(({ rejectedFileCount }) => rejectedFileCount);
  const chooseFiles = (): void =>
    void pickFiles({ multiple: true }).then(selectSources, () =>
      showToast(t`The file picker could not be opened. Try again.`),
    );
  const buttons = [
    { icon: "folder-open-outline", label: t`Choose files`, onPress: chooseFiles },
    { icon: "camera-outline", label: t`Scan a page`, onPress: () => onOpenSheet("photo") },
    { icon: "content-paste", label: t`Paste text`, onPress: () => onOpenSheet("paste") },
  ] as const;
  return (
    <>
      <TileButtons buttons={buttons} />
      <UnsavedSourcesNotice />
      {fileCount > 0 && (
        <Notice
          tone="error"
          message={t`You chose ${fileCount} files. Import at most ${MAX_IMPORT_FILE_COUNT} at a time.`}
        />
      )}
    </>
  );
}
