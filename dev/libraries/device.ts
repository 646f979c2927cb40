import { randomFillSync, randomUUID } from "node:crypto";
import type { Asset } from "expo-asset";
import type * as Crypto from "expo-crypto";
import type * as Haptics from "expo-haptics";
import type { Locale } from "expo-localization";
import { createStandIn } from "./stand-in";

export const ASSET_URI = "file:///cache/asset";
export const PRINTED_PDF_URI = "file:///cache/print.pdf";

export const asset: Asset = createStandIn({
  name: "john",
  localUri: ASSET_URI,
  downloadAsync: async () => asset,
});

export const expoAsset = createStandIn<typeof import("expo-asset")>({
  Asset: createStandIn<typeof Asset>({ fromModule: () => asset }),
});

export const expoCrypto = createStandIn<typeof Crypto>({
  CryptoDigestAlgorithm: createStandIn<typeof Crypto.CryptoDigestAlgorithm>({ SHA256: "SHA-256" }),
  digest: (algorithm, bytes) => crypto.subtle.digest(algorithm, bytes),
  randomUUID,
  getRandomValues: (values) => randomFillSync(values),
});

export const expoHaptics = createStandIn<typeof Haptics>({
  ImpactFeedbackStyle: createStandIn<typeof Haptics.ImpactFeedbackStyle>({ Light: "light" }),
  async impactAsync() {},
});

export const expoKeepAwake = createStandIn<typeof import("expo-keep-awake")>({
  async activateKeepAwakeAsync() {},
  async deactivateKeepAwake() {},
});

export const keyListener = { startListening(): void {}, stopListening(): void {} };

export const expoKeyEvent = createStandIn<typeof import("expo-key-event")>({
  useKeyEventListener: () => keyListener,
});

export function createLocale(languageCode: string | null): Locale {
  return createStandIn({ languageCode });
}

export const expoLocalization = createStandIn<typeof import("expo-localization")>({
  getLocales: () => [createLocale("en")],
});

export const expoPrint = createStandIn<typeof import("expo-print")>({
  async printAsync() {},
  printToFileAsync: async () => ({ uri: PRINTED_PDF_URI, numberOfPages: 1 }),
});

export const expoSharing = createStandIn<typeof import("expo-sharing")>({
  async shareAsync() {},
  getSharedPayloads: () => [],
  clearSharedPayloads() {},
});
