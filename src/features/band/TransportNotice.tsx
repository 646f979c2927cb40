import { useLingui } from "@lingui/react/macro";
import type { Transport } from "@worship/core/band/room-address";
import type { ReactNode } from "react";
import { Button } from "@/src/components/controls/Button";
import { Notice } from "@/src/components/states/Notice";
import { PermissionNotice } from "@/src/components/states/PermissionNotice";
import type { TransportProblem } from "./band-store";
import { retryTransport } from "./use-band-connections";

interface TransportNoticeProps {
  readonly transport: Transport;
  readonly problem: TransportProblem;
}

export function TransportNotice({ transport, problem }: TransportNoticeProps): ReactNode {
  const { t } = useLingui();
  const retryConnection = (): void => retryTransport(transport);
  if (problem === "denied")
    return (
      <PermissionNotice
        message={
          transport === "bluetooth"
            ? t`Allow Bluetooth, so that this phone can reach the band's phones nearby.`
            : t`Allow local network access, so that this phone can reach the band's phones on this Wi-Fi.`
        }
        onRetry={retryConnection}
      />
    );
  const messages: Record<Transport, string> = {
    wifi: t`Wi-Fi sync could not start. Turn on Wi-Fi or your hotspot.`,
    bluetooth:
      problem === "poweredOff"
        ? t`Turn on Bluetooth, then try again.`
        : t`Bluetooth sync could not start on this phone. Use a hotspot instead.`,
    remote: t`Needs connection. Wi-Fi and Bluetooth sync work without the internet.`,
  };
  return (
    <Notice tone="warning" isAnnounced message={messages[transport]}>
      <Button variant="text" label={t`Try again`} onPress={retryConnection} />
    </Notice>
  );
}
