export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";
export { CreditsScreen as default } from "@/src/features/settings/CreditsScreen";
