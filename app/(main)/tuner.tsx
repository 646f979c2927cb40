export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";
export { TunerScreen as default } from "@/src/features/tuner/TunerScreen";
