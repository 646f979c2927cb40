import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { View, type ViewProps } from "react-native";
import { create } from "zustand";

/** The total height of the bars on the focused screen, without the safe-area inset. */
export const useBottomBarsHeight = create<number>(() => 0);

/** Wraps controls fixed to the bottom of a screen, so that toasts stay above them. */
export function BottomBar(props: Omit<ViewProps, "onLayout">): ReactNode {
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (!isFocused) return;
    useBottomBarsHeight.setState((total) => total + height);
    return () => useBottomBarsHeight.setState((total) => total - height);
  }, [isFocused, height]);
  return (
    <View
      {...props}
      onLayout={({ nativeEvent }) => setHeight(Math.round(nativeEvent.layout.height))}
    />
  );
}
