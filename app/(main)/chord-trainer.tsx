export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";
export { ChordTrainerScreen as default } from "@/src/features/learn/trainer/ChordTrainerScreen";
