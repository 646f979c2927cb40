export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";
export { DecksScreen as default } from "@/src/features/learn/flashcards/DecksScreen";
