import type { ReactNode } from "react";
import { createLazyComponent } from "@/src/components/states/create-lazy-component";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

const MannaScreen = createLazyComponent(
  async () => (await import("@/src/features/devotion/manna/MannaScreen")).MannaScreen,
);

export default function MannaRoute(): ReactNode {
  return <MannaScreen />;
}
