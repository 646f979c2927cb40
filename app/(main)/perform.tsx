export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";
export { PerformanceScreen as default } from "@/src/features/performance/PerformanceScreen";
