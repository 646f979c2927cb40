import { type ReactNode, useEffect } from "react";
import ExternalDisplay, { useExternalDisplay } from "react-native-external-display";
import type { ExternalScreenProps } from "./external-screen-props";

/** Renders `children` on the first connected external display. Without them the system mirrors. */
export function ExternalScreen({ onConnectionChange, children }: ExternalScreenProps): ReactNode {
  const [screenId] = Object.keys(useExternalDisplay());
  const isConnected = screenId !== undefined;
  useEffect(() => {
    onConnectionChange(isConnected);
    return () => onConnectionChange(false);
  }, [isConnected, onConnectionChange]);
  if (!isConnected || !children) return null;
  // A replugged display has a new id, and its native window cannot be reused.
  return (
    <ExternalDisplay key={screenId} screen={screenId} pointerEvents="none">
      {children}
    </ExternalDisplay>
  );
}
