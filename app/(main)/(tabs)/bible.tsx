import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { BibleScreen } from "@/src/features/bible/BibleScreen";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

export default function BibleRoute(): ReactNode {
  return <BibleScreen request={useLocalSearchParams<Record<string, string>>()} />;
}
