export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";
export { CorrectionsScreen as default } from "@/src/features/import/CorrectionsScreen";
