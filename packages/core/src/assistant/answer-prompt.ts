import { encodeReference } from "../bible/reference";
import { type Answer, type AnswerBlock, createTextBlock, selectBlocks } from "./answer";
import { answerCrisis } from "./crisis/answer-crisis";
import { sortByScore } from "./sort-by-score";
import { rankSkills } from "./intent/rank-skills";
import { isFunctionWord } from "./language/function-words";
import { selectQuotedTokens } from "./language/quoted-tokens";
import { parseRequest, type Request, type RequestContext } from "./request";
import { describeUnresolved } from "./skills/scripture-blocks";
import { findWording, WORDING_QUALITY } from "./skills/topic-skills";
import type { Sources } from "./sources";
import type { Subject } from "./subject";
import { listSuggestions } from "./suggestions";
import type { UserData } from "./user-data";

export interface Turn {
  readonly prompt: string;
  readonly subject: Subject | null;
  readonly previousAnswer: Answer | null;
  readonly sources: Sources;
  readonly userData: UserData;
}

export interface GroundedAnswer {
  readonly answer: Answer;
  readonly request: Request;
  /** Goes before the answer of any engine: a word of care when the prompt may hint at a crisis. */
  readonly preface?: readonly AnswerBlock[];
}

/** Skills whose request a short follow-up adds a condition to. */
const REFINABLE_SKILLS = [
  "proposeSet",
  "searchSongs",
  "suggestNextSong",
  "suggestReadingPlan",
  "planEarTraining",
  "showChordDiagrams",
  "calculateTheory",
  "calculateCapo",
];
/** A prompt that scores this much is a new request, whatever came before it. */
const STANDALONE_SCORE = 70;
/** Below this score, a skill is only a guess. */
const CONFIDENT_SCORE = 55;
const MAX_TITLE_WORDS = 4;
const MAX_FOLLOW_UP_WORDS = 8;
const RESIZE_FACTOR = 0.25;

/** Combines "make it 30 minutes" or "what about D" with the previous request. Null for a new request. */
function mergeFollowUp(request: Request, previous: Answer, context: RequestContext): string | null {
  const { prompt, tokens, chords, citations, contentTokens, themes, hasConcept } = request;
  if (tokens.length > MAX_FOLLOW_UP_WORDS || contentTokens.length > themes.length) return null;
  const earlier = parseRequest(previous.prompt, context);
  const replaceRange = (startIndex: number, endIndex: number | undefined, text: string): string =>
    `${previous.prompt.slice(0, startIndex)}${text} ${previous.prompt.slice(endIndex ?? Infinity)}`;
  const isElliptical = request.concepts.every(({ value }) =>
    ["followUp", "about", "what"].includes(value),
  );

  const [citation] = citations;
  const [earlierCitation] = earlier.citations;
  if (citation)
    return earlierCitation && isElliptical && hasConcept("followUp")
      ? replaceRange(earlierCitation.startIndex, earlierCitation.endIndex, citation.label)
      : null;
  if (
    !REFINABLE_SKILLS.includes(previous.skill) ||
    hasConcept("bible", "greeting", "offTopic", "define", "how", "explain")
  )
    return null;
  const earlierChord = earlier.chords.at(-1);
  if (chords.length === 1 && earlierChord && isElliptical) {
    const chordText = tokens
      .slice(chords[0]!.start, chords[0]!.end)
      .map(({ text }) => text)
      .join(" ");
    return replaceRange(
      earlier.tokens[earlierChord.start]!.offset,
      earlier.tokens[earlierChord.end]?.offset,
      chordText,
    );
  }
  const isMarked = hasConcept(
    "followUp",
    "negationBefore",
    "negationAfter",
    "include",
    "shorter",
    "longer",
  );
  if (
    !isMarked &&
    (request.songMentions.length > 0 ||
      rankSkills(request).some(({ score }) => score >= STANDALONE_SCORE))
  )
    return null;
  const { minutes } = earlier.quantities;
  if (minutes && hasConcept("shorter", "longer") && request.quantities.minutes === null)
    return `${Math.round(minutes * (1 + (hasConcept("shorter") ? -RESIZE_FACTOR : RESIZE_FACTOR)))} min. ${previous.prompt}`;
  // The first quantity of each kind wins, so the new words come first.
  return `${prompt}. ${previous.prompt}`;
}

/** Finds the passage of "what does iron sharpens iron mean" from its words. */
async function resolveQuotedPassage(request: Request): Promise<Request> {
  const { passage, songMentions, books, hasConcept } = request;
  if (passage || songMentions.length + books.length > 0 || !hasConcept("explain", "background"))
    return request;
  const words = selectQuotedTokens(request).map(({ text }) => text);
  if (words.length < 3 || request.contentTokens.length === 0) return request;
  const { quality, references } = await findWording(request, words.join(" "));
  return quality === WORDING_QUALITY.phrase
    ? { ...request, passage: references[0]!, passageOrigin: "name" }
    : request;
}

function findAnswerSubject(request: Request, blocks: readonly AnswerBlock[]): Subject | null {
  const { passage, passageOrigin, songMentions } = request;
  if (passage && passageOrigin !== "subject")
    return { type: "passage", id: encodeReference(passage) };
  if (songMentions[0]) return { type: "song", id: songMentions[0].song.id };
  if (passage || request.song || request.setlist) return null;
  const song = selectBlocks(blocks, "songs")[0]?.songs[0];
  const quote = selectBlocks(blocks, "quote")[0];
  if (song) return { type: "song", id: song.id };
  return quote ? { type: "passage", id: quote.reference } : null;
}

function createRequestContext(turn: Turn, language?: Answer["language"]): RequestContext {
  const { subject, previousAnswer, sources, userData } = turn;
  return {
    sources,
    userData,
    subjects: [previousAnswer?.subject, subject].flatMap((candidate) => candidate ?? []),
    fallbackLanguage: previousAnswer?.language ?? userData.uiLanguage,
    language,
  };
}

/** Returns the parsed request with nothing retrieved. It reads no file. */
export function createEmptyAnswer(turn: Turn): GroundedAnswer {
  const request = parseRequest(turn.prompt, createRequestContext(turn));
  const { language, prompt } = request;
  return { request, answer: { skill: "decline", language, prompt, blocks: [], subject: null } };
}

/** Answers from the device's own sources. `language` overrides the one detected in the prompt. */
export async function answerPrompt(
  turn: Turn,
  language?: Answer["language"],
): Promise<GroundedAnswer> {
  const { subject, previousAnswer, sources, userData } = turn;
  const context = createRequestContext(turn, language);
  const ownRequest = parseRequest(turn.prompt, context);
  const crisis = answerCrisis(turn.prompt, userData.uiLanguage, sources.isKnownWord);
  const followsCrisis = previousAnswer?.skill === "crisis";
  if (crisis && (!crisis.isAmbiguous || followsCrisis))
    return { answer: crisis.answer, request: ownRequest };

  const mergedPrompt = previousAnswer && mergeFollowUp(ownRequest, previousAnswer, context);
  const request = mergedPrompt
    ? parseRequest(mergedPrompt, {
        ...context,
        subjects: subject ? [subject] : [],
        language: ownRequest.language,
      })
    : await resolveQuotedPassage(ownRequest);
  const candidates = sortByScore(rankSkills(request), ({ skill }) =>
    Number(Boolean(mergedPrompt) && skill.name === previousAnswer?.skill),
  );
  const base = { language: request.language, prompt: request.prompt };
  // After a crisis, a reply that no skill understands continues it.
  const possibleCrisis =
    crisis?.answer ?? (followsCrisis ? { ...previousAnswer, prompt: turn.prompt } : null);
  for (const { skill, score } of candidates) {
    if (crisis && score < CONFIDENT_SCORE && !request.hasConcept("bible", "song")) break;
    const blocks = await skill.answerRequest(request);
    if (!blocks) continue;
    const unresolved =
      selectBlocks(blocks, "unverified").length > 0
        ? []
        : request.citations.filter(({ exists, reference }) => reference && !exists);
    const answer = {
      ...base,
      skill: skill.name,
      blocks: [...unresolved.map((citation) => describeUnresolved(request, citation)), ...blocks],
      subject: findAnswerSubject(request, blocks) ?? previousAnswer?.subject ?? null,
    };
    const preface = possibleCrisis ? [createTextBlock(request.formatPhrase("checkIn"))] : [];
    return { answer, request, preface };
  }
  if (possibleCrisis) return { answer: possibleCrisis, request };
  const mayBeTitle =
    request.tokens.length <= MAX_TITLE_WORDS &&
    request.concepts.length === 0 &&
    !isFunctionWord(request.tokens[0] ?? { term: "" });
  const blocks: AnswerBlock[] = [
    ...(mayBeTitle ? [createTextBlock(request.formatPhrase("noSong"))] : []),
    createTextBlock(request.formatPhrase("decline")),
    { type: "suggestions", prompts: listSuggestions(subject, request.language) },
    // A sentence that was not understood may be a call for help that the word lists missed.
    ...(mayBeTitle || request.hasConcept("offTopic", "define", "how")
      ? []
      : [createTextBlock(request.formatPhrase("ifInDanger"))]),
  ];
  return { answer: { ...base, skill: "decline", blocks, subject: null }, request };
}
