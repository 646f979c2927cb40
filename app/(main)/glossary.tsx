import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { createLazyComponent } from "@/src/components/states/create-lazy-component";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

const GlossaryScreen = createLazyComponent(
  async () => (await import("@/src/features/learn/glossary/GlossaryScreen")).GlossaryScreen,
);

export default function GlossaryRoute(): ReactNode {
  const { term } = useLocalSearchParams<{ term?: string }>();
  return <GlossaryScreen termId={term} />;
}
