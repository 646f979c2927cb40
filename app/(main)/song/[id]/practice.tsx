import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { createLazyComponent } from "@/src/components/states/create-lazy-component";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

const PracticeScreen = createLazyComponent(
  async () => (await import("@/src/features/learn/practice/PracticeScreen")).PracticeScreen,
);

export default function PracticeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PracticeScreen songId={id} />;
}
