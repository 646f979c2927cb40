export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";
export { HelpScreen as default } from "@/src/features/help/HelpScreen";
