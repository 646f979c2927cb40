export const UI_LANGUAGES = ["en", "ne", "hi"] as const;
export type UiLanguage = (typeof UI_LANGUAGES)[number];

/** Content in every interface language. */
export type LocalizedText = Readonly<Record<UiLanguage, string>>;

const LANGUAGE_NAMES = new Map([
  ["en", "English"],
  ["ne", "नेपाली"],
  ["hi", "हिन्दी"],
]);

/** Returns a language's name in that language, or `code` itself when it has none here. */
export function getLanguageName(code: string): string {
  return LANGUAGE_NAMES.get(code) ?? code;
}
