import { type Answer, selectBlocks } from "../answer";
import type { Concept } from "../language/concepts";
import { createLexicon } from "../language/lexicon";
import { createTermSet, getSpanText, isInsideSpans } from "../language/tokens";
import { parseRequest, type Request, type RequestContext } from "../request";
import type { Subject } from "../subject";
import { mergePrompts, replaceSpans, SONG_LIST_SKILLS } from "./merge-prompts";

interface FollowUp {
  readonly request: Request;
  /** Tried before the skills that score higher. */
  readonly preferredSkill?: string;
  /** The item of the previous answer that the prompt picks. */
  readonly subject?: Subject;
}

interface Exchange {
  readonly request: Request;
  readonly previous: Answer;
  /** The request that `previous` answered. */
  readonly earlier: Request;
  readonly parsePrompt: (prompt: string, overrides?: Partial<RequestContext>) => Request;
}

/** Reads one kind of follow-up, or returns null when the prompt is of another kind. */
type Resolver = (exchange: Exchange) => FollowUp | null;

const MAX_FOLLOW_UP_WORDS = 8;
const LIST_SKILLS = [
  ...SONG_LIST_SKILLS,
  "findPassagesByTopic",
  "findRelatedPassages",
  "findPassagesForSong",
];
/** The subject of these skills' answers is their first result, and no part of their request. */
const SEARCH_SKILLS = [
  "proposeSet",
  "searchSongs",
  "findPassagesByTopic",
  "describeBibleNames",
  "correctSaying",
  "explainLyricTerm",
];
const PRONOUNS = createTermSet(
  "it its that those these them he she त्यो त्यसको उस उसका tyo tesko yesko iska uska",
);
const LANGUAGE_CONCEPTS = [
  ["english", "en"],
  ["nepali", "ne"],
  ["hindi", "hi"],
] as const;
const FILLER_CONCEPTS: readonly Concept[] = [
  "followUp",
  "alternative",
  "other",
  "something",
  "this",
  "what",
  "about",
  "play",
  "how",
  "compare",
  "next",
];

// oxfmt-ignore
const findItemIndexes = createLexicon([
  [0, "first, 1 st, number 1|one, पहिलो, पहला, pahilo, pehla"], [1, "second, 2 nd, number 2|two, दोस्रो, दूसरा वाला|गीत|गाना, dosro, dusra wala"],
  [2, "third, 3 rd, number 3|three, तेस्रो, तीसरा, tesro, teesra"], [3, "fourth, 4 th, number 4|four, चौथो, चौथा"],
  [4, "fifth, 5 th, number 5|five"], [-1, "last, अन्तिम, आखिरी"],
]);

function hasOnlyConcepts(request: Request, ...names: Concept[]): boolean {
  const allowed = request.concepts.filter(({ value }) =>
    [...FILLER_CONCEPTS, ...names].includes(value),
  );
  const entities = [
    request.contentTokens,
    request.themes,
    request.chords,
    request.citations,
    request.songMentions,
    request.quantities.spans,
  ];
  return (
    entities.every(({ length }) => length === 0) &&
    request.concepts.every(({ start }) => isInsideSpans(start, allowed))
  );
}

function hasPronoun({ hasConcept, tokens }: Request): boolean {
  return hasConcept("this") || tokens.some(({ term }) => PRONOUNS.has(term));
}

function listShownItems({ blocks }: Answer): Subject[] {
  return [
    ...selectBlocks(blocks, "songs").flatMap(({ songs }) =>
      songs.map(({ id }): Subject => ({ type: "song", id })),
    ),
    ...selectBlocks(blocks, "quote").map(({ reference }): Subject => ({
      type: "passage",
      id: reference,
    })),
  ];
}

/** "In Nepali" repeats an answer. After a list of songs it is a filter instead. */
const changeLanguage: Resolver = ({ request, previous, parsePrompt }) => {
  const [concept, language] = LANGUAGE_CONCEPTS.find(([name]) => request.hasConcept(name)) ?? [];
  if (
    !concept ||
    SONG_LIST_SKILLS.includes(previous.skill) ||
    !hasOnlyConcepts(request, concept, "translate", "explain")
  )
    return null;
  return {
    request: parsePrompt(previous.prompt, { language, skippedIds: previous.skippedIds }),
    preferredSkill: previous.skill,
  };
};

/** "More" or "another one" repeats a request without what it has shown. */
const requestAlternatives: Resolver = ({ request, previous, parsePrompt }) => {
  const nouns: Concept[] = SONG_LIST_SKILLS.includes(previous.skill)
    ? ["song", "set", "build"]
    : ["bible"];
  if (
    !LIST_SKILLS.includes(previous.skill) ||
    !request.hasConcept("alternative") ||
    !hasOnlyConcepts(request, ...nouns)
  )
    return null;
  const skippedIds = [
    ...(previous.skippedIds ?? []),
    ...listShownItems(previous).map(({ id }) => id),
  ];
  return { request: parsePrompt(previous.prompt, { skippedIds }), preferredSkill: previous.skill };
};

/** "Swap the first song" or "drop Amazing Grace" changes one song of a proposed set. */
const replaceSetSong: Resolver = ({ request, previous, earlier, parsePrompt }) => {
  const { hasConcept, songMentions, tokens } = request;
  if (
    previous.skill !== "proposeSet" ||
    !hasConcept("negationBefore", "negationAfter", "transpose") ||
    hasConcept("fast", "slow")
  )
    return null;
  const songIds = listShownItems(previous).map(({ id }) => id);
  const namedIds = songMentions.map(({ song }) => song.id);
  const [ordinal] = findItemIndexes(tokens, () => true);
  const removedId =
    namedIds.find((id) => songIds.includes(id)) ?? (ordinal && songIds.at(ordinal.value));
  // "Put Amazing Grace first" moves a song and removes none.
  if (
    !removedId ||
    (namedIds.includes(removedId) && !hasConcept("negationBefore", "negationAfter"))
  )
    return null;
  const prompt = replaceSpans(
    earlier,
    earlier.songMentions.filter(({ song }) => song.id === removedId),
    "",
  );
  return {
    request: parsePrompt(prompt, {
      skippedIds: [...(previous.skippedIds ?? []), removedId],
      keptSongIds: [...songIds, ...namedIds].filter((id) => id !== removedId),
    }),
    preferredSkill: previous.skill,
  };
};

/** "Does it flow" is about the set that was just proposed. */
const selectProposedSet: Resolver = ({ request, previous }) => {
  if (
    previous.skill !== "proposeSet" ||
    !request.hasConcept("flow", "bible") ||
    request.hasConcept("shorter", "longer") ||
    request.themes.length > 0
  )
    return null;
  const items = listShownItems(previous).map(({ id }) => ({ songId: id, keyOverride: null }));
  return {
    request: {
      ...request,
      song: request.songMentions[0]?.song ?? null,
      setlist: { id: "", name: request.formatPhrase("setName"), items },
    },
  };
};

/** "Capo for the second one" makes an item of the last answer the subject. */
const selectListedItem: Resolver = ({ request, previous, parsePrompt }) => {
  const { tokens } = request;
  const ordinal = findItemIndexes(tokens, () => true).find(({ end }) =>
    /^(?:one|song|hymn|verse|passage|wala|geet|गित|पद|$)/.test(tokens[end]?.term ?? ""),
  );
  const subject =
    ordinal && LIST_SKILLS.includes(previous.skill) && listShownItems(previous).at(ordinal.value);
  if (
    !subject ||
    request.hasConcept("fast", "slow", "include") ||
    request.songMentions.length + request.books.length > 0
  )
    return null;
  const phrase = { start: ordinal.start, end: Math.min(tokens.length, ordinal.end + 1) };
  const prompt = replaceSpans(
    request,
    [phrase],
    subject.type === "song" ? "this song" : "this verse",
  );
  return { request: parsePrompt(prompt, { subjects: [subject] }), subject };
};

/** "Songs on that" or "make it a plan" takes the topic of the last answer. */
const reuseTopic: Resolver = ({ request, previous, earlier, parsePrompt }) => {
  const [theme] = earlier.themes;
  const otherForms: Concept[] =
    previous.skill === "findPassagesByTopic" ? ["song", "set"] : ["bible"];
  const asksForOtherForm =
    request.hasConcept("plan", ...otherForms) || request.quantities.dayCount !== null;
  const hasOwnTopic =
    request.contentTokens.length + request.citations.length + request.songMentions.length > 0;
  if (
    !SEARCH_SKILLS.includes(previous.skill) ||
    !theme ||
    !asksForOtherForm ||
    hasOwnTopic ||
    !hasPronoun(request)
  )
    return null;
  return { request: parsePrompt(`${request.prompt}, about ${getSpanText(earlier.tokens, theme)}`) };
};

const addCondition: Resolver = ({ request, previous, earlier, parsePrompt }) => {
  const prompt = mergePrompts(request, earlier, previous.skill);
  const skippedIds = previous.skill === "proposeSet" ? previous.skippedIds : [];
  return prompt
    ? { request: parsePrompt(prompt, { skippedIds }), preferredSkill: previous.skill }
    : null;
};

const RESOLVERS = [
  changeLanguage,
  requestAlternatives,
  replaceSetSong,
  selectListedItem,
  selectProposedSet,
  reuseTopic,
  addCondition,
];

/** Completes a short prompt from the previous answer. Null when the prompt stands on its own. */
export function resolveFollowUp(
  request: Request,
  previous: Answer,
  context: RequestContext,
): FollowUp | null {
  if (["crisis", "decline"].includes(previous.skill)) return null;
  const subjects = context.subjects.filter(
    (subject) => subject !== previous.subject || !SEARCH_SKILLS.includes(previous.skill),
  );
  const parsePrompt: Exchange["parsePrompt"] = (prompt, overrides) =>
    parseRequest(prompt, { ...context, subjects, language: request.language, ...overrides });
  const exchange = { request, previous, earlier: parsePrompt(previous.prompt), parsePrompt };
  for (const resolve of request.tokens.length <= MAX_FOLLOW_UP_WORDS ? RESOLVERS : []) {
    const followUp = resolve(exchange);
    if (followUp) return followUp;
  }
  // A new topic is not about the first result of the last search.
  const isNewTopic = request.contentTokens.length > 0 && !hasPronoun(request);
  return isNewTopic && subjects.length < context.subjects.length
    ? { request: parsePrompt(request.prompt) }
    : null;
}
