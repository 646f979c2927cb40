import {
  BEGINNER_PROMPT_IDS,
  EAR_EXERCISES,
  EAR_PROMPTS,
  type EarExercise,
} from "../../learn/ear-prompts";
import { createTextBlock } from "../answer";
import { sortByScore } from "../sort-by-score";
import type { Request } from "../request";
import type { Skill } from "./skill";

const DEFAULTS = { dayCount: 5, minutes: 10 };
const MAX_DAY_COUNT = 31;
const MIN_MISS_RATE = 0.25;
const MAX_FOCUS_COUNT = 4;
const EXERCISE_PATTERNS: Record<EarExercise, RegExp> = {
  interval: /interv|अन्तराल|अंतराल|इन्टरभल|इंटरवल/i,
  chord: /ch?ords?\b(?! prog)|कर्ड|कॉर्ड/i,
  degree: /degree|sargam|सरगम/i,
  progression: /progression|प्रोग्रेस/i,
};
// prettier-ignore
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
    const isExcluded = (exercise: EarExercise): boolean =>
      new RegExp(`\\b(?:no|not|skip|without) ${exercise}`, "i").test(prompt);
    const allowed = EAR_EXERCISES.filter((exercise) => !isExcluded(exercise));
    const named = allowed.filter((exercise) => EXERCISE_PATTERNS[exercise].test(prompt));
    const exercises = [named, allowed].find(({ length }) => length > 0) ?? EAR_EXERCISES;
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
