import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ReviewScreen } from "@/src/features/import/ReviewScreen";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

export default function ReviewRoute(): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  return <ReviewScreen jobId={jobId} />;
}
