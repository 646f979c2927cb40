import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { createLazyComponent } from "@/src/components/states/create-lazy-component";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

const EarTrainingScreen = createLazyComponent(
  async () => (await import("@/src/features/learn/ear/EarTrainingScreen")).EarTrainingScreen,
);

export default function EarTrainingRoute(): ReactNode {
  const { exercise, focus = "" } = useLocalSearchParams<{ exercise?: string; focus?: string }>();
  return <EarTrainingScreen exerciseId={exercise} focusIds={String(focus).split(",")} />;
}
