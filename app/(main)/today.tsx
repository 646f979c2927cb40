import type { ReactNode } from "react";
import { createLazyComponent } from "@/src/components/states/create-lazy-component";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

const TodayScreen = createLazyComponent(
  async () => (await import("@/src/features/devotion/today/TodayScreen")).TodayScreen,
);

export default function TodayRoute(): ReactNode {
  return <TodayScreen />;
}
