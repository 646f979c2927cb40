export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";
export { DatabaseLayout as default } from "@/src/features/shell/DatabaseLayout";

/** A screen opened by a link gets the tabs beneath it, so that Back has somewhere to go. */
export const unstable_settings = { anchor: "(tabs)" };
