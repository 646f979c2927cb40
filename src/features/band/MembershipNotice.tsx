import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { Notice } from "@/src/components/states/Notice";
import { useBandSession, useJoinedRoom } from "./band-store";
import { TransportNotice } from "./TransportNotice";

/** Explains why this device is not in its room. Renders nothing while it is. */
export function MembershipNotice(): ReactNode {
  const { t } = useLingui();
  const transport = useBandSession(({ membership }) => membership?.transport);
  const status = useJoinedRoom((room) => room.status);
  const problem = useJoinedRoom((room) => room.problem);
  if (!transport) return null;
  if (problem) return <TransportNotice transport={transport} problem={problem} />;
  if (status === "incompatible")
    return (
      <Notice
        tone="error"
        message={t`The leader has another version. Update the app on both phones.`}
      />
    );
  if (status !== "unreachable") return null;
  if (transport === "remote") return <TransportNotice transport="remote" problem="unavailable" />;
  return (
    <Notice
      tone="warning"
      isAnnounced
      message={
        transport === "wifi"
          ? t`Still looking. Check the code, and join the leader's hotspot or Wi-Fi. If it has no internet, turn off mobile data.`
          : t`Still looking. Move closer, and ask the leader to host over Bluetooth.`
      }
    />
  );
}
