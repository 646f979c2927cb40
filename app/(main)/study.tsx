import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { createLazyComponent } from "@/src/components/states/create-lazy-component";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

const StudyScreen = createLazyComponent(
  async () => (await import("@/src/features/devotion/study/StudyScreen")).StudyScreen,
);

export default function StudyRoute(): ReactNode {
  const { ref: referenceCode = "" } = useLocalSearchParams<{ ref?: string }>();
  return <StudyScreen referenceCode={referenceCode} />;
}
