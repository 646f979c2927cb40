import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { MannaTopicScreen } from "@/src/features/devotion/manna/MannaTopicScreen";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

export default function MannaTopicRoute(): ReactNode {
  const { topicId } = useLocalSearchParams<{ topicId: string }>();
  return <MannaTopicScreen topicId={topicId} />;
}
