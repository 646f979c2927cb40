import { type ReactNode, useState } from "react";
import { ListRow, type ListRowProps } from "@/src/components/layout/ListRow";
import { Spinner } from "@/src/components/states/Spinner";
import { type ExportAction, runExport } from "./run-export";

interface ExportRowProps extends Pick<ListRowProps, "icon" | "title" | "subtitle"> {
  readonly action: ExportAction;
  readonly onExported: () => void;
}

/** Its sheet stays open during `action`, because iOS cannot present from a modal that is closing. */
export function ExportRow({ action, onExported, ...rowProps }: ExportRowProps): ReactNode {
  const [isExporting, setIsExporting] = useState(false);
  const startExport = async (): Promise<void> => {
    setIsExporting(true);
    const hasSucceeded = await runExport(action);
    setIsExporting(false);
    if (hasSucceeded) onExported();
  };
  return (
    <ListRow
      {...rowProps}
      aria-busy={isExporting}
      disabled={isExporting}
      trailing={isExporting && <Spinner />}
      onPress={() => void startExport()}
    />
  );
}
