import type { LinearClassifier } from "../classifier/linear-classifier";
import type { CrisisKind } from "./crisis-rules";

export const CRISIS_MODEL_PATH = "crisis/model.data";

export type CrisisLabel = CrisisKind | "none";

export interface CrisisModel {
  /** From the features of one sign to the label of the message that holds it. */
  readonly signClassifier: LinearClassifier<CrisisLabel>;
  /** From the features of a whole message to its label. It needs no sign. */
  readonly messageClassifier: LinearClassifier<CrisisLabel>;
  /** Separated by spaces. These words are never read as typos. */
  readonly englishWords: string;
}
