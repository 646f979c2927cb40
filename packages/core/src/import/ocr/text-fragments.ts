import { findMaxBy, getMedian } from "../layout/statistics";
import { type Box, getBounds, getHeight, type Glyph } from "./page-geometry";

/** Neighbouring glyphs of one text line: a lyric, a phrase or one chord. */
export interface Fragment extends Box {
  readonly glyphs: readonly Glyph[];
  readonly baseline: number;
  /** The distance from the baseline to the top of the tallest letter. */
  readonly ascent: number;
}

interface GlyphChain {
  readonly glyphs: Glyph[];
  right: number;
  meanY: number;
  deviationY: number;
}

/** These are multiples of the page's text height. */
const MIN_LETTER_HEIGHT = 0.55;
const MAX_WORD_GAP = 2;

function sortByLeft(glyphs: readonly Glyph[]): Glyph[] {
  return [...glyphs].sort((first, second) => first.left - second.left);
}

function createFragment(letters: readonly Glyph[]): Fragment {
  const bounds = getBounds(letters);
  const baseline = getMedian(letters.map(({ bottom }) => bottom));
  return {
    ...bounds,
    glyphs: letters,
    baseline,
    ascent: Math.max(baseline - bounds.top, 0.7 * getHeight(bounds)),
  };
}

/** Links letters from left to right by their ink's centre, which ascenders and vowel signs barely move. */
function chainLetters(letters: readonly Glyph[], textHeight: number): Fragment[] {
  const chains: GlyphChain[] = [];
  for (const glyph of sortByLeft(letters)) {
    const maxGap = MAX_WORD_GAP * Math.max(textHeight, 0.7 * getHeight(glyph));
    const getOffset = ({ meanY }: GlyphChain): number => Math.abs(meanY - glyph.meanY);
    const candidates = chains.filter(
      (chain) =>
        glyph.left - chain.right < maxGap &&
        getOffset(chain) < 2 * Math.min(chain.deviationY, glyph.deviationY),
    );
    const chain = findMaxBy(candidates, (candidate) => candidate.glyphs.length);
    if (!chain) {
      chains.push({
        glyphs: [glyph],
        right: glyph.right,
        meanY: glyph.meanY,
        deviationY: glyph.deviationY,
      });
      continue;
    }
    const weight = 1 / Math.min(chain.glyphs.push(glyph), 5);
    chain.right = Math.max(chain.right, glyph.right);
    chain.meanY += weight * (glyph.meanY - chain.meanY);
    chain.deviationY += weight * (glyph.deviationY - chain.deviationY);
  }
  return chains.map(({ glyphs }) => createFragment(glyphs));
}

/** Returns the fragment that a dot, an accent or a punctuation mark belongs to. */
function findOwner(mark: Box, fragments: readonly Fragment[]): Fragment | undefined {
  const middleY = (mark.top + mark.bottom) / 2;
  const getDistance = ({ left, right, top, baseline, ascent }: Fragment): number => {
    const distanceX = Math.max(0, left - mark.right, mark.left - right);
    const distanceY = Math.max(0, top - middleY, middleY - baseline);
    return (distanceX / 2 + distanceY) / ascent;
  };
  return findMaxBy(
    fragments.filter((fragment) => getDistance(fragment) < 0.45),
    (fragment) => -getDistance(fragment),
  );
}

/** Groups `glyphs` into fragments. Specks far from any letter are dropped. */
export function groupIntoFragments(glyphs: readonly Glyph[], textHeight: number): Fragment[] {
  const isLetter = (glyph: Glyph): boolean => getHeight(glyph) >= MIN_LETTER_HEIGHT * textHeight;
  const chains = chainLetters(glyphs.filter(isLetter), textHeight);
  // The accents of a large title, and some commas, are as tall as a small letter.
  const markChains = new Set(
    chains.filter((chain) =>
      findOwner(
        chain,
        chains.filter(({ ascent }) => getHeight(chain) < 0.55 * ascent),
      ),
    ),
  );
  const fragments = chains.filter((chain) => !markChains.has(chain));
  const marks = [
    ...glyphs.filter((glyph) => !isLetter(glyph)),
    ...[...markChains].flatMap((chain) => chain.glyphs),
  ];
  for (const mark of sortByLeft(marks)) {
    const owner = findOwner(mark, fragments);
    // Widening the owner lets it collect a whole run of lower-case letters in small print.
    if (owner)
      fragments[fragments.indexOf(owner)] = {
        ...owner,
        right: Math.max(owner.right, mark.right),
        glyphs: [...owner.glyphs, mark],
      };
  }
  return fragments.map((fragment) => ({
    ...fragment,
    ...getBounds(fragment.glyphs),
    glyphs: sortByLeft(fragment.glyphs),
  }));
}

/** Splits `fragment` at gaps as wide as a space. */
export function splitFragment(fragment: Fragment): Fragment[] {
  const groups: Glyph[][] = [];
  let right = -Infinity;
  for (const glyph of fragment.glyphs) {
    if (glyph.left - right > 0.38 * fragment.ascent) groups.push([]);
    groups[groups.length - 1]!.push(glyph);
    right = Math.max(right, glyph.right);
  }
  return groups.map((glyphs) => ({ ...fragment, ...getBounds(glyphs), glyphs }));
}
