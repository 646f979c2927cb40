import { type Sample, trainClassifier } from "../classifier/train-classifier";
import { tokenize } from "../language/tokens";
import { extractMessageFeatures, extractSignFeatures } from "./crisis-features";
import { type CrisisMessage, parseCrisisMessage } from "./crisis-message";
import type { CrisisLabel, CrisisModel } from "./crisis-model";

interface TrainingData {
  readonly examples: readonly { readonly label: CrisisLabel; readonly text: string }[];
  /** Ordinary requests to the assistant. */
  readonly requests: readonly string[];
  readonly harmlessTexts: readonly string[];
  readonly englishWords: ReadonlySet<string>;
}

type LabelledMessage = CrisisMessage & { readonly label: CrisisLabel };

const TRAINING_OPTIONS = {
  epochCount: 6,
  learningRate: 0.08,
  finalLearningRate: 0,
  dropoutRate: 0.3,
  minWeight: 3,
};

function appendRequest(example: LabelledMessage, request: CrisisMessage): LabelledMessage {
  return {
    ...example,
    tokens: [...example.tokens, ...request.tokens],
    wordKeys: [...example.wordKeys, ...request.wordKeys],
    concepts: [...new Set([...example.concepts, ...request.concepts])].sort(),
  };
}

/** Each sign takes the label of its whole message. */
function* generateSignSamples(
  messages: readonly LabelledMessage[],
): Generator<Sample<CrisisLabel>> {
  for (const message of messages)
    for (const sign of message.signs)
      yield { label: message.label, features: extractSignFeatures(sign, message) };
}

/** Yields one sample at a time, because the features of all of them are millions of strings. */
function* generateMessageSamples(
  messages: readonly LabelledMessage[],
): Generator<Sample<CrisisLabel>> {
  for (const message of messages)
    yield { label: message.label, features: extractMessageFeatures(message) };
}

export function trainCrisisModel(data: TrainingData): CrisisModel {
  const parseText = (text: string, label: CrisisLabel): LabelledMessage => ({
    ...parseCrisisMessage(tokenize(text), data.englishWords),
    label,
  });
  const examples = data.examples.map(({ text, label }) => parseText(text, label));
  const requests = data.requests.map((text) => parseText(text, "none"));
  const harmlessMessages = data.harmlessTexts.map((text) => parseText(text, "none"));
  const messages = [...examples, ...requests, ...harmlessMessages];
  // Without these, a request in the same message would count as evidence against a crisis.
  const examplesWithRequest = examples
    .filter((_, index) => index % 2 === 0)
    .map((example, index) => appendRequest(example, requests[index % requests.length]!));

  return {
    signClassifier: trainClassifier(generateSignSamples(messages), TRAINING_OPTIONS),
    messageClassifier: trainClassifier(
      generateMessageSamples([...messages, ...examplesWithRequest]),
      TRAINING_OPTIONS,
    ),
    englishWords: [...data.englishWords].join(" "),
  };
}
