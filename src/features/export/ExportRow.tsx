import { useLingui } from "@lingui/react/macro";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ListRow, type ListRowProps } from "@/src/components/layout/ListRow";
import { Notice } from "@/src/components/states/Notice";
import { Spinner } from "@/src/components/states/Spinner";
import { EXPORT_FAILURE_MESSAGE, type ExportAction, runExport } from "./run-export";

interface ExportRowProps extends Pick<ListRowProps, "icon" | "title" | "subtitle"> {
  readonly action: ExportAction;
  readonly onExported: () => void;
}

/** Its sheet stays open during `action`, because iOS cannot present from a modal that is closing. */
export function ExportRow({ action, onExported, ...rowProps }: ExportRowProps): ReactNode {
  const { t } = useLingui();
  const fileExport = useMutation({
    mutationFn: () => runExport(action),
    onSuccess: () => onExported(),
  });
  return (
    <>
      {fileExport.isError && (
        <Notice tone="error" message={`${rowProps.title}: ${t(EXPORT_FAILURE_MESSAGE)}`} />
      )}
      <ListRow
        {...rowProps}
        aria-busy={fileExport.isPending}
        disabled={fileExport.isPending}
        trailing={fileExport.isPending && <Spinner />}
        onPress={() => fileExport.mutate()}
      />
    </>
  );
}
