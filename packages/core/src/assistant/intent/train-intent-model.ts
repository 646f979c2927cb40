import type { LinearClassifier } from "../classifier/linear-classifier";
import { type Sample, trainClassifier } from "../classifier/train-classifier";
import { findConcepts } from "../language/concepts";
import { findAppFeatures } from "../language/app-features";
import { type Token, tokenize } from "../language/tokens";
import type { Subject } from "../subject";
import { ENTITY_NAMES, extractFeatures } from "./intent-model";

const SUBJECT_TYPES: readonly Subject["type"][] = ["passage", "song", "setlist"];
const TRAINING_OPTIONS = { epochCount: 15, learningRate: 0.04, dropoutRate: 0.3, minWeight: 1 };

/**
 * Reads one request a line under `# skill subjectType…` headings. A request that names
 * no entity is about its heading's subjects. Any other occurs both with and without a subject.
 */
function parseSamples(examples: string, isKnownWord: (token: Token) => boolean): Sample[] {
  return examples.split(/^# /m).flatMap((group) => {
    const [heading = "", ...requests] = group.trim().split("\n");
    const [skill = "", ...headingWords] = heading.split(" ");
    const ownTypes = SUBJECT_TYPES.filter((type) => headingWords.includes(type));
    return requests.flatMap((request, index) => {
      const tokens = tokenize(request);
      const words = tokens.map(
        (token) => ENTITY_NAMES.find((name) => name === token.text) ?? token,
      );
      const concepts = findConcepts(tokens, isKnownWord)
        .filter(({ start }) => typeof words[start] !== "string")
        .map(({ value }) => value);
      const namesAppFeature = findAppFeatures(tokens, isKnownWord).length > 0;
      const needsSubject = ownTypes.length > 0 && !/REF|SONG|BOOK|CHORD CHORD/.test(request);
      const subjectTypes = needsSubject
        ? [ownTypes[0]!, ownTypes.at(-1)!]
        : [null, SUBJECT_TYPES[index % SUBJECT_TYPES.length]!];
      return subjectTypes.map((subjectType) => ({
        label: skill,
        features: extractFeatures({ words, concepts, namesAppFeature, subjectType }),
      }));
    });
  });
}

/** Returns a classifier from a prompt's features to the name of the skill that it asks for. */
export function trainIntentModel(
  examples: string,
  isKnownWord: (token: Token) => boolean,
): LinearClassifier {
  return trainClassifier(parseSamples(examples, isKnownWord), TRAINING_OPTIONS);
}
