export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";
export { AnnotationsScreen as default } from "@/src/features/bible/annotations/AnnotationsScreen";
