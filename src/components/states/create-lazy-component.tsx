import { type ComponentType, type ReactNode, useEffect } from "react";
import { create } from "zustand";
import { ErrorState } from "./ErrorState";
import { Skeleton } from "./Skeleton";

/**
 * Returns a component that a browser downloads when it is first shown. Unlike React.lazy it can
 * retry a failed download, and it is not held back by Suspense's 300 ms minimum fallback time.
 */
export function createLazyComponent<Props extends object>(
  importComponent: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const useLoadState = create<{ Component?: ComponentType<Props>; hasFailed?: boolean }>(
    () => ({}),
  );
  const loadComponent = (): Promise<void> =>
    importComponent().then(
      (Component) => useLoadState.setState({ Component }),
      () => useLoadState.setState({ hasFailed: true }),
    );
  return function LazyComponent(props: Props): ReactNode {
    const { Component, hasFailed } = useLoadState();
    useEffect(() => {
      if (!Component) void loadComponent();
    }, [Component]);
    if (Component) return <Component {...props} />;
    return hasFailed ? <ErrorState onRetry={loadComponent} /> : <Skeleton />;
  };
}
