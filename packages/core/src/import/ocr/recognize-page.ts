import { yieldToEventLoop } from "../../async/timers";
import { containsDevanagari } from "../../text/devanagari";
import { repairChord } from "../cleanup/scan-errors";
import { type PositionedWord, splitIntoWords } from "../layout/positioned-word";
import { getSum } from "../layout/statistics";
import { findComponents } from "./connected-components";
import { createInkMap } from "./ink-map";
import { getWidth } from "./page-geometry";
import {
  getConfidence,
  HIGH_CONFIDENCE,
  type ReadingContext,
  readFragment,
  readText,
} from "./read-fragment";
import {
  type LineRecognizer,
  type RasterImage,
  type RecognitionLanguage,
  type RecognizedWord,
} from "./recognition-engine";
import { segmentPage } from "./segment-page";
import type { Fragment } from "./text-fragments";

const LANGUAGE_SAMPLE_COUNT = 4;
/** The Hindi model must be this much more confident than the Nepali one, which reads the same script. */
const HINDI_MARGIN = 3;
const MIN_FRAGMENT_CONFIDENCE = 30;
const MIN_PAGE_CONFIDENCE = 50;

/** The ascent of a line in ems. Devanagari vowel signs rise above the capital height. */
const LATIN_ASCENT = 0.72;
const DEVANAGARI_ASCENT = 0.9;

/** Returns the best language of each script for the page's longest lines, best first, or none if illegible. */
async function selectLanguages(
  context: ReadingContext,
  fragments: readonly Fragment[],
): Promise<RecognitionLanguage[]> {
  const samples = [...fragments]
    .sort((first, second) => getWidth(second) - getWidth(first))
    .slice(0, LANGUAGE_SAMPLE_COUNT);
  const scoreLanguage = async (language: RecognitionLanguage): Promise<number> => {
    const words: RecognizedWord[] = [];
    for (const sample of samples) words.push(...(await readText(context, sample, language)));
    return getConfidence(words);
  };
  const englishScore = await scoreLanguage("eng");
  const nepaliScore = englishScore >= HIGH_CONFIDENCE ? 0 : await scoreLanguage("nep");
  if (Math.max(englishScore, nepaliScore) < MIN_FRAGMENT_CONFIDENCE) return [];
  if (englishScore >= nepaliScore) return ["eng", "nep"];
  return [(await scoreLanguage("hin")) > nepaliScore + HINDI_MARGIN ? "hin" : "nep", "eng"];
}

/** Removes arrows and rules that only pad a syllable to the width of its chord. */
function removePadding(text: string): string {
  return text.replace(/[-—–]*[>»›→]+|_+/g, "");
}

/** Restores the spaces in a run of bars and chords such as "|D|G". */
function separateBarLines(text: string): string {
  return text.split("|").every((part) => repairChord(part) !== null)
    ? text.replace(/\|/g, " | ")
    : text;
}

function positionWords(
  words: readonly RecognizedWord[],
  { baseline, ascent }: Fragment,
): PositionedWord[] {
  const fontSize =
    ascent /
    (words.some(({ text }) => containsDevanagari(text)) ? DEVANAGARI_ASCENT : LATIN_ASCENT);
  return words.flatMap(({ text, left, right }) =>
    splitIntoWords(
      {
        text: separateBarLines(removePadding(text)),
        left,
        right,
        baseline,
        fontSize,
        endsWithSpace: true,
      },
      false,
    ),
  );
}

/** Returns the words of an RGBA `image`, or none when it holds no legible text or `signal` aborts. */
export async function recognizePage(
  image: RasterImage,
  recognizer: LineRecognizer,
  signal?: AbortSignal,
): Promise<PositionedWord[]> {
  const ink = createInkMap(image);
  await yieldToEventLoop();
  const components = findComponents(ink);
  await yieldToEventLoop();
  const { skew, fragments } = segmentPage(components, { x: image.width / 2, y: image.height / 2 });
  const context = { ink, skew, recognizer };
  const languages = await selectLanguages(context, fragments);
  if (languages.length === 0) return [];

  const pageWords: PositionedWord[] = [];
  let weightedConfidence = 0;
  for (const fragment of fragments) {
    if (signal?.aborted) return [];
    const words = await readFragment(context, fragment, languages);
    weightedConfidence += getConfidence(words) * getWidth(fragment);
    // A doubtful line is kept for the user to correct; a doubtful speck is not.
    if (getWidth(fragment) > 3 * fragment.ascent || getConfidence(words) >= MIN_FRAGMENT_CONFIDENCE)
      pageWords.push(...positionWords(words, fragment));
  }
  return weightedConfidence >= MIN_PAGE_CONFIDENCE * getSum(fragments.map(getWidth))
    ? pageWords
    : [];
}
