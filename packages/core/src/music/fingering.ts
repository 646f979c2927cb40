/** One fret number per string: 0 is open and MUTED is not played. */
export type Voicing = readonly number[];
export const MUTED = -1;

export interface Barre {
  readonly fret: number;
  readonly firstStringIndex: number;
}

const FINGER_COUNT = 4;

function getPressedFrets(voicing: Voicing): number[] {
  return voicing.filter((fret) => fret > 0);
}

/** Returns the index-finger barre of a voicing that presses more strings than there are fingers. */
export function findBarre(voicing: Voicing): Barre | null {
  const pressedFrets = getPressedFrets(voicing);
  if (pressedFrets.length <= FINGER_COUNT) return null;
  const fret = Math.min(...pressedFrets);
  const firstStringIndex = voicing.indexOf(fret);
  return voicing.includes(0, firstStringIndex) ? null : { fret, firstStringIndex };
}

/** Returns a relative difficulty for ranking voicings, or Infinity when one hand cannot play it. */
export function getFingeringCost(voicing: Voicing): number {
  const pressedFrets = getPressedFrets(voicing);
  const mutedCount = voicing.filter((fret) => fret === MUTED).length;
  if (pressedFrets.length === 0) return mutedCount;

  const barre = findBarre(voicing);
  const fingerCount = barre
    ? 1 + pressedFrets.filter((fret) => fret > barre.fret).length
    : pressedFrets.length;
  if (fingerCount > FINGER_COUNT) return Infinity;

  const lowestFret = Math.min(...pressedFrets);
  const highestFret = Math.max(...pressedFrets);
  const span = highestFret - lowestFret;
  const hasOpenString = voicing.includes(0);
  const stretchCost = span >= 3 ? 2.5 : span * 0.2;
  const openStringCost = hasOpenString && highestFret > 3 ? 3 : 0;
  return highestFret + fingerCount * 0.4 + mutedCount * 0.8 + stretchCost + openStringCost;
}

/** Writes a voicing like `"x 3 2 0 1 0"`. */
export function formatVoicing(voicing: Voicing): string {
  return voicing.map((fret) => (fret === MUTED ? "x" : fret)).join(" ");
}
