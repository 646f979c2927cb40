import { normalizeLanguageCode } from "@worship/core/bible/online/language-codes";
import type { SpeechEngine } from "@worship/core/bible/read-aloud";
import * as Speech from "expo-speech";
import { Platform } from "react-native";
import { useBibleSettings } from "./use-bible-settings";

export type Voice = Speech.Voice & Partial<Speech.WebVoice>;

/** A browser without voices never answers. A phone's speech engine can take seconds to start. */
const VOICE_LIST_TIMEOUT_MS = Platform.OS === "web" ? 1500 : 10_000;

/** Apple's sound-effect and legacy voices, which are listed before the natural ones. */
const NOVELTY_VOICE_PATTERN = /^com\.apple\.(speech\.synthesis|eloquence)/;

let knownVoices: readonly Voice[] = [];

function rankVoice({ identifier, quality, isDefault }: Voice): number {
  if (NOVELTY_VOICE_PATTERN.test(identifier)) return 2;
  return isDefault || quality === Speech.VoiceQuality.Enhanced ? 0 : 1;
}

/** Lists the voices that work without a network, best first. */
export async function loadVoices(): Promise<readonly Voice[]> {
  const timeout = new Promise<Voice[]>((resolve) =>
    setTimeout(() => resolve([]), VOICE_LIST_TIMEOUT_MS),
  );
  // A device without a speech engine rejects, which to the user is the same as having no voice.
  const voices: Voice[] = await Promise.race([
    Speech.getAvailableVoicesAsync().catch(() => []),
    timeout,
  ]);
  knownVoices = voices
    .filter(
      ({ identifier, localService }) => localService !== false && !identifier.endsWith("-network"),
    )
    .sort((left, right) => rankVoice(left) - rankVoice(right));
  return knownVoices;
}

export function filterVoicesByLanguage(voices: readonly Voice[], language: string): Voice[] {
  return voices.filter((voice) => normalizeLanguageCode(voice.language) === language);
}

/** Selects the voice `preferredId`, else the best one for `language`. */
export function selectVoice(
  voices: readonly Voice[],
  language: string,
  preferredId: string | undefined,
): Voice | undefined {
  return (
    voices.find(({ identifier }) => identifier === preferredId) ??
    filterVoicesByLanguage(voices, language)[0]
  );
}

/** Returns the voice that reads `language`, among those of the last loadVoices call. */
export function getActiveVoice(language: string): Voice | undefined {
  return selectVoice(
    knownVoices,
    language,
    useBibleSettings.getState().voiceIdsByLanguage[language],
  );
}

export const speechEngine: SpeechEngine = {
  speakText: (text, language) =>
    new Promise((resolve, reject) => {
      // Without a voice id, Android silently reads a missing language in its default one.
      const voice = getActiveVoice(language);
      if (!voice) throw new Error(`No voice is installed for language "${language}"`);
      Speech.speak(text, {
        voice: voice.identifier,
        language: voice.language,
        rate: useBibleSettings.getState().speechRate,
        useApplicationAudioSession: true,
        onDone: () => resolve(true),
        onStopped: () => resolve(false),
        onError: reject,
      });
    }),
  stopSpeech: () => void Speech.stop().catch(() => undefined),
};
