import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { createLazyComponent } from "@/src/components/states/create-lazy-component";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

const MannaTopicScreen = createLazyComponent(
  async () => (await import("@/src/features/devotion/manna/MannaTopicScreen")).MannaTopicScreen,
);

export default function MannaTopicRoute(): ReactNode {
  const { topicId } = useLocalSearchParams<{ topicId: string }>();
  return <MannaTopicScreen topicId={topicId} />;
}
