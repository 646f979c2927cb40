export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";
export { LearnScreen as default } from "@/src/features/learn/LearnScreen";
