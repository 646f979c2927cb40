import { useDeferredValue } from "react";

/** False in a component's first render, and true from the background render that follows it. */
export function useHasPainted(): boolean {
  return useDeferredValue(true, false);
}
