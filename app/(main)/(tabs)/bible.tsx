import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { createLazyComponent } from "@/src/components/states/create-lazy-component";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

const BibleScreen = createLazyComponent(
  async () => (await import("@/src/features/bible/BibleScreen")).BibleScreen,
);

export default function BibleRoute(): ReactNode {
  return <BibleScreen request={useLocalSearchParams<Record<string, string>>()} />;
}
