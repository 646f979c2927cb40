import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { AssistantLauncher } from "@/src/features/assistant/AssistantLauncher";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

export default function AssistantRoute(): ReactNode {
  const { draft } = useLocalSearchParams<{ draft?: string }>();
  return <AssistantLauncher draft={draft} />;
}
