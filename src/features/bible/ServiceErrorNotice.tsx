import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { Button } from "@/src/components/controls/Button";
import { Notice } from "@/src/components/states/Notice";
import { describeServiceError } from "./service-errors";

interface ServiceErrorNoticeProps {
  readonly error: unknown;
  /** Shown when `error` did not come from an online service. */
  readonly fallbackMessage?: string;
  readonly onRetry?: () => unknown;
}

export function ServiceErrorNotice({
  error,
  fallbackMessage,
  onRetry,
}: ServiceErrorNoticeProps): ReactNode {
  const { t } = useLingui();
  const text = describeServiceError(error);
  return (
    <Notice
      tone="error"
      message={
        text
          ? `${t(text.title)}\n${t(text.message)}`
          : (fallbackMessage ?? t`This could not be opened`)
      }
    >
      {onRetry && (
        <Button variant="outlined" icon="refresh" label={t`Try again`} onPress={() => onRetry()} />
      )}
    </Notice>
  );
}
