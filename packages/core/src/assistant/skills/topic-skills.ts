import { containsDevanagari } from "../../text/devanagari";
import { type AnswerBlock, createTextBlock } from "../answer";
import { selectQuotedTokens } from "../language/quoted-tokens";
import { sortByScore } from "../sort-by-score";
import { defineTerm, findTopic } from "./find-topic";
import { findRememberedVerse, findWording, NO_WORDING, WORDING_QUALITY } from "./find-wording";
import { listPassages } from "./scripture-blocks";
import type { Skill } from "./skill";
import { presentStory } from "./story-skill";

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
