import type { LocalizedText } from "../text/ui-language";

/** An entry of `content/credits/<name>.ts`. A proper name is a string, and is not translated. */
export interface Credit {
  readonly name: LocalizedText | string;
  readonly licence: LocalizedText | string;
  /** The licensor's required wording, which is never translated. */
  readonly notice?: string;
  /** What the app uses and what it changes. */
  readonly description?: LocalizedText;
  readonly url?: string;
}

export const CREDITS_PATH = "about/credits.data";

export const PUBLIC_DOMAIN: LocalizedText = {
  en: "Public domain",
  ne: "सार्वजनिक डोमेन",
  hi: "सार्वजनिक डोमेन",
};
