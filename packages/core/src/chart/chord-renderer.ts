import * as Interval from "@tonaljs/interval";
import { type Chord, formatChord, transposeChord } from "../music/chord";
import { mapChordText } from "../music/chord-text";
import type { MusicalKey } from "../music/key";
import { formatNashvilleChord } from "../music/nashville";
import { respellChordInKey } from "../music/respell";
import { memoizeByText } from "../text/memoize";

export const CHART_VIEWS = ["standard", "nashville", "bass", "piano"] as const;
export type ChartViewMode = (typeof CHART_VIEWS)[number];

export interface RenderedChord {
  /** The bracket's content in the notation of the view. */
  readonly chord: string;
  /** The bracket's content as transposed chord symbols, for diagrams. */
  readonly symbol: string;
}

export type ChordRenderer = (chordText: string) => RenderedChord;

function createChordRenderer(
  writtenKey: MusicalKey,
  targetKey: MusicalKey,
  view: ChartViewMode,
): ChordRenderer {
  const interval = Interval.distance(writtenKey.tonic, targetKey.tonic);
  const convertChord = (chord: Chord): Chord =>
    interval === "1P" ? chord : transposeChord(respellChordInKey(chord, writtenKey), interval);
  const formatBassNote = (chord: Chord): string => {
    const { root, bass } = convertChord(chord);
    return bass ?? root;
  };
  const formatNumber = (chord: Chord): string =>
    formatNashvilleChord(respellChordInKey(chord, writtenKey), writtenKey);

  return memoizeByText((chordText) => {
    const symbol = mapChordText(chordText, (chord) => formatChord(convertChord(chord)));
    if (view === "nashville") return { symbol, chord: mapChordText(chordText, formatNumber) };
    if (view === "bass") return { symbol, chord: mapChordText(chordText, formatBassNote) };
    return { symbol, chord: symbol };
  });
}

/** Bounded by the number of key spellings squared, times the views. */
const renderers = new Map<string, ChordRenderer>();

/** Returns a cached function that converts bracket contents from `writtenKey` to `targetKey`. */
export function getChordRenderer(
  writtenKey: MusicalKey,
  targetKey: MusicalKey,
  view: ChartViewMode,
): ChordRenderer {
  const cacheKey = `${writtenKey.tonic} ${writtenKey.isMinor} ${targetKey.tonic} ${view}`;
  const renderer = renderers.get(cacheKey) ?? createChordRenderer(writtenKey, targetKey, view);
  renderers.set(cacheKey, renderer);
  return renderer;
}
