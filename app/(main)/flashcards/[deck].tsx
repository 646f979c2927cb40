import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { StudyScreen } from "@/src/features/learn/flashcards/StudyScreen";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

export default function StudyRoute(): ReactNode {
  const { deck } = useLocalSearchParams<{ deck: string }>();
  return <StudyScreen deckId={deck} />;
}
