export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";
export { UsageReportScreen as default } from "@/src/features/history/UsageReportScreen";
