import { useLingui } from "@lingui/react/macro";
import type { MixerProfile, StageDevices } from "@worship/core/stage/devices";
import { MIXER_BRANDS } from "@worship/core/stage/mixer/brands";
import { type ReactNode, useState } from "react";
import { formatDate } from "@/lib/i18n/format-date";
import { useServices } from "@/lib/services/services";
import { useDatabase } from "@/lib/storage/use-database";
import { Button } from "@/src/components/controls/Button";
import { ScrollContent } from "@/src/components/layout/ScrollContent";
import { Section } from "@/src/components/layout/Section";
import { EmptyState } from "@/src/components/states/EmptyState";
import { EditableRow } from "../controls/EditableRow";
import { NoSocketsState } from "../NetworkStates";
import { useStageLock } from "../use-stage-lock";
import { connectMixer, useActiveMixer } from "./active-mixer";
import { MixerConsole } from "./MixerConsole";
import { MixerFormSheet } from "./MixerFormSheet";

export function MixerPanel({ devices: { mixers } }: { devices: StageDevices }): ReactNode {
  const { t, i18n } = useLingui();
  const { sockets } = useServices();
  const database = useDatabase();
  const mixer = useActiveMixer();
  const [editing, setEditing] = useState<{ profile?: MixerProfile } | null>(null);
  if (!sockets) return <NoSocketsState />;

  const openMixer = (profile: MixerProfile): void => {
    useStageLock.setState(true);
    connectMixer(sockets, database, profile);
  };
  const describeProfile = ({ brand, host, lastSeen }: MixerProfile): string => {
    const date = lastSeen && formatDate(i18n, new Date(lastSeen));
    return `${MIXER_BRANDS[brand].label}\n${host} · ${date ? t`Last seen ${date}` : t`Never seen`}`;
  };

  return (
    <>
      {mixer && (
        <MixerConsole
          key={mixer.profile.id}
          mixer={mixer}
          onEdit={() => setEditing({ profile: mixers.find(({ id }) => id === mixer.profile.id) })}
        />
      )}
      {!mixer && mixers.length === 0 && (
        <EmptyState
          icon="tune-vertical"
          title={t`Mix from any seat`}
          message={t`Join the mixer's Wi-Fi and add its address. Behringer, Midas, Allen & Heath, Yamaha, Soundcraft and PreSonus mixers are supported.`}
        >
          <Button icon="plus" label={t`Add mixer`} onPress={() => setEditing({})} />
        </EmptyState>
      )}
      {!mixer && mixers.length > 0 && (
        <ScrollContent>
          <Section title={t`Tap a mixer to connect`}>
            {mixers.map((profile) => (
              <EditableRow
                key={profile.id}
                icon="tune-vertical"
                title={profile.name}
                subtitle={describeProfile(profile)}
                onPress={() => openMixer(profile)}
                onEdit={() => setEditing({ profile })}
              />
            ))}
          </Section>
          <Button variant="tonal" icon="plus" label={t`Add mixer`} onPress={() => setEditing({})} />
        </ScrollContent>
      )}
      {editing && (
        <MixerFormSheet
          profile={editing.profile}
          onSaved={openMixer}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
