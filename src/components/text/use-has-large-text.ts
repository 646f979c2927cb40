import { useWindowDimensions } from "react-native";

const MAX_NORMAL_FONT_SCALE = 1.3;

/** Whether the system's text size is too large for labels to sit side by side on a phone. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_NORMAL_FONT_SCALE;
}
