import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { createLazyComponent } from "@/src/components/states/create-lazy-component";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

const CueListScreen = createLazyComponent(
  async () => (await import("@/src/features/stage/screens")).CueListScreen,
);

export default function CueListRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CueListScreen setlistId={id} />;
}
