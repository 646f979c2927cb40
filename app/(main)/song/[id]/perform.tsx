import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { SongPerformanceScreen } from "@/src/features/performance/PerformanceScreen";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

export default function SongPerformanceRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SongPerformanceScreen songId={id} />;
}
