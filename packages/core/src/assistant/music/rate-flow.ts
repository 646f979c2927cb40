import { convertToMode, getKeyDistance, parseKey } from "../../music/key";
import { memoizeByText } from "../../text/memoize";
import { sortByScore } from "../sort-by-score";

interface FlowSong {
  readonly title: string;
  readonly key: string;
  readonly tempo: number | null;
}

type KeyRelation = "same" | "close" | "step" | "distant" | "unknown";

export interface Transition {
  readonly from: FlowSong;
  readonly to: FlowSong;
  readonly keyRelation: KeyRelation;
  readonly isTempoJump: boolean;
  /** 0 for a jarring change to 10 for a seamless one. */
  readonly score: number;
}

interface FlowRating {
  /** A whole number from 1 to 10. */
  readonly score: number;
  readonly transitions: readonly Transition[];
  readonly weakestTransition: Transition;
  /** Set when three or more songs are all slow or all fast. */
  readonly uniformPace: "slow" | "fast" | null;
}

export const TEMPO_BOUNDS = { maxSlow: 80, minFast: 108 } as const;

const KEY_PENALTIES: Record<KeyRelation, number> = {
  same: 0,
  close: 0.5,
  step: 1.5,
  unknown: 1.5,
  distant: 4,
};
/** By upward semitones between the two keys' relative majors. */
// oxfmt-ignore
const KEY_RELATIONS: readonly KeyRelation[] = [
  "same", "step", "step", "distant", "distant", "close",
  "distant", "close", "distant", "distant", "step", "distant",
];
const MAX_REORDERED_SONGS = 15;
const MIN_REORDER_GAIN = 1;
const TEMPO = { freeChange: 12, jump: 30, bpmPerPoint: 10, maxPenalty: 5 };

/** `keyPair` is two key names joined by a line feed. */
const getKeyRelation = memoizeByText((keyPair): KeyRelation => {
  const [from, to] = keyPair.split("\n").map(parseKey);
  if (!from || !to) return "unknown";
  if (getKeyDistance(from, to) === 0) return from.isMinor === to.isMinor ? "same" : "close";
  const relation =
    KEY_RELATIONS[getKeyDistance(convertToMode(from, false), convertToMode(to, false))]!;
  return relation === "same" ? "close" : relation;
});

export function rateTransition(from: FlowSong, to: FlowSong): Transition {
  const keyRelation = getKeyRelation(`${from.key}\n${to.key}`);
  const tempoChange = from.tempo && to.tempo ? Math.abs(to.tempo - from.tempo) : 0;
  const tempoPenalty = Math.min(
    TEMPO.maxPenalty,
    Math.max(0, tempoChange - TEMPO.freeChange) / TEMPO.bpmPerPoint,
  );
  const score = 10 - KEY_PENALTIES[keyRelation] - tempoPenalty;
  return { from, to, keyRelation, isTempoJump: tempoChange > TEMPO.jump, score };
}

function getUniformPace(songs: readonly FlowSong[]): FlowRating["uniformPace"] {
  if (songs.length < 3) return null;
  if (songs.every(({ tempo }) => tempo && tempo <= TEMPO_BOUNDS.maxSlow)) return "slow";
  return songs.every(({ tempo }) => tempo && tempo >= TEMPO_BOUNDS.minFast) ? "fast" : null;
}

/** Rates the key and tempo changes of a set. Returns null when no two neighbours can be compared. */
export function rateFlow(songs: readonly FlowSong[]): FlowRating | null {
  const transitions = songs.slice(1).map((song, index) => rateTransition(songs[index]!, song));
  const isComparable = ({ keyRelation, from, to }: Transition): boolean =>
    keyRelation !== "unknown" || Boolean(from.tempo && to.tempo);
  if (!transitions.some(isComparable)) return null;
  const weakestTransition = transitions.reduce((weakest, transition) =>
    transition.score < weakest.score ? transition : weakest,
  );
  const meanScore = transitions.reduce((sum, { score }) => sum + score, 0) / transitions.length;
  const uniformPace = getUniformPace(songs);
  // One bad change is what a congregation notices, so it counts as much as the mean.
  const score = (meanScore + weakestTransition.score) / 2 - (uniformPace ? 2 : 0);
  return { score: Math.max(1, Math.round(score)), transitions, weakestTransition, uniformPace };
}

function orderByBestTransition(first: FlowSong, songs: readonly FlowSong[]): FlowSong[] {
  const remaining = songs.filter((song) => song !== first);
  const [next] = sortByScore(remaining, (song) => rateTransition(first, song).score);
  return next ? [first, ...orderByBestTransition(next, remaining)] : [first];
}

/** Returns an order of `songs` that rates at least MIN_REORDER_GAIN higher, or null. */
export function findBetterOrder(songs: readonly FlowSong[]): FlowSong[] | null {
  if (songs.length > MAX_REORDERED_SONGS) return null;
  const getScore = (order: readonly FlowSong[]): number => rateFlow(order)?.score ?? 0;
  const [best] = sortByScore(
    songs.map((first) => orderByBestTransition(first, songs)),
    getScore,
  );
  return best && getScore(best) >= getScore(songs) + MIN_REORDER_GAIN ? best : null;
}
