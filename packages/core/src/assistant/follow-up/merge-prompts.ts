import { rankSkills } from "../intent/rank-skills";
import { replaceCitation } from "../language/citations";
import type { Concept } from "../language/concepts";
import { getSpanText, type Span } from "../language/tokens";
import type { Request } from "../request";

export const SONG_LIST_SKILLS = [
  "proposeSet",
  "searchSongs",
  "suggestNextSong",
  "findSongsForPassage",
];
/** Skills whose request a short follow-up adds a condition to. */
const REFINABLE_SKILLS = [
  ...SONG_LIST_SKILLS,
  "suggestReadingPlan",
  "planEarTraining",
  "showChordDiagrams",
  "calculateTheory",
  "calculateCapo",
  "transposeProgression",
];
const ELLIPSIS_CONCEPTS: readonly Concept[] = ["followUp", "alternative", "about", "what"];
const REFINING_CONCEPTS: readonly Concept[] = [
  "followUp",
  "negationBefore",
  "negationAfter",
  "include",
  "shorter",
  "longer",
];
/** A new word of one of these groups replaces the earlier one. */
const EXCLUSIVE_CONCEPTS: readonly Concept[][] = [
  ["fast", "slow"],
  ["english", "nepali", "hindi", "bilingual"],
];
/** A prompt that scores this much is a new request, whatever came before it. */
const STANDALONE_SCORE = 70;
const RESIZE_FACTOR = 0.25;

/** Returns the prompt with each of `spans` replaced by `text`. */
export function replaceSpans(
  { prompt, tokens }: Request,
  spans: readonly Span[],
  text: string,
): string {
  let result = "";
  let offset = 0;
  for (const { start, end } of [...spans].sort((left, right) => left.start - right.start)) {
    result += prompt.slice(offset, tokens[start]!.offset) + text;
    offset = tokens[end - 1]!.offset + tokens[end - 1]!.text.length;
  }
  return result + prompt.slice(offset);
}

/** Returns the earlier prompt without the key, pace or language that `request` states anew. */
function removeOverriddenWords(request: Request, earlier: Request): string {
  const hasTempoShape = request.hasConcept("first", "last") || earlier.hasConcept("first", "last");
  const overridden = EXCLUSIVE_CONCEPTS.filter(
    (group) => request.hasConcept(...group) && !(hasTempoShape && group.includes("fast")),
  ).flat();
  const spans = earlier.concepts.filter(({ value }) => overridden.includes(value));
  return replaceSpans(
    earlier,
    [...spans, ...(request.chords.length > 0 ? earlier.chords : [])],
    "",
  );
}

function isRefinement(request: Request, earlierSkill: string): boolean {
  const { hasConcept, songMentions } = request;
  if (hasConcept(...REFINING_CONCEPTS)) return true;
  if (songMentions.length > 0) return false;
  if (
    SONG_LIST_SKILLS.includes(earlierSkill) &&
    hasConcept("something") &&
    hasConcept("fast", "slow")
  )
    return true;
  return rankSkills(request).every(({ score }) => score < STANDALONE_SCORE);
}

/** Combines "make it 30 minutes" or "what about D" with the earlier request. Null for a new request. */
export function mergePrompts(
  request: Request,
  earlier: Request,
  earlierSkill: string,
): string | null {
  const { prompt, chords, citations, contentTokens, themes, hasConcept } = request;
  if (contentTokens.length > themes.length) return null;
  const isElliptical = request.concepts.every(({ value }) => ELLIPSIS_CONCEPTS.includes(value));

  const [citation] = citations;
  const [earlierCitation] = earlier.citations;
  if (citation)
    return earlierCitation && isElliptical && hasConcept("followUp")
      ? replaceCitation(earlier.prompt, earlierCitation, citation.label)
      : null;
  if (
    !REFINABLE_SKILLS.includes(earlierSkill) ||
    hasConcept("bible", "greeting", "offTopic", "define", "how", "explain")
  )
    return null;
  const earlierChord = earlier.chords.at(-1);
  if (chords.length === 1 && earlierChord && isElliptical)
    return replaceSpans(earlier, [earlierChord], getSpanText(request.tokens, chords[0]!));
  const isSongList = SONG_LIST_SKILLS.includes(earlierSkill);
  if (
    (isSongList &&
      (hasConcept("capo", "flow", "background") || request.quantities.dayCount !== null)) ||
    !isRefinement(request, earlierSkill)
  )
    return null;
  const { minutes } = earlier.quantities;
  if (minutes && hasConcept("shorter", "longer") && request.quantities.minutes === null) {
    const factor = hasConcept("shorter") ? 1 - RESIZE_FACTOR : 1 + RESIZE_FACTOR;
    return `${Math.round(minutes * factor)} min. ${earlier.prompt}`;
  }
  // The first quantity of each kind wins, so the new words come first.
  return `${prompt}. ${isSongList ? removeOverriddenWords(request, earlier) : earlier.prompt}`;
}
