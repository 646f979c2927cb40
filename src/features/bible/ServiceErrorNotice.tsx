import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { Button } from "@/src/components/controls/Button";
import { Notice } from "@/src/components/states/Notice";
import { describeServiceError } from "./service-errors";

interface ServiceErrorNoticeProps {
  readonly error: unknown;
  /** Names what failed, when the screen does not. */
  readonly subject?: string;
  /** Shown when `error` did not come from an online service. */
  readonly fallbackMessage?: string;
  readonly onRetry?: () => unknown;
}

export function ServiceErrorNotice({
  error,
  subject,
  fallbackMessage,
  onRetry,
}: ServiceErrorNoticeProps): ReactNode {
  const { t } = useLingui();
  const text = describeServiceError(error);
  const message = text
    ? `${t(text.title)}\n${t(text.message)}`
    : (fallbackMessage ?? t`This could not be opened`);
  return (
    <Notice tone="error" message={subject ? `${subject}: ${message}` : message}>
      {onRetry && (
        <Button variant="outlined" icon="refresh" label={t`Try again`} onPress={() => onRetry()} />
      )}
    </Notice>
  );
}
