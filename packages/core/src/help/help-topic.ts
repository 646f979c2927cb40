import type { ContentReader } from "../content/content-reader";
import type { LocalizedText } from "../text/ui-language";

/** One article of the in-app help. */
export interface HelpTopic {
  readonly id: string;
  /** The route that opens the feature, such as `"/import"`. */
  readonly route: string;
  readonly title: LocalizedText;
  /** Plain text; a blank line separates paragraphs. */
  readonly body: LocalizedText;
  /** Further search terms in any language, including romanised Nepali and Hindi. */
  readonly keywords: readonly string[];
}

export const HELP_SECTIONS = [
  "library",
  "setlists",
  "performance",
  "bible",
  "learn",
  "stage",
  "general",
] as const;
export type HelpSection = (typeof HELP_SECTIONS)[number];

export interface SectionedHelpTopic extends HelpTopic {
  readonly section: HelpSection;
}

export const HELP_TOPICS_PATH = "help/topics.data";

export function loadHelpTopics(content: ContentReader): Promise<SectionedHelpTopic[]> {
  return content.readJson(HELP_TOPICS_PATH);
}
