/** A range of a model's text. `endIndex` is exclusive. */
export interface Excerpt {
  readonly text: string;
  readonly startIndex: number;
  readonly endIndex: number;
}

/** The full stop of "Rom. 8:28" or of a list number ends no sentence. */
const SENTENCE_PATTERN = /(?:\d+\. )?\S.*?(?:[.!?।]["”’*_]*(?= +[^\s\da-z(—–-])|$)/gm;

export function splitSentences(text: string): Excerpt[] {
  return [...text.matchAll(SENTENCE_PATTERN)].map(({ 0: sentence, index }) => ({
    text: sentence,
    startIndex: index,
    endIndex: index + sentence.length,
  }));
}
