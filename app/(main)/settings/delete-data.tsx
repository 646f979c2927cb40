export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";
export { DeleteDataScreen as default } from "@/src/features/backup/DeleteDataScreen";
