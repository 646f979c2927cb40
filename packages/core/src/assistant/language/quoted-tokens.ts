import type { Request } from "../request";
import { sortByScore } from "../sort-by-score";
import type { Concept } from "./concepts";
import { createTermSet, isInsideSpans, type Token, tokenize } from "./tokens";

const FRAME_CONCEPTS: readonly Concept[] = [
  "locate",
  "lyric",
  "bible",
  "song",
  "possess",
  "explain",
  "background",
];
const FRAME_WORDS = createTermSet(
  "is of the a that says say goes about abt with find what whats does for from in it like found ko wala",
);

/** Returns the remembered words of "where does it say …" or "the song that goes …". */
export function selectQuotedTokens({ prompt, tokens, concepts }: Request): Token[] {
  const quotation = /["“](.+?)["”]/.exec(prompt)?.[1];
  if (quotation) return tokenize(quotation);
  const frameSpans = concepts.filter(({ value }) => FRAME_CONCEPTS.includes(value));
  const runs: Token[][] = [[]];
  tokens.forEach((token, index) => {
    if (isInsideSpans(index, frameSpans)) runs.push([]);
    else runs.at(-1)!.push(token);
  });
  for (const run of runs) {
    while (FRAME_WORDS.has(run[0]?.term ?? "")) run.shift();
    while (FRAME_WORDS.has(run.at(-1)?.term ?? "")) run.pop();
  }
  return sortByScore(runs, ({ length }) => length)[0]!;
}
