import { createContext, use } from "react";
import type { FirebaseSettings } from "../cloud/firebase-settings";
import type { MediaStoreProvider } from "../media/media-store";
import type { SqlConnection } from "../storage/database";

/** What an entry point hands to the app. */
export interface Services {
  readonly openConnection: () => Promise<SqlConnection>;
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
