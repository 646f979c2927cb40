import type { MediaStoreProvider } from "@/lib/media/media-store";
import { releaseMediaStores } from "@/release/media/chosen-directory";
import { localMediaStore } from "./local-media-store";

export const devMediaStores: readonly MediaStoreProvider[] = [
  ...releaseMediaStores,
  {
    id: "local",
    store: localMediaStore,
    hasAccess: async () => true,
    requestAccess: async () => true,
  },
];
