function compareFromIndex(
  left: string,
  right: string,
  leftIndex: number,
  rightIndex: number,
  maxEdits: number,
): boolean {
  let i = leftIndex;
  let j = rightIndex;
  if (Math.abs(left.length - i - (right.length - j)) > maxEdits) return false;
  while (i < left.length && left.charCodeAt(i) === right.charCodeAt(j)) {
    i++;
    j++;
  }
  if (i === left.length || j === right.length) return true;
  if (maxEdits === 0) return false;
  const isTransposition = left[i] === right[j + 1] && left[i + 1] === right[j];
  return (
    (isTransposition && compareFromIndex(left, right, i + 2, j + 2, maxEdits - 1)) ||
    compareFromIndex(left, right, i + 1, j + 1, maxEdits - 1) ||
    compareFromIndex(left, right, i + 1, j, maxEdits - 1) ||
    compareFromIndex(left, right, i, j + 1, maxEdits - 1)
  );
}

/**
 * Returns whether at most `maxEdits` insertions, deletions, substitutions or adjacent
 * transpositions turn `left` into `right`. Allocates nothing; intended for `maxEdits` up to 2.
 */
export function isWithinEditDistance(left: string, right: string, maxEdits: number): boolean {
  return compareFromIndex(left, right, 0, 0, maxEdits);
}

/** Returns how many typos a search tolerates in `term`. Numbers and short terms must be exact. */
export function getTypoAllowance(term: string): number {
  if (term.length < 4 || /\d/.test(term)) return 0;
  return term.length < 8 ? 1 : 2;
}
