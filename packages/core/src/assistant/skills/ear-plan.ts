import {
  BEGINNER_PROMPT_IDS,
  EAR_EXERCISES,
  EAR_PROMPTS,
  type EarExercise,
} from "../../learn/ear-prompts";
import { createTextBlock } from "../answer";
import { createNamedLexicon } from "../language/lexicon";
import { isNegated } from "../language/modifiers";
import { isInsideSpans } from "../language/tokens";
import { sortByScore } from "../sort-by-score";
import type { Request } from "../request";
import type { Skill } from "./skill";

const DEFAULTS = { dayCount: 5, minutes: 10 };
const MAX_DAY_COUNT = 31;
const MIN_MISS_RATE = 0.25;
const MAX_FOCUS_COUNT = 4;
const findExercises = createNamedLexicon<EarExercise>({
  interval: "interv*, अन्तराल*, इन्टरभल*, इंटरवल*",
  chord: "chord, cord, कर्ड*, कॉर्ड*",
  degree: "degree, sargam, सरगम*",
  progression: "progression, chord progression, प्रोग्रेस*, कर्ड|कॉर्ड प्रोग्रेस*",
});
/** These negations report a weakness, as in "I don't recognise chords", and exclude nothing. */
const findWeaknesses = createNamedLexicon({
  weakness: `no|not|dont good|great|sure|idea|confident|get|know|hear|understand|recogni*|identify,
    नहीं|nahi|nahin आत*|aata|aate|aati|ata|ate|hota|hote|होत*|पता|pata|पहचान*|pehchan*|pahchan*|समझ*|samajh*|सुन*|sun*|पकड*|pakad*,
    समझ|samajh|पहचान|pehchan|pahchan|पता|pata|सुनाई|sunai|पकड|pakad नहीं|nahi|nahin`,
});
// oxfmt-ignore
const INTERVAL_PATTERNS = {
  "2nd": /2nds/i, "3rd": /3rds|thirds/i, "4th": /4ths|fourths/i,
  "5th": /5ths|fifths/i, "6th": /6ths|sixths/i, "7th": /7ths|sevenths/i,
};

/** Musicians know these by their English names too, so both are shown. */
function formatPromptName({ language }: Request, promptId: string): string {
  const prompt = Object.values(EAR_PROMPTS)
    .flat()
    .find(({ id }) => id === promptId);
  if (!prompt || prompt.name[language] === prompt.name.en) return promptId;
  const name = prompt.name[language];
  return name.includes(promptId) ? name : `${name} (${promptId})`;
}

/** Returns the intervals of "I can't tell 4ths from 5ths". */
function findNamedIntervals(prompt: string): string[] {
  const sizes = Object.entries(INTERVAL_PATTERNS).filter(([, pattern]) => pattern.test(prompt));
  return EAR_PROMPTS.interval
    .map(({ id }) => id)
    .filter((id) => sizes.some(([size]) => id.endsWith(size)));
}

/** Returns the exercises that `request` names, else those that it does not exclude. */
function selectExercises(request: Request): readonly EarExercise[] {
  const matches = findExercises(request.tokens, () => true);
  // "Chord progression" is one mention.
  const compounds = matches.filter(({ wordCount }) => wordCount > 1);
  const mentions = [
    ...compounds,
    ...matches.filter(({ start }) => !isInsideSpans(start, compounds)),
  ];
  const weaknesses = findWeaknesses(request.tokens, () => true);
  const concepts = request.concepts.filter(({ start }) => !isInsideSpans(start, weaknesses));
  const excluded = mentions.filter((mention) =>
    isNegated({ ...request, concepts }, mention, mentions),
  );
  const allowed = EAR_EXERCISES.filter(
    (exercise) => !excluded.some(({ value }) => value === exercise),
  );
  const named = allowed.filter((exercise) => mentions.some(({ value }) => value === exercise));
  return [named, allowed].find(({ length }) => length > 0) ?? EAR_EXERCISES;
}

export const planEarTraining: Skill = {
  name: "planEarTraining",
  canAnswer: ({ hasConcept }) => hasConcept("ear", "interval", "practice"),
  scoreRequest: ({ hasConcept, quantities: { dayCount, minutes }, prompt, contentTokens }) => {
    if (hasConcept("bible") || /\b(?:in|by)[ -]ears?\b/i.test(prompt)) return 0;
    if (hasConcept("ear")) return hasConcept("locate", "app") && !hasConcept("plan") ? 55 : 90;
    const hasSchedule = dayCount !== null || hasConcept("plan");
    if (hasSchedule && hasConcept("interval")) return 90;
    if (hasConcept("practice") && hasConcept("interval")) return 80;
    const isPractice =
      hasConcept("practice", "chord") && !hasConcept("song", "set") && contentTokens.length < 3;
    return isPractice && (hasSchedule || minutes !== null) ? 65 : 0;
  },
  answerRequest: (request) => {
    const { quantities, userData, formatPhrase, prompt } = request;
    const exercises = selectExercises(request);
    const namedIntervals = findNamedIntervals(prompt);
    const weakest = sortByScore(
      userData.earTrainingTallies.filter(
        (tally) =>
          exercises.some((exercise) => exercise === tally.exercise) &&
          namedIntervals.length === 0 &&
          tally.misses / tally.attempts >= MIN_MISS_RATE,
      ),
      ({ misses, attempts }) => misses / (attempts + 1),
    ).slice(0, MAX_FOCUS_COUNT);

    const starterDrills =
      namedIntervals.length > 0
        ? [{ exercise: "interval", promptIds: namedIntervals }]
        : exercises.map((exercise) => ({ exercise, promptIds: BEGINNER_PROMPT_IDS[exercise] }));
    const drills =
      weakest.length === 0
        ? starterDrills
        : [...new Set(weakest.map(({ exercise }) => exercise))].map((exercise) => ({
            exercise,
            promptIds: weakest
              .filter((tally) => tally.exercise === exercise)
              .map((tally) => tally.prompt),
          }));
    // In "10 minutes a day", the day is a rate and not the plan's length.
    const isRate = quantities.dayCount === 1 && /\ba day\b/i.test(prompt);
    const dayCount = Math.min(
      MAX_DAY_COUNT,
      (isRate ? null : quantities.dayCount) ?? DEFAULTS.dayCount,
    );
    const days = Array.from({ length: dayCount }, (_, index) => {
      const { exercise, promptIds } = drills[index % drills.length]!;
      const prompts = promptIds.map((promptId) => formatPromptName(request, promptId)).join(", ");
      return {
        label: formatPhrase("earDay", {
          day: index + 1,
          minutes: quantities.minutes ?? DEFAULTS.minutes,
          prompts,
        }),
        route: `/ear-training?exercise=${exercise}&focus=${encodeURIComponent(promptIds.join())}`,
      };
    });
    const prompts = weakest
      .map(
        (tally) => `${formatPromptName(request, tally.prompt)} ${tally.misses}/${tally.attempts}`,
      )
      .join(", ");
    const starterPhrase = namedIntervals.length > 0 ? "namedIntervals" : "noEarMisses";
    return [
      createTextBlock(formatPhrase(weakest.length > 0 ? "earMisses" : starterPhrase, { prompts })),
      { type: "drills", days },
    ];
  },
};
