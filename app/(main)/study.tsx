import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { StudyScreen } from "@/src/features/devotion/study/StudyScreen";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

export default function StudyRoute(): ReactNode {
  const { ref: referenceCode = "" } = useLocalSearchParams<{ ref?: string }>();
  return <StudyScreen referenceCode={referenceCode} />;
}
