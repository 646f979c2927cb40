import type { ReactNode } from "react";
import { createLazyComponent } from "@/src/components/states/create-lazy-component";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

const PlansScreen = createLazyComponent(
  async () => (await import("@/src/features/plans/PlansScreen")).PlansScreen,
);

export default function PlansRoute(): ReactNode {
  return <PlansScreen />;
}
