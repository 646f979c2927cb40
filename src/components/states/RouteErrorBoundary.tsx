import { useLingui } from "@lingui/react/macro";
import { type ErrorBoundaryProps, router } from "expo-router";
import type { ReactNode } from "react";
import { AppBar } from "../layout/AppBar";
import { Screen } from "../layout/Screen";
import { ErrorState } from "./ErrorState";

/** Every route exports this as `ErrorBoundary`, so that one broken screen leaves the rest running. */
export function RouteErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLingui();
  return (
    <Screen>
      <AppBar hasBackButton={router.canGoBack()} />
      <ErrorState title={t`This screen stopped working`} onRetry={retry} />
    </Screen>
  );
}
