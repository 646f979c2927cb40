import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { createLazyComponent } from "@/src/components/states/create-lazy-component";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

const EditSongScreen = createLazyComponent(
  async () => (await import("@/src/features/library/EditSongScreen")).EditSongScreen,
);

export default function EditSongRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditSongScreen songId={id} />;
}
