import type { ReactNode } from "react";
import { TodayScreen } from "@/src/features/devotion/today/TodayScreen";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

export default function TodayRoute(): ReactNode {
  return <TodayScreen />;
}
