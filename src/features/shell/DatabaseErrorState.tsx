import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { DatabaseOpenError } from "@/lib/storage/database-open-error";
import { ErrorState } from "@/src/components/states/ErrorState";

export function DatabaseErrorState({
  error,
  onRetry,
}: {
  error: Error;
  onRetry: () => unknown;
}): ReactNode {
  const { t } = useLingui();
  switch (error instanceof DatabaseOpenError ? error.code : null) {
    case "open-in-another-tab":
      return (
        <ErrorState
          title={t`Already open in another tab`}
          message={t`Your library can be open in one tab at a time. Close the other tab, then try again.`}
          onRetry={onRetry}
        />
      );
    case "newer-version":
      return (
        <ErrorState
          title={t`Update the app`}
          message={t`Your library was saved by a newer version. It is untouched, and will open after you update.`}
          onRetry={onRetry}
        />
      );
    case "migration-failed":
      return (
        <ErrorState
          title={t`Your library could not be updated`}
          message={t`Everything you saved is still here. Free some space on this device, then try again.`}
          onRetry={onRetry}
        />
      );
    default:
      return <ErrorState title={t`Your library could not be opened`} onRetry={onRetry} />;
  }
}
