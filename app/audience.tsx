export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";
export { AudienceWindowScreen as default } from "@/src/features/audience/AudienceWindowScreen";
