import type { LocalizedText, UiLanguage } from "../../text/ui-language";
import { BIBLE_PHRASES } from "./bible-phrases";
import { CRISIS_PHRASES } from "./crisis-phrases";
import { GENERAL_PHRASES } from "./general-phrases";
import { MUSIC_PHRASES } from "./music-phrases";
import { SONG_PHRASES } from "./song-phrases";

/** Answers follow the prompt's language, not the interface's, so they do not use Lingui. */
const PHRASES = {
  ...GENERAL_PHRASES,
  ...CRISIS_PHRASES,
  ...BIBLE_PHRASES,
  ...SONG_PHRASES,
  ...MUSIC_PHRASES,
} satisfies Record<string, LocalizedText>;

export type PhraseName = keyof typeof PHRASES;

/** Returns a phrase with each `{name}` replaced from `values`. */
export type PhraseFormatter = (
  name: PhraseName,
  values?: Record<string, string | number>,
) => string;

export function createPhraseFormatter(language: UiLanguage): PhraseFormatter {
  return (name, values = {}) =>
    PHRASES[name][language].replace(/\{(\w+)\}/g, (_, key: string) => String(values[key]));
}
