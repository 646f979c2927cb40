import { useLingui } from "@lingui/react/macro";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { AppBar } from "../layout/AppBar";
import { EmptyState } from "./EmptyState";
import { QueryView } from "./QueryView";

interface RecordViewProps<Data> {
  /** Its data is null when the record does not exist. */
  readonly query: UseQueryResult<Data | null>;
  readonly missingTitle: string;
  readonly hasBackButton?: boolean;
  /** Renders the loaded record, with its own app bar. */
  readonly children: (data: Data) => ReactNode;
}

/** Renders one record, or an app bar over its loading, error or missing state. */
export function RecordView<Data>({
  query,
  missingTitle,
  hasBackButton,
  children,
}: RecordViewProps<Data>): ReactNode {
  const { t } = useLingui();
  if (query.data) return children(query.data);
  return (
    <>
      <AppBar hasBackButton={hasBackButton} />
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="file-question-outline"
            title={missingTitle}
            message={t`It may have been deleted. Go back and choose another.`}
          />
        )}
      </QueryView>
    </>
  );
}
