import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PassageScreen } from "@/src/features/bible/BibleScreen";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

export default function PassageRoute(): ReactNode {
  return <PassageScreen request={useLocalSearchParams<Record<string, string>>()} />;
}
