import type { Page } from "@playwright/test";

export const UTTERANCE_MS = 7000;

/** Headless Chromium has no voices, so this replaces speechSynthesis. Each utterance takes UTTERANCE_MS. */
export async function installFakeSpeech(page: Page, languages: string[]): Promise<void> {
  await page.addInitScript(
    ([languages, utteranceMs]) => {
      let endTimer;
      const synthesis = {
        speaking: false,
        utterances: [],
        getVoices: () =>
          languages.map((lang) => ({ lang, name: lang, voiceURI: lang, localService: true })),
        speak(utterance) {
          synthesis.speaking = true;
          synthesis.utterances.push({
            text: utterance.text,
            voice: utterance.voice.name,
            rate: utterance.rate,
          });
          endTimer = setTimeout(() => {
            synthesis.speaking = false;
            utterance.onend({});
          }, utteranceMs);
        },
        cancel() {
          synthesis.speaking = false;
          clearTimeout(endTimer);
        },
      };
      Object.defineProperty(window, "speechSynthesis", { value: synthesis });
      window.SpeechSynthesisUtterance = class {};
    },
    [languages, UTTERANCE_MS] as const,
  );
}

export function getSpeechState(page: Page) {
  return page.evaluate(() => ({
    isSpeaking: speechSynthesis.speaking,
    lastUtterance: speechSynthesis.utterances.at(-1),
  }));
}
