import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PracticeScreen } from "@/src/features/learn/practice/PracticeScreen";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

export default function PracticeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PracticeScreen songId={id} />;
}
