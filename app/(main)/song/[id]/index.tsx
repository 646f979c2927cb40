import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { SongScreen } from "@/src/features/library/SongScreen";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

export default function SongRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SongScreen songId={id} />;
}
