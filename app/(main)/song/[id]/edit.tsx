import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EditSongScreen } from "@/src/features/library/EditSongScreen";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

export default function EditSongRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditSongScreen songId={id} />;
}
