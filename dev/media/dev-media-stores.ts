import type { MediaStoreProvider } from "@/lib/media/media-store";
import { localMediaStore } from "./local-media-store";

export const devMediaStores: readonly MediaStoreProvider[] = [
  { id: "local", store: localMediaStore },
];
