import { BREAKPOINTS } from "@worship/tokens";
import { useWindowDimensions } from "react-native";

/** Returns whether the window has room for a list beside its detail. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= BREAKPOINTS.wide;
}
