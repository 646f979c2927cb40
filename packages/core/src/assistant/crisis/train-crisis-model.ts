import { trainClassifier } from "../classifier/train-classifier";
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

/** Each sign in an example takes the label of the whole example. */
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

  const signSamples = messages.flatMap((message) =>
    message.signs.map((sign) => ({
      label: message.label,
      features: extractSignFeatures(sign, message),
    })),
  );
  const messageSamples = [...messages, ...examplesWithRequest].map((message) => ({
    label: message.label,
    features: extractMessageFeatures(message),
  }));
  return {
    signClassifier: trainClassifier(signSamples, TRAINING_OPTIONS),
    messageClassifier: trainClassifier(messageSamples, TRAINING_OPTIONS),
    englishWords: [...data.englishWords].join(" "),
  };
}
