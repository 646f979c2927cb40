import { useServices } from "../services/services";
import { useSettings } from "../settings/use-settings";
import type { MediaStore } from "./media-store";

/** Returns the active MediaStore, or null when the user has chosen none. */
export function useMediaStore(): MediaStore | null {
  const mediaStoreId = useSettings((settings) => settings.mediaStoreId);
  return useServices().mediaStores.find(({ id }) => id === mediaStoreId)?.store ?? null;
}
