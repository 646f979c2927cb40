import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PlanScreen } from "@/src/features/plans/PlanScreen";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

export default function PlanRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlanScreen planId={id} />;
}
