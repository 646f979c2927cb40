import { createLazyComponent } from "@/src/components/states/create-lazy-component";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

export default createLazyComponent(
  async () => (await import("@/src/features/learn/chords/ChordLibraryScreen")).ChordLibraryScreen,
);
