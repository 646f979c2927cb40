import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { secondWindow } from "@/lib/display/second-window";
import { useServices } from "@/lib/services/services";
import { SwitchRow } from "@/src/components/controls/SwitchRow";
import { ListRow } from "@/src/components/layout/ListRow";
import { Notice } from "@/src/components/states/Notice";
import { PermissionNotice } from "@/src/components/states/PermissionNotice";
import { VoiceOverAnnouncement } from "@/src/components/text/VoiceOverAnnouncement";
import {
  showAudienceLyrics,
  stopAudienceOutput,
  useAudienceOutput,
  useOutputStatus,
} from "./audience-store";

interface AudienceControlsProps {
  /** This device's address on the local network, when known. */
  readonly localHost: string | null;
}

export function openAudienceWindow(): void {
  secondWindow?.open("/audience");
}

function BrowserAddress({ localHost }: AudienceControlsProps): ReactNode {
  const { t } = useLingui();
  const { serverPort, serverError } = useOutputStatus();
  if (serverError === "denied")
    return (
      <PermissionNotice
        message={t`Allow local network access, so that a browser on this Wi-Fi can show the words.`}
      />
    );
  if (serverError)
    return (
      <Notice
        tone="warning"
        isAnnounced
        message={t`The page could not be started. Trying again.`}
      />
    );
  if (serverPort === null) return null;
  const pageUrl = `http://${localHost}:${serverPort}`;
  // A string keeps the port free of digit grouping.
  const portSuffix = `:${serverPort}`;
  return (
    <Notice
      message={
        localHost
          ? t`Open ${pageUrl} on the TV or laptop.`
          : t`Join this phone's hotspot on the TV or laptop. Find “Router” or “Gateway” in its Wi-Fi details, and open that address with ${portSuffix} after it.`
      }
    />
  );
}

function ExternalDisplayRow(): ReactNode {
  const { t } = useLingui();
  const hasExternalDisplay = useOutputStatus((status) => status.hasExternalDisplay);
  const statusText = hasExternalDisplay
    ? t`Showing the words`
    : t`Plug in a cable or start screen mirroring.`;
  return (
    <View aria-live="polite">
      <ListRow
        icon={hasExternalDisplay ? "check-circle-outline" : "video-input-hdmi"}
        title={t`TV or projector`}
        subtitle={statusText}
      />
      <VoiceOverAnnouncement text={statusText} />
    </View>
  );
}

/** The audience output's switch, and the ways to put it on a screen. */
export function AudienceControls({ localHost }: AudienceControlsProps): ReactNode {
  const { t } = useLingui();
  const { sockets } = useServices();
  const { isOn, isServingBrowsers } = useAudienceOutput();
  return (
    <>
      <SwitchRow
        icon="projector-screen-outline"
        title={t`Show the words`}
        subtitle={t`Only lyrics and scripture, never chords or notes`}
        value={isOn}
        onChange={(isEnabled) => (isEnabled ? showAudienceLyrics() : stopAudienceOutput())}
      />
      {isOn && secondWindow && (
        <ListRow
          icon="open-in-new"
          title={t`Open the audience window`}
          subtitle={t`Drag it to the projector, then click it to fill the screen.`}
          onPress={openAudienceWindow}
        />
      )}
      {isOn && !secondWindow && <ExternalDisplayRow />}
      {isOn && sockets && (
        <SwitchRow
          icon="web"
          title={t`Any browser on this Wi-Fi`}
          value={isServingBrowsers}
          onChange={(isEnabled) => useAudienceOutput.setState({ isServingBrowsers: isEnabled })}
        />
      )}
      {isOn && isServingBrowsers && <BrowserAddress localHost={localHost} />}
    </>
  );
}
