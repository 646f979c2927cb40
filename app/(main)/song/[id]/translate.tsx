import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { TranslateScreen } from "@/src/features/translation/TranslateScreen";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

export default function TranslateRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TranslateScreen songId={id} />;
}
