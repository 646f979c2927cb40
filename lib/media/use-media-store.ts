import * as v from "valibot";
import { useServices } from "../services/services";
import { createSettingsStore } from "../settings/create-settings-store";
import type { MediaStore, MediaStoreProvider } from "./media-store";

/** `providerId` is the id of the active MediaStoreProvider, or null for none. */
export const useMediaSettings = createSettingsStore(
  "media",
  v.object({ providerId: v.fallback(v.nullable(v.string()), null) }),
);

export function useMediaStoreProvider(): MediaStoreProvider | null {
  const providerId = useMediaSettings((settings) => settings.providerId);
  return useServices().mediaStores.find(({ id }) => id === providerId) ?? null;
}

/** Returns the active MediaStore, or null for none. Its calls reject while access has lapsed. */
export function useMediaStore(): MediaStore | null {
  return useMediaStoreProvider()?.store ?? null;
}
