export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";
export { ImportScreen as default } from "@/src/features/import/ImportScreen";
