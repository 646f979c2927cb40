import type { Reference } from "../../bible/reference";
import { STUDY_SOURCE_NAMES } from "../../study/study-sources";
import type { AnswerBlock } from "../answer";
import { splitReferenceList, type Theme } from "../knowledge";
import { rankMatches } from "../language/lexicon";
import type { Request } from "../request";
import { sortByScore } from "../sort-by-score";
import { decodeReferences } from "./scripture-blocks";
import { describeKeyTerm } from "./study-blocks";

interface Topic {
  readonly name: string;
  readonly references: readonly Reference[];
  readonly credit?: string;
}

const MAX_TOPIC_WORDS = 6;

/** Returns the request's themes, strongest first. What someone feels outranks who it happened to. */
function rankThemes(request: Request): Theme[] {
  // "Is it a sin to …" is not a question about repentance.
  const topicalThemes = request.themes.filter(
    ({ end }) =>
      !request.concepts.some((concept) => concept.value === "debate" && concept.end === end),
  );
  const matches = sortByScore(
    rankMatches(topicalThemes),
    ({ value, weight }) => weight + (value.isFeeling ? 1.5 : 0),
  );
  return matches.map(({ value }) => value);
}

/** Returns the content words as headwords to try: all together, then pairs, then each alone. */
function listHeadwords(request: Request): string[] {
  const faithTokens = request.concepts.flatMap(({ value, start }) =>
    value === "faith" ? request.tokens[start]! : [],
  );
  const tokens = (request.contentTokens.length > 0 ? request.contentTokens : faithTokens).slice(
    0,
    MAX_TOPIC_WORDS,
  );
  const words = tokens.map(({ text }) => text);
  const pairs = words.slice(1).map((word, index) => `${words[index]} ${word}`);
  const singles = sortByScore(tokens, ({ term }) => term.length).flatMap(({ text, forms }) => [
    text,
    ...forms,
  ]);
  return [...new Set([words.join(" "), ...pairs, ...singles])].filter(Boolean);
}

/** Finds passages by the curated themes, else in the topical indexes. */
export async function findTopic(request: Request): Promise<Topic | null> {
  const { sources, language } = request;
  // In "scripture for a widow", "scripture" is what is asked for and not its topic.
  const topicTokens =
    request.hasConcept("bible") && request.contentTokens.length > 0
      ? request.contentTokens
      : request.tokens;
  const incidentalTheme = request.hasConcept("debate")
    ? undefined
    : rankMatches(sources.findThemes(topicTokens, sources.isKnownWord))[0]?.value;
  const [theme = incidentalTheme, secondTheme] = rankThemes(request);
  if (theme) {
    const codes = splitReferenceList(theme.references);
    codes.splice(2, 0, ...splitReferenceList(secondTheme?.references).slice(0, 3));
    // The user's own word may be narrower than the theme, as "brokenhearted" is than comfort.
    const match = request.themes.find(({ value, wordCount }) => value === theme && wordCount === 1);
    const indexed = match && (await sources.study.findTopic(request.tokens[match.start]!.text));
    codes.splice(7, 0, ...(indexed?.source === "openBible" ? indexed.references.slice(0, 3) : []));
    return { name: theme.name[language], references: decodeReferences(codes) };
  }
  for (const name of listHeadwords(request)) {
    const topic = await sources.study.findTopic(name);
    if (topic)
      return {
        name,
        references: decodeReferences(topic.references),
        credit: STUDY_SOURCE_NAMES[topic.source],
      };
  }
  return null;
}

export async function defineTerm(request: Request): Promise<AnswerBlock[]> {
  for (const headword of listHeadwords(request)) {
    const entry = await request.sources.study.findKeyTerm(headword, request.language);
    if (entry) return [describeKeyTerm(entry)];
  }
  return [];
}
