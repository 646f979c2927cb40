import { lazy, type ReactNode, Suspense, useEffect } from "react";
import type { ExternalScreenProps } from "@/lib/display/external-screen-props";
import { secondWindow } from "@/lib/display/second-window";
import { useAudienceFrame, useAudienceOutput, useOutputStatus } from "./audience-store";
import { AudienceView } from "./AudienceView";
import { useBrowserServer } from "./use-browser-server";

/** The library throws on import when its native side is missing, and the other outputs still work. */
const ExternalScreen = lazy<(props: ExternalScreenProps) => ReactNode>(() =>
  import("@/lib/display/ExternalScreen").then(
    (exports) => ({ default: exports.ExternalScreen }),
    () => ({ default: () => null }),
  ),
);

function setHasExternalDisplay(hasExternalDisplay: boolean): void {
  useOutputStatus.setState({ hasExternalDisplay });
}

/** Feeds this device's outputs from any screen, so that they survive navigation. */
export function AudienceOutputs(): ReactNode {
  const { isOn, isServingBrowsers } = useAudienceOutput();
  const frame = useAudienceFrame();
  useBrowserServer(frame, isOn && isServingBrowsers);
  useEffect(() => {
    if (frame) secondWindow?.sendFrame(frame);
  }, [frame]);
  return (
    <Suspense>
      <ExternalScreen onConnectionChange={setHasExternalDisplay}>
        {isOn && <AudienceView frame={frame} />}
      </ExternalScreen>
    </Suspense>
  );
}
