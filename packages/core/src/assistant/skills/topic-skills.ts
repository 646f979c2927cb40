import type { Reference } from "../../bible/reference";
import { STUDY_SOURCE_NAMES } from "../../study/study-sources";
import { containsDevanagari } from "../../text/devanagari";
import { type AnswerBlock, createTextBlock } from "../answer";
import { splitReferenceList, type Theme } from "../knowledge";
import { rankMatches } from "../language/lexicon";
import { selectQuotedTokens } from "../language/quoted-tokens";
import { sortByScore } from "../sort-by-score";
import type { Request } from "../request";
import { findRememberedVerse, findWording, NO_WORDING, WORDING_QUALITY } from "./find-wording";
import { decodeReferences, listPassages } from "./scripture-blocks";
import type { Skill } from "./skill";
import { presentStory } from "./story-skill";
import { selectExcerpt } from "./study-blocks";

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
    if (entry)
      return [
        {
          type: "text",
          text: `${entry.term}: ${selectExcerpt(entry.text)}`,
          credit: STUDY_SOURCE_NAMES[entry.source],
        },
      ];
  }
  return [];
}

export const findPassagesByTopic: Skill = {
  name: "findPassagesByTopic",
  scoreRequest: ({ hasConcept, themes, contentTokens, passageOrigin, songMentions }) => {
    if (
      passageOrigin === "citation" ||
      (contentTokens.length + themes.length === 0 &&
        !hasConcept("locate") &&
        !(hasConcept("faith") && !passageOrigin))
    )
      return 0;
    if (passageOrigin === "subject" && hasConcept("this")) return 20;
    if (hasConcept("bible"))
      return themes.length > 0 && songMentions.length === 0 && !hasConcept("explain", "apply")
        ? 69
        : 50;
    if (hasConcept("offTopic")) return 0;
    if (
      passageOrigin === "name" ||
      (hasConcept("faith") && hasConcept("locate", "define", "debate"))
    )
      return 40;
    return themes.some(({ value }) => value.isFeeling) ||
      (themes.length > 0 && hasConcept("read", "study"))
      ? 38
      : 20;
  },
  answerRequest: async (request) => {
    const { hasConcept, themes, contentTokens, formatPhrase, passageOrigin } = request;
    const isExplicit = hasConcept("bible");
    const hasOtherWords = request.nonThemeTokens.length > 0;
    const isQuotation = hasConcept("locate")
      ? selectQuotedTokens(request).length > 1
      : contentTokens.length > 1 && (hasOtherWords || !isExplicit || !hasConcept("about"));
    const wording = isQuotation ? await findRememberedVerse(request) : NO_WORDING;
    const listWording = async (): Promise<AnswerBlock[]> => [
      createTextBlock(
        formatPhrase(wording.quality === WORDING_QUALITY.phrase ? "foundWords" : "nearWords"),
      ),
      ...(await listPassages(request, wording.references)),
    ];
    // "The Lord's Prayer" is a passage, although its name holds a theme.
    if (
      passageOrigin === "name" &&
      (themes.length === 0 || (!isExplicit && contentTokens.length <= 2 && !hasConcept("speaker")))
    )
      return presentStory(request, [request.passage!]);
    if (hasConcept("locate") && wording.quality >= WORDING_QUALITY.allWords) return listWording();

    const definition =
      hasConcept("define", "explain", "question") && contentTokens.length <= 2
        ? await defineTerm(request)
        : [];
    const isBiblical = isExplicit || definition.length > 0 || hasConcept("faith");
    const isThemeAlone =
      themes.length > 0 &&
      (!hasOtherWords ||
        request.likelySkill === "findPassagesByTopic" ||
        hasConcept("read", "study", "speaker") ||
        themes.some(({ value, wordCount }) => value.isFeeling || wordCount > 1));
    const isLongPhrase =
      wording.quality === WORDING_QUALITY.phrase &&
      (contentTokens.length > 2 || (isExplicit && themes.length === 0));
    if (
      isLongPhrase ||
      (isBiblical &&
        themes.length === 0 &&
        wording.quality >= WORDING_QUALITY.allWords &&
        !hasConcept("about", "debate"))
    )
      return [...definition, ...(await listWording())];
    if (!isBiblical && !isThemeAlone) return null;

    const asksForSource = isExplicit && isQuotation && hasConcept("locate") && !hasConcept("about");
    const topic = await findTopic(request);
    if (asksForSource && wording.references.length > 0 && themes.length === 0) return listWording();
    if (!topic) {
      const [word] = contentTokens;
      const mentions =
        word && !isQuotation && (request.sources.isKnownWord(word) || containsDevanagari(word.term))
          ? await findWording(request, word.text)
          : wording;
      if (mentions.references.length > 0)
        return [...definition, ...(await listPassages(request, mentions.references))];
      if (definition.length > 0) return definition;
      return isExplicit
        ? { isNoMatch: true, blocks: [createTextBlock(formatPhrase("noVerse"))] }
        : null;
    }
    // A verse that merely has all the words of a situation is no better than the theme's own.
    const describesOneVerse =
      hasConcept("about") &&
      themes.length === 1 &&
      request.nonThemeTokens.every(request.sources.isKnownWord);
    const minWordingQuality =
      WORDING_QUALITY[themes.length > 0 && !describesOneVerse ? "phrase" : "allWords"];
    return [
      ...definition,
      ...(themes.some(({ value }) => value.isFeeling) && !isExplicit
        ? [createTextBlock(formatPhrase("sympathy"))]
        : []),
      ...(hasConcept("debate") ? [createTextBlock(formatPhrase("viewsMayDiffer"))] : []),
      {
        type: "text",
        text: formatPhrase(asksForSource ? "nearWords" : "topicPassages", { topic: topic.name }),
        credit: topic.credit,
      },
      ...(await listPassages(request, [
        ...(asksForSource || wording.quality >= minWordingQuality
          ? wording.references.slice(0, 2)
          : []),
        ...sortByScore(topic.references, ({ book }) => Number(request.books.includes(book))),
      ])),
    ];
  },
};
