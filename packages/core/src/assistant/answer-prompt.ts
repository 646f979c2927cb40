import { encodeReference } from "../bible/reference";
import { type Answer, type AnswerBlock, createTextBlock, selectBlocks } from "./answer";
import type { AnsweredCrisis } from "./crisis/answer-crisis";
import { resolveFollowUp } from "./follow-up/resolve-follow-up";
import { sortByScore } from "./sort-by-score";
import { rankSkills } from "./intent/rank-skills";
import { replaceCitation } from "./language/citations";
import { isFunctionWord } from "./language/function-words";
import { selectQuotedTokens } from "./language/quoted-tokens";
import { getSpanText } from "./language/tokens";
import { parseRequest, type Request, type RequestContext } from "./request";
import { describeUnresolved } from "./skills/scripture-blocks";
import { findWording, WORDING_QUALITY } from "./skills/find-wording";
import type { Sources } from "./sources";
import type { Subject } from "./subject";
import { listSuggestions } from "./suggestions";
import type { UserData } from "./user-data";

export interface Turn {
  readonly prompt: string;
  /** The result of answerCrisis for `prompt`. */
  readonly crisis: AnsweredCrisis | null;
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

/** Below this score, a skill is only a guess. */
const CONFIDENT_SCORE = 55;
const MAX_TITLE_WORDS = 4;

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

/** Returns the prompt with "next verse" or "verse 17" written as a full reference. */
function resolveCitation({ prompt, citations: [citation] }: Request): string {
  return citation ? replaceCitation(prompt, citation, citation.label) : prompt;
}

/** Returns the nearest requests to a prompt that was not understood but names a theme. */
function listThemeSuggestions(request: Request): string[] {
  const {
    themes: [theme],
    formatPhrase,
  } = request;
  if (!theme || request.hasConcept("offTopic")) return [];
  const values = { topic: getSpanText(request.tokens, theme) };
  return [formatPhrase("suggestThemeVerses", values), formatPhrase("suggestThemeSongs", values)];
}

/** A sentence that was not understood may be a call for help that was not detected. */
function createSafetyAdvice({ hasConcept, formatPhrase }: Request): AnswerBlock[] {
  return hasConcept("offTopic", "define", "how")
    ? []
    : [createTextBlock(formatPhrase("ifInDanger"))];
}

function findAnswerSubject(request: Request, blocks: readonly AnswerBlock[]): Subject | null {
  const { passage, passageOrigin, songMentions } = request;
  if (passage && passageOrigin !== "subject")
    return { type: "passage", id: encodeReference(passage) };
  if (songMentions[0]) return { type: "song", id: songMentions[0].song.id };
  if (request.books[0] && selectBlocks(blocks, "outline").length > 0)
    return { type: "passage", id: `${request.books[0]} 1` };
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
  const { crisis, subject, previousAnswer } = turn;
  const context = createRequestContext(turn, language);
  const ownRequest = parseRequest(turn.prompt, context);
  const followsCrisis = previousAnswer?.skill === "crisis";
  if (crisis && (crisis.certainty === "high" || followsCrisis))
    return { answer: crisis.answer, request: ownRequest };

  const followUp = previousAnswer && resolveFollowUp(ownRequest, previousAnswer, context);
  const request = await resolveQuotedPassage(followUp?.request ?? ownRequest);
  const candidates = sortByScore(rankSkills(request), ({ skill }) =>
    Number(skill.name === followUp?.preferredSkill),
  );
  const base = {
    language: request.language,
    prompt: resolveCitation(request),
    skippedIds: request.skippedIds,
  };
  const preface = crisis || followsCrisis ? [createTextBlock(request.formatPhrase("checkIn"))] : [];
  const isCrisisLikely = crisis?.certainty === "medium";
  for (const { skill, score } of candidates) {
    if (isCrisisLikely && score < CONFIDENT_SCORE && !request.hasConcept("bible", "song")) break;
    const result = await skill.answerRequest(request);
    if (!result) continue;
    const { blocks, isNoMatch } = Array.isArray(result)
      ? { blocks: result, isNoMatch: false }
      : result;
    const isUnmatchedSentence = isNoMatch && request.contentTokens.length > MAX_TITLE_WORDS;
    const unresolved =
      selectBlocks(blocks, "unverified").length > 0
        ? []
        : request.citations.filter(({ exists, reference }) => reference && !exists);
    const answer = {
      ...base,
      skill: skill.name,
      blocks: [
        ...unresolved.map((citation) => describeUnresolved(request, citation)),
        ...blocks,
        ...(preface.length === 0 && isUnmatchedSentence ? createSafetyAdvice(request) : []),
      ],
      subject:
        followUp?.subject ?? findAnswerSubject(request, blocks) ?? previousAnswer?.subject ?? null,
    };
    return { answer, request, preface };
  }
  if (isCrisisLikely) return { answer: crisis.answer, request };
  // After a crisis, a reply that no skill understands continues it.
  if (followsCrisis) return { answer: { ...previousAnswer, prompt: turn.prompt }, request };
  const mayBeTitle =
    request.tokens.length <= MAX_TITLE_WORDS &&
    request.concepts.length === 0 &&
    !isFunctionWord(request.tokens[0] ?? { term: "" });
  const blocks: AnswerBlock[] = [
    ...(mayBeTitle ? [createTextBlock(request.formatPhrase("noSong"))] : []),
    createTextBlock(request.formatPhrase("decline")),
    {
      type: "suggestions",
      prompts: [...listThemeSuggestions(request), ...listSuggestions(subject, request.language)],
    },
    ...(crisis || mayBeTitle ? [] : createSafetyAdvice(request)),
  ];
  return { answer: { ...base, skill: "decline", blocks, subject: null }, request, preface };
}
