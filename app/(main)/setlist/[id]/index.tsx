import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ServiceScreen } from "@/src/features/setlists/ServiceScreen";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

export default function ServiceRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ServiceScreen setlistId={id} />;
}
