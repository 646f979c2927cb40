import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { createLazyComponent } from "@/src/components/states/create-lazy-component";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

const PassageScreen = createLazyComponent(
  async () => (await import("@/src/features/bible/BibleScreen")).PassageScreen,
);

export default function PassageRoute(): ReactNode {
  return <PassageScreen request={useLocalSearchParams<Record<string, string>>()} />;
}
