import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { LampstandScreen } from "@/src/features/devotion/lampstand/LampstandScreen";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

export default function LampstandRoute(): ReactNode {
  const params = useLocalSearchParams<{ ref?: string; topic?: string; pray?: string }>();
  return (
    <LampstandScreen
      referenceCode={params.ref}
      topicId={params.topic}
      startsWithPrayer={params.pray === "1"}
    />
  );
}
