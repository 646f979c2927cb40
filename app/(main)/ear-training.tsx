import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EarTrainingScreen } from "@/src/features/learn/ear/EarTrainingScreen";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

export default function EarTrainingRoute(): ReactNode {
  const { exercise, focus = "" } = useLocalSearchParams<{ exercise?: string; focus?: string }>();
  return <EarTrainingScreen exerciseId={exercise} focusIds={String(focus).split(",")} />;
}
