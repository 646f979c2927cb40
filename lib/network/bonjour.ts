import { waitForTimeout } from "@worship/core/async/timers";
import {
  type Announcement,
  announcementSchema,
  DISCOVERY_DURATION_MS,
  type NearbyRoom,
} from "@worship/core/band/discovery";
import Zeroconf from "react-native-zeroconf";
import * as v from "valibot";
import { requireLinkedLibrary } from "../device/linked-library";

/** app.json lists `_worshipband._tcp` in NSBonjourServices. */
const SERVICE = { type: "worshipband", protocol: "tcp" };

const zeroconf = requireLinkedLibrary("RNZeroconf", () => new Zeroconf());
// An "error" event without a listener throws. Unicast probing still finds rooms when mDNS fails.
zeroconf?.on("error", () => undefined);

/** Asks for the local-network permission if it is undecided. */
export async function isLocalNetworkDenied(): Promise<boolean> {
  return (await zeroconf?.checkLocalNetworkAccess(SERVICE).catch(() => "unknown")) === "denied";
}

/** Returns a function that withdraws the announcement. */
export async function publishRoom({ name, codePrefix, port }: Announcement): Promise<() => void> {
  if (!zeroconf) return () => undefined;
  const service = await zeroconf.publishService({
    ...SERVICE,
    name: `Worship Music Bible ${codePrefix}`,
    port,
    txt: { name, prefix: codePrefix },
  });
  return () => void zeroconf.unpublishService(service.name).catch(() => undefined);
}

export async function browseRooms(): Promise<NearbyRoom[]> {
  if (!zeroconf) return [];
  zeroconf.scan(SERVICE);
  await waitForTimeout(DISCOVERY_DURATION_MS);
  const services = Object.values(zeroconf.getServices());
  zeroconf.stop();
  // A service that was found but not yet resolved has only a name.
  return services.flatMap(({ ipv4, txt, port }) => {
    const host = ipv4?.[0];
    const announcement = { name: txt?.name ?? "", codePrefix: txt?.prefix, port };
    return host && v.is(announcementSchema, announcement) ? { ...announcement, host } : [];
  });
}
