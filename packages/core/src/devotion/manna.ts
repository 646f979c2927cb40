import type { ContentReader } from "../content/content-reader";
import { splitSearchTerms } from "../search/fold-text";
import { addTerms, createTermIndex, scoreDocuments } from "../search/term-index";
import type { LocalizedText } from "../text/ui-language";

export const MANNA_GROUPS = ["hardship", "promises", "living", "worship"] as const;
type MannaGroup = (typeof MANNA_GROUPS)[number];

export interface MannaTopic {
  readonly id: string;
  readonly group: MannaGroup;
  readonly name: LocalizedText;
  /** Lower-case synonyms in English, Nepali, Hindi and romanised forms. Some have several words. */
  readonly keywords: readonly string[];
  /** Written like `"JHN 3:16"`, most fitting first. */
  readonly references: readonly string[];
}

export const MANNA_TOPICS_PATH = "devotion/manna.data";

const FIELD_WEIGHTS = { name: 4, keywords: 3 };

export function loadMannaTopics(content: ContentReader): Promise<MannaTopic[]> {
  return content.readJson(MANNA_TOPICS_PATH);
}

/** Returns a function that finds topics by a word or a short phrase in any language, best first. */
export function createMannaSearch(topics: readonly MannaTopic[]): (query: string) => MannaTopic[] {
  const index = createTermIndex();
  topics.forEach(({ name, keywords }, topicIndex) => {
    addTerms(index, topicIndex, Object.values(name).flatMap(splitSearchTerms), FIELD_WEIGHTS.name);
    addTerms(index, topicIndex, keywords.flatMap(splitSearchTerms), FIELD_WEIGHTS.keywords);
  });

  function rankTopics(queryTerms: string[], allowTypos: boolean): MannaTopic[] {
    const scores = scoreDocuments(index, topics.length, queryTerms, allowTypos);
    return topics
      .map((topic, topicIndex) => ({ topic, score: scores[topicIndex]! }))
      .filter(({ score }) => score > 0)
      .sort((left, right) => right.score - left.score)
      .map(({ topic }) => topic);
  }

  /** Finds a whole name or keyword inside a sentence such as "I feel so lonely". */
  function findMentionedTopics(queryTerms: string[]): MannaTopic[] {
    const sentence = ` ${queryTerms.join(" ")} `;
    return topics.filter(({ name, keywords }) =>
      [...Object.values(name), ...keywords].some((phrase) =>
        sentence.includes(` ${splitSearchTerms(phrase).join(" ")} `),
      ),
    );
  }

  return (query) => {
    const queryTerms = splitSearchTerms(query);
    const rankedTopics = rankTopics(queryTerms, false);
    if (rankedTopics.length > 0) return rankedTopics;
    const mentionedTopics = findMentionedTopics(queryTerms);
    return mentionedTopics.length > 0 ? mentionedTopics : rankTopics(queryTerms, true);
  };
}
