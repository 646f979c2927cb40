import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { type Invitation, JoinBandScreen } from "@/src/features/band/JoinBandScreen";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

export default function JoinBandRoute(): ReactNode {
  const invitation = useLocalSearchParams<Invitation>();
  return <JoinBandScreen key={invitation.code} invitation={invitation} />;
}
