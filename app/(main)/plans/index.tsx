import type { ReactNode } from "react";
import { PlansScreen } from "@/src/features/plans/PlansScreen";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

export default function PlansRoute(): ReactNode {
  return <PlansScreen />;
}
