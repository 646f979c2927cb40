/** A word or part of a word on a page. All values share one unit, and y grows downwards. */
export interface PositionedWord {
  readonly text: string;
  readonly left: number;
  readonly right: number;
  readonly baseline: number;
  readonly fontSize: number;
  /** True when a space is known to follow, so that the next word is never joined to this one. */
  readonly endsWithSpace: boolean;
}

/** Typical advance widths, in ems, of a proportional font. The first matching row applies. */
const CHARACTER_WIDTHS: readonly (readonly [RegExp, number])[] = [
  // A virama turns its consonant into a narrower half form.
  [/\u094D/, -0.25],
  [/\p{Mn}|\p{Cf}/u, 0],
  [/[ ijlI.,;:!'’‘|]|\p{Mc}/u, 0.26],
  [/[ftr()[\]\-/"“”]/, 0.34],
  [/[mwMW]/, 0.8],
  [/[A-Z]/, 0.67],
];
const DEFAULT_CHARACTER_WIDTH = 0.53;

function getCharacterWidth(character: string): number {
  return (
    CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH
  );
}

/** Estimates the x coordinate of each string index of `text`, including `text.length`. */
export function estimateCharacterPositions(
  { text, left, right }: PositionedWord,
  isMonospace: boolean = false,
): number[] {
  const offsets = [0];
  for (let index = 0; index < text.length; index++)
    offsets.push(offsets[index]! + (isMonospace ? 1 : getCharacterWidth(text.charAt(index))));
  const scale = (right - left) / (offsets[text.length]! || 1);
  return offsets.map((offset) => left + offset * scale);
}

/** Splits a run of text at its spaces. */
export function splitIntoWords(run: PositionedWord, isMonospace: boolean): PositionedWord[] {
  const positions = estimateCharacterPositions(run, isMonospace);
  return [...run.text.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
    ...run,
    text,
    left: positions[index]!,
    right: positions[index + text.length]!,
    endsWithSpace: run.endsWithSpace || index + text.length < run.text.length,
  }));
}
