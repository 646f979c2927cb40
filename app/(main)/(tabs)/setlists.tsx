export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";
export { SetlistsScreen as default } from "@/src/features/setlists/SetlistsScreen";
