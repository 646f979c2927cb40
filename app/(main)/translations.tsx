import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { createLazyComponent } from "@/src/components/states/create-lazy-component";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

const TranslationsScreen = createLazyComponent(
  async () =>
    (await import("@/src/features/bible/translations/TranslationsScreen")).TranslationsScreen,
);

export default function TranslationsRoute(): ReactNode {
  const { language } = useLocalSearchParams<{ language?: string }>();
  return <TranslationsScreen initialLanguage={language} />;
}
