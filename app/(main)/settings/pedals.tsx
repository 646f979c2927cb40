export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";
export { PedalsScreen as default } from "@/src/features/performance/PedalsScreen";
