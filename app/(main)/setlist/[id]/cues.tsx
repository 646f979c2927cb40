import { useLocalSearchParams } from "expo-router";
import { lazy, type ReactNode, Suspense } from "react";
import { Skeleton } from "@/src/components/states/Skeleton";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

const CueListScreen = lazy(async () => ({
  default: (await import("@/src/features/stage/screens")).CueListScreen,
}));

export default function CueListRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Suspense fallback={<Skeleton />}>
      <CueListScreen setlistId={id} />
    </Suspense>
  );
}
