import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { createLazyComponent } from "@/src/components/states/create-lazy-component";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

const PlanScreen = createLazyComponent(
  async () => (await import("@/src/features/plans/PlanScreen")).PlanScreen,
);

export default function PlanRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlanScreen planId={id} />;
}
