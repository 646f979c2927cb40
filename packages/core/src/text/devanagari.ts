const DEVANAGARI_PATTERN = /[\u0900-\u097F]/;
const CONSONANT_PATTERN = /[\u0915-\u0939\u0958-\u095F]/;
const VIRAMA = "\u094D";
const ZERO_WIDTH_JOINER = "\u200D";

/** Combining marks, joiners and low surrogates: code units that cannot start a cluster. */
const CONTINUATION_PATTERN =
  /[\u0300-\u036F]|[\u0900-\u0903]|[\u093A-\u093C]|[\u093E-\u094F]|[\u0951-\u0957]|[\u0962-\u0963]|\u200C|\u200D|[\uDC00-\uDFFF]/;

export function containsDevanagari(text: string): boolean {
  return DEVANAGARI_PATTERN.test(text);
}

/** Makes the space before a danda non-breaking, so that no line starts with a full stop. */
export function preventBreakBeforeDanda(text: string): string {
  return text.replace(/ (?=[।॥])/g, "\u00A0");
}

/** Replaces Devanagari digits with ASCII digits. `"३९७"` becomes `"397"`. */
export function convertDigitsToAscii(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - 0x0966));
}

/** Returns whether `text` can be split before `index` without breaking a glyph cluster. */
export function isClusterBoundary(text: string, index: number): boolean {
  if (index <= 0 || index >= text.length) return true;
  const character = text.charAt(index);
  if (CONTINUATION_PATTERN.test(character)) return false;
  const previousIndex = text.charAt(index - 1) === ZERO_WIDTH_JOINER ? index - 2 : index - 1;
  return !(text.charAt(previousIndex) === VIRAMA && CONSONANT_PATTERN.test(character));
}

/** Returns the start index of the glyph cluster (conjunct with its marks) that contains `index`. */
export function findClusterStart(text: string, index: number): number {
  let startIndex = index;
  while (!isClusterBoundary(text, startIndex)) startIndex--;
  return startIndex;
}
