import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { createLazyComponent } from "@/src/components/states/create-lazy-component";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

const TranslateScreen = createLazyComponent(
  async () => (await import("@/src/features/translation/TranslateScreen")).TranslateScreen,
);

export default function TranslateRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TranslateScreen songId={id} />;
}
