export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";
export { ChordLibraryScreen as default } from "@/src/features/learn/chords/ChordLibraryScreen";
