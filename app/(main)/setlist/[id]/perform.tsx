import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ServicePerformanceScreen } from "@/src/features/performance/PerformanceScreen";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

export default function ServicePerformanceRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ServicePerformanceScreen setlistId={id} />;
}
