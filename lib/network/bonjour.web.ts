import type { Announcement, NearbyRoom } from "@worship/core/band/discovery";

// Browsers have neither mDNS nor a local-network permission to query.

export async function isLocalNetworkDenied(): Promise<boolean> {
  return false;
}

export async function publishRoom(_announcement: Announcement): Promise<() => void> {
  return () => undefined;
}

export async function browseRooms(): Promise<NearbyRoom[]> {
  return [];
}
