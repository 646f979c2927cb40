import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { TranslationsScreen } from "@/src/features/bible/translations/TranslationsScreen";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

export default function TranslationsRoute(): ReactNode {
  const { language } = useLocalSearchParams<{ language?: string }>();
  return <TranslationsScreen initialLanguage={language} />;
}
