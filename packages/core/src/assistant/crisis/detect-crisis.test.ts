import { expect, test } from "vitest";
import { WEIGHT_SCALE } from "../classifier/linear-classifier";
import { tokenize } from "../language/tokens";
import { createCrisisDetector } from "./detect-crisis";

function createConstantClassifier(odds) {
  return { labels: ["despair", "none"], weights: { bias: [Math.log(odds) * WEIGHT_SCALE, 0] } };
}

function detectCertainty(prompt, { signOdds, messageOdds }) {
  const detectCrisis = createCrisisDetector({
    signClassifier: createConstantClassifier(signOdds),
    messageClassifier: createConstantClassifier(messageOdds),
    englishWords: "",
  });
  return detectCrisis(tokenize(prompt))?.certainty;
}

test("two signs give a higher certainty than one", () => {
  const odds = { signOdds: 2, messageOdds: 1 };
  expect(detectCertainty("the rope", odds)).toBe("low");
  expect(detectCertainty("the rope and the cliff", odds)).toBe("medium");
});

test("the message classifier detects a message with no sign", () => {
  expect(detectCertainty("it is what it is", { signOdds: 1, messageOdds: 5 })).toBe("low");
});

test("the message classifier cannot dismiss a strong sign", () => {
  expect(detectCertainty("the rope", { signOdds: 5, messageOdds: 1e-6 })).toBe("low");
});

test("neither classifier can dismiss a plain statement", () => {
  expect(detectCertainty("i want to die", { signOdds: 1e-6, messageOdds: 1e-6 })).toBe("low");
});
