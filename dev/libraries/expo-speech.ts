import type * as Speech from "expo-speech";
import { createStandIn } from "./stand-in";

const VoiceQuality = createStandIn<typeof Speech.VoiceQuality>({
  Default: "Default",
  Enhanced: "Enhanced",
});

/** Google's engine with its two Nepali voices. */
export const expoSpeech = createStandIn<typeof Speech>({
  VoiceQuality,
  getAvailableVoicesAsync: async () => [
    {
      identifier: "ne-np-x-nep-network",
      name: "",
      language: "ne-NP",
      quality: VoiceQuality.Enhanced,
    },
    { identifier: "ne-np-x-nep-local", name: "", language: "ne-NP", quality: VoiceQuality.Default },
  ],
  speak: (_text, options) => void (options?.onDone as (() => void) | undefined)?.(),
  async stop() {},
});
