import { SONG_LIMITS } from "../songs/song";

const MAX_TAP_COUNT = 8;
const MAX_TAP_GAP_MS = 60_000 / SONG_LIMITS.minTempo;

/** Returns the recent tap times with `nowMs` added. A long pause starts a new series. */
export function addTap(tapTimesMs: readonly number[], nowMs: number): number[] {
  const lastTapMs = tapTimesMs[tapTimesMs.length - 1] ?? -Infinity;
  return nowMs - lastTapMs > MAX_TAP_GAP_MS
    ? [nowMs]
    : [...tapTimesMs, nowMs].slice(-MAX_TAP_COUNT);
}

export function clampTempo(tempo: number): number {
  return Math.min(Math.max(Math.round(tempo), SONG_LIMITS.minTempo), SONG_LIMITS.maxTempo);
}

/** Returns beats per minute, or null before the second tap. */
export function getTappedTempo(tapTimesMs: readonly number[]): number | null {
  const beatCount = tapTimesMs.length - 1;
  if (beatCount < 1) return null;
  return clampTempo((60_000 * beatCount) / (tapTimesMs[beatCount]! - tapTimesMs[0]!));
}

/** Returns the clicks in a bar. A compound time such as 6/8 is counted in dotted quarters. */
export function getBeatsPerBar(timeSig: string | null): number {
  const [, numerator = "4", denominator] = /^([1-9]\d?)\/(\d+)$/.exec(timeSig ?? "") ?? [];
  const noteCount = Number(numerator);
  return denominator === "8" && noteCount > 3 && noteCount % 3 === 0 ? noteCount / 3 : noteCount;
}
