export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";
export { StageScreen as default } from "@/src/features/stage/StageScreen";
