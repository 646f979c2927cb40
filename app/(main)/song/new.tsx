export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";
export { NewSongScreen as default } from "@/src/features/library/NewSongScreen";
