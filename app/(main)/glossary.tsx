import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { GlossaryScreen } from "@/src/features/learn/glossary/GlossaryScreen";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

export default function GlossaryRoute(): ReactNode {
  const { term } = useLocalSearchParams<{ term?: string }>();
  return <GlossaryScreen termId={term} />;
}
