import { expect, test } from "vitest";
import { predictProbabilities } from "../classifier/linear-classifier";
import { tokenize } from "../language/tokens";
import { extractFeatures } from "./intent-model";
import { trainIntentModel } from "./train-intent-model";

function predictSkill(examples, prompt, subjectType = null) {
  const model = trainIntentModel(examples, () => true);
  const features = extractFeatures({ words: tokenize(prompt), concepts: [], subjectType });
  const probabilities = predictProbabilities(model, features);
  return model.labels[probabilities.indexOf(Math.max(...probabilities))];
}

test.each([
  ["prarthana", "pray"],
  ["dhanyabad", "thank"],
])("the romanised %s matches a Devanagari example", (prompt, expected) => {
  expect(predictSkill("# pray\nप्रार्थना\n# thank\nधन्यवाद", prompt)).toBe(expected);
});

test.each([
  ["song", "check"],
  ["setlist", "rate"],
])("an open %s decides between skills with the same wording", (subjectType, expected) => {
  const examples = "# check song\nis it ok\n# rate setlist\nis it ok";
  expect(predictSkill(examples, "is it ok", subjectType)).toBe(expected);
});
