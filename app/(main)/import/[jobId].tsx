import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { createLazyComponent } from "@/src/components/states/create-lazy-component";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

const ReviewScreen = createLazyComponent(
  async () => (await import("@/src/features/import/ReviewScreen")).ReviewScreen,
);

export default function ReviewRoute(): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  return <ReviewScreen jobId={jobId} />;
}
