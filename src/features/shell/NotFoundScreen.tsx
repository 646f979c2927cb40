import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/src/components/controls/Button";
import { AppBar } from "@/src/components/layout/AppBar";
import { Screen } from "@/src/components/layout/Screen";
import { EmptyState } from "@/src/components/states/EmptyState";

export function NotFoundScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen>
      <AppBar />
      <EmptyState
        icon="link-variant-off"
        title={t`That link leads nowhere`}
        message={t`It may be mistyped, or made for a newer version of the app.`}
      >
        <Button label={t`Open the Library`} onPress={() => router.replace("/")} />
      </EmptyState>
    </Screen>
  );
}
