import { type ReactNode, useEffect } from "react";
import { ExternalScreen } from "@/lib/display/ExternalScreen";
import { secondWindow } from "@/lib/display/second-window";
import { useAudienceFrame, useAudienceOutput, useOutputStatus } from "./audience-store";
import { AudienceView } from "./AudienceView";
import { useBrowserServer } from "./use-browser-server";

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
    <ExternalScreen onConnectionChange={setHasExternalDisplay}>
      {isOn && <AudienceView frame={frame} />}
    </ExternalScreen>
  );
}
