import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { DatabaseOpenError, type DatabaseOpenErrorCode } from "@/lib/storage/database-open-error";
import { ErrorState } from "@/src/components/states/ErrorState";
import { ExportDataButton } from "@/src/features/backup";

const ERROR_TEXTS: Record<
  DatabaseOpenErrorCode,
  { title: MessageDescriptor; message: MessageDescriptor }
> = {
  "open-in-another-tab": {
    title: msg`Already open in another tab`,
    message: msg`Your library can be open in one tab at a time. Close the other tab, then try again.`,
  },
  "newer-version": {
    title: msg`Update the app`,
    message: msg`Your library was saved by a newer version. It is untouched, and will open after you update.`,
  },
  "migration-failed": {
    title: msg`Your library could not be updated`,
    message: msg`Everything you saved is still here. Free some space on this device, then try again.`,
  },
};

export function DatabaseErrorState({
  error,
  onRetry,
}: {
  error: Error;
  onRetry: () => unknown;
}): ReactNode {
  const { t } = useLingui();
  if (!(error instanceof DatabaseOpenError))
    return <ErrorState title={t`Your library could not be opened`} onRetry={onRetry} />;
  const { title, message } = ERROR_TEXTS[error.code];
  return (
    <ErrorState title={t(title)} message={t(message)} onRetry={onRetry}>
      {error.storedDatabase && <ExportDataButton database={error.storedDatabase} />}
    </ErrorState>
  );
}
