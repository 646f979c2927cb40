import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { CueListScreen } from "@/src/features/stage/cues/CueListScreen";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

export default function CueListRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CueListScreen setlistId={id} />;
}
