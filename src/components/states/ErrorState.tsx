import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { Button } from "../controls/Button";
import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  readonly title?: string;
  readonly message?: string;
  readonly onRetry: () => unknown;
  /** Further buttons. */
  readonly children?: ReactNode;
}

export function ErrorState({ title, message, onRetry, children }: ErrorStateProps): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={title ?? t`This could not be opened`}
      message={message ?? t`Nothing you saved has been changed. Try again, or restart the app.`}
    >
      <Button icon="refresh" label={t`Try again`} onPress={() => onRetry()} />
      {children}
    </EmptyState>
  );
}
