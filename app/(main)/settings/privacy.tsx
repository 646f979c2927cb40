export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";
export { PrivacyScreen as default } from "@/src/features/settings/PrivacyScreen";
