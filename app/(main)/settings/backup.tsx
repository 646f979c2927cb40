export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";
export { BackupScreen as default } from "@/src/features/backup/BackupScreen";
