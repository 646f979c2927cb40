import { lazy, type ReactNode, Suspense } from "react";
import { Skeleton } from "@/src/components/states/Skeleton";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

const StageScreen = lazy(async () => ({
  default: (await import("@/src/features/stage/screens")).StageScreen,
}));

export default function StageRoute(): ReactNode {
  return (
    <Suspense fallback={<Skeleton />}>
      <StageScreen />
    </Suspense>
  );
}
