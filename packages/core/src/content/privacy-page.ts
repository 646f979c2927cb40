import type { UiLanguage } from "../text/ui-language";

export interface PrivacySection {
  readonly heading: string;
  readonly paragraphs: readonly string[];
}

/** docs/privacy.md, split by language and heading. */
export type PrivacyPage = Readonly<Record<UiLanguage, readonly PrivacySection[]>>;

export const PRIVACY_PAGE_PATH = "about/privacy.data";
