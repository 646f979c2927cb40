import type { ReactNode } from "react";
import { MannaScreen } from "@/src/features/devotion/manna/MannaScreen";

export { RouteErrorBoundary as ErrorBoundary } from "@/src/components/states/RouteErrorBoundary";

export default function MannaRoute(): ReactNode {
  return <MannaScreen />;
}
