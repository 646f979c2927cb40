export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";
export { LibraryScreen as default } from "@/src/features/library/LibraryScreen";
