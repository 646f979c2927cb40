export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";
export { SettingsScreen as default } from "@/src/features/settings/SettingsScreen";
