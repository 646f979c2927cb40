export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";
export { NotFoundScreen as default } from "@/src/features/shell/NotFoundScreen";
