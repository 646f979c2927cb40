export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";
export { TabsLayout as default } from "@/src/features/shell/TabsLayout";
