import type { Sockets } from "@worship/core/network/sockets";
import { createContext, use } from "react";
import type { AudioService } from "../audio/audio-service";
import type { BibleEndpoints } from "../bible/bible-endpoints";
import type { FirebaseSettings } from "../cloud/firebase-settings";
import type { MediaStoreProvider } from "../media/media-store";
import type { SqlConnection } from "../storage/database";

/** What an entry point hands to the app. */
export interface Services {
  readonly openConnection: () => Promise<SqlConnection>;
  readonly audio: AudioService;
  /** Null where the platform has no raw sockets. */
  readonly sockets: Sockets | null;
  readonly bibleEndpoints: BibleEndpoints;
  readonly mediaStores: readonly MediaStoreProvider[];
  /** Null when the build has no Firebase project, which leaves the app fully local. */
  readonly firebase: FirebaseSettings | null;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices was called outside ServicesContext");
  return services;
}
