import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  type DisplayInfo,
  externalDisplayModule,
  ExternalDisplayView,
} from "@/modules/external-display";
import type { ExternalScreenProps } from "./external-screen-props";

function useExternalDisplay(): DisplayInfo | null {
  const [display, setDisplay] = useState<DisplayInfo | null>(null);
  useEffect(() => {
    function refreshDisplay(): void {
      externalDisplayModule?.getDisplay().then(setDisplay, () => setDisplay(null));
    }
    const subscription = externalDisplayModule?.addListener("onDisplayChange", refreshDisplay);
    refreshDisplay();
    return () => subscription?.remove();
  }, []);
  return display;
}

/** Renders `children` on the first connected external display. Without them the system mirrors. */
export function ExternalScreen({ onConnectionChange, children }: ExternalScreenProps): ReactNode {
  const display = useExternalDisplay();
  const isConnected = Boolean(display);
  useEffect(() => {
    onConnectionChange(isConnected);
    return () => onConnectionChange(false);
  }, [isConnected, onConnectionChange]);
  if (!display || !children || !ExternalDisplayView) return null;
  const { id, width, height } = display;
  // A replugged or resized display needs a new native window.
  return (
    <ExternalDisplayView key={[id, width, height].join()} displayId={id} style={styles.host}>
      <View
        collapsable={false}
        pointerEvents="none"
        style={{ position: "absolute", width, height }}
      >
        {children}
      </View>
    </ExternalDisplayView>
  );
}

const styles = StyleSheet.create({
  /** The host stays on the phone's screen, where it must take no space and no touches. */
  host: { position: "absolute", width: 0, height: 0 },
});
