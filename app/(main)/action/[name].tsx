import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ActionScreen } from "@/src/features/system/ActionScreen";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

export default function ActionRoute(): ReactNode {
  const parameters = useLocalSearchParams();
  return <ActionScreen key={JSON.stringify(parameters)} parameters={parameters} />;
}
