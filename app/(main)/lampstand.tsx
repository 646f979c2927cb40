import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { createLazyComponent } from "@/src/components/states/create-lazy-component";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

const LampstandScreen = createLazyComponent(
  async () => (await import("@/src/features/devotion/lampstand/LampstandScreen")).LampstandScreen,
);

export default function LampstandRoute(): ReactNode {
  const params = useLocalSearchParams<{
    ref?: string;
    topic?: string;
    translation?: string;
    pray?: string;
  }>();
  return (
    <LampstandScreen
      referenceCode={params.ref}
      topicId={params.topic}
      translationId={params.translation}
      startsWithPrayer={params.pray === "1"}
    />
  );
}
