import type { Sockets } from "@worship/core/network/sockets";
import type { MixerProfile } from "@worship/core/stage/devices";
import { createDriver } from "@worship/core/stage/drivers/create-driver";
import { type MixerSession, openMixerSession } from "@worship/core/stage/mixer/mixer-session";
import { create } from "zustand";
import { markMixerSeen } from "@/lib/stage/device-repository";
import type { Database } from "@/lib/storage/database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { useStageLock } from "../use-stage-lock";

export interface ActiveMixer {
  readonly profile: MixerProfile;
  readonly session: MixerSession;
}

/** The one connected mixer. It stays connected while the user visits other screens. */
export const useActiveMixer = create<ActiveMixer | null>(() => null);

export function disconnectMixer(): void {
  const mixer = useActiveMixer.getState();
  useActiveMixer.setState(null, true);
  mixer?.session.close();
}

/** Returns the session of `profile`, replacing that of any other mixer. */
export function connectMixer(
  sockets: Sockets,
  database: Database,
  profile: MixerProfile,
): MixerSession {
  const activeMixer = useActiveMixer.getState();
  if (activeMixer?.profile.id === profile.id) return activeMixer.session;
  disconnectMixer();
  const session = openMixerSession({
    sockets,
    address: { host: profile.host, port: profile.port },
    driver: createDriver(profile.brand, profile),
    isLocked: useStageLock.getState,
  });
  let wasOnline = false;
  session.watchState(() => {
    const isOnline = session.getState().status === "online";
    if (isOnline !== wasOnline) markMixerSeen(database, profile.id).catch(reportWriteFailure);
    wasOnline = isOnline;
  });
  useActiveMixer.setState({ profile, session }, true);
  return session;
}
