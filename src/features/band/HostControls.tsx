import { useLingui } from "@lingui/react/macro";
import { formatRoomAddress, type Transport } from "@worship/core/band/room-address";
import { Fragment, type ReactNode } from "react";
import { SwitchRow } from "@/src/components/controls/SwitchRow";
import { ListRow } from "@/src/components/layout/ListRow";
import { createLazyComponent } from "@/src/components/states/create-lazy-component";
import { Notice } from "@/src/components/states/Notice";
import type { IconName } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";
import {
  setTransportHosted,
  type TransportProblem,
  useBandSession,
  useHostStatus,
} from "./band-store";
import { MemberList } from "./MemberList";
import { TransportNotice } from "./TransportNotice";
import { useHostAddress, useTransports } from "./use-transports";

const RoomInvitation = createLazyComponent(
  async () => (await import("./RoomInvitation")).RoomInvitation,
);

/** The leader's band panel. `onShareSet` is absent when no setlist is being performed. */
export function HostControls({ onShareSet }: { onShareSet?: () => void }): ReactNode {
  const { t } = useLingui();
  const transports = useTransports();
  const hosting = useBandSession((session) => session.hosting);
  const hostStatus = useHostStatus();
  const host = useHostAddress();
  const { port, members, hasIncompatiblePeer } = hostStatus;
  const isHosted = (transport: Transport): boolean =>
    hosting?.transports.includes(transport) ?? false;
  const getProblem = (transport: Transport): TransportProblem | null => {
    const status = hostStatus[transport] ?? "starting";
    return status === "starting" || status === "ready" ? null : status;
  };
  const rows: Record<Transport, { icon: IconName; title: string; subtitle: string }> = {
    wifi: { icon: "wifi", title: t`Host on Wi-Fi or hotspot`, subtitle: t`Needs no internet` },
    bluetooth: { icon: "bluetooth", title: t`Host over Bluetooth`, subtitle: t`For a few phones` },
    remote: { icon: "earth", title: t`Host over the internet`, subtitle: t`When you are apart` },
  };
  const invitationTransport = hosting?.transports.find((transport) => !getProblem(transport));
  const remoteCode = hosting?.remoteCode;
  const invitationCode = invitationTransport === "remote" ? remoteCode : hosting?.code;

  return (
    <>
      {hasIncompatiblePeer && (
        <Notice tone="error" message={t`Someone could not join. Update the app on both phones.`} />
      )}
      {invitationTransport && invitationCode && (
        <RoomInvitation
          code={invitationCode}
          transport={invitationTransport}
          address={isHosted("wifi") && host && port ? formatRoomAddress({ host, port }) : null}
        />
      )}
      {transports.map((transport) => {
        const problem = getProblem(transport);
        return (
          <Fragment key={transport}>
            <SwitchRow
              {...rows[transport]}
              value={isHosted(transport)}
              onChange={(isEnabled) => setTransportHosted(transport, isEnabled)}
            />
            {isHosted(transport) && problem && (
              <TransportNotice transport={transport} problem={problem} />
            )}
          </Fragment>
        );
      })}
      {!transports.includes("wifi") && (
        <Text variant="supporting" color="textMuted">
          {t`Wi-Fi and Bluetooth sync need the phone app.`}
        </Text>
      )}
      {isHosted("remote") && remoteCode !== invitationCode && (
        <Notice message={t`Over the internet, the code is ${remoteCode}.`} />
      )}
      {isHosted("remote") && onShareSet && (
        <ListRow
          icon="share-variant-outline"
          title={t`Share the set`}
          subtitle={t`Members who join over the internet need this file.`}
          onPress={onShareSet}
        />
      )}
      {hosting && <MemberList members={members} isRemote={isHosted("remote")} />}
    </>
  );
}
