import { splitSearchTerms } from "../search/fold-text";
import { addTerms, createTermIndex, scoreDocuments } from "../search/term-index";
import type { HelpTopic } from "./help-topic";

const FIELD_WEIGHTS = { title: 4, keywords: 3, body: 1 };

/** Returns a function that finds the topics matching a query in any language, best first. */
export function createHelpSearch<Topic extends Pick<HelpTopic, "title" | "body" | "keywords">>(
  topics: readonly Topic[],
): (query: string) => readonly Topic[] {
  const index = createTermIndex();
  topics.forEach(({ title, keywords, body }, topicIndex) => {
    addTerms(
      index,
      topicIndex,
      splitSearchTerms(Object.values(title).join(" ")),
      FIELD_WEIGHTS.title,
    );
    addTerms(index, topicIndex, splitSearchTerms(keywords.join(" ")), FIELD_WEIGHTS.keywords);
    addTerms(
      index,
      topicIndex,
      splitSearchTerms(Object.values(body).join(" ")),
      FIELD_WEIGHTS.body,
    );
  });
  return (query) => {
    const queryTerms = splitSearchTerms(query);
    if (queryTerms.length === 0) return topics;
    const scores = scoreDocuments(index, topics.length, queryTerms, true);
    return topics
      .map((topic, topicIndex) => ({ topic, score: scores[topicIndex]! }))
      .filter(({ score }) => score > 0)
      .sort((left, right) => right.score - left.score)
      .map(({ topic }) => topic);
  };
}
