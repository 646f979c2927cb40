import { detectKey } from "../music/detect-key";
import {
  convertToMode,
  findEnharmonicKey,
  type MusicalKey,
  parseKey,
  transposeKey,
} from "../music/key";
import type { Chart } from "./chart";
import { getChartChords, getDirectiveValue } from "./chart-content";

export interface KeySettings {
  /** The song's `key` field. Empty means unknown. */
  readonly songKey: string;
  readonly keyOverride?: string | null;
  readonly transposeSemis?: number;
  readonly capoFret?: number;
  /** Selects the other spelling of an enharmonic sounding key, such as Gb for F#. */
  readonly flipEnharmonic?: boolean;
}

export interface ChartKeys {
  /** The key of the chords in the body. */
  readonly written: MusicalKey;
  /** The key that the congregation hears. */
  readonly sounding: MusicalKey;
  /** The key of the shapes played behind the capo. */
  readonly shapes: MusicalKey;
  /** True when the song states no key and `written` was estimated from its chords. */
  readonly isEstimated: boolean;
}

/** Resolves the keys of a chart. Returns null when it has neither a stated key nor chords. */
export function resolveChartKeys(chart: Chart, settings: KeySettings): ChartKeys | null {
  const statedKey = parseKey(settings.songKey) ?? parseKey(getDirectiveValue(chart, "key") ?? "");
  const override = parseKey(settings.keyOverride ?? "");
  const written = statedKey ?? detectKey(getChartChords(chart)) ?? override;
  if (!written) return null;
  const transposed = transposeKey(
    override ? convertToMode(override, written.isMinor) : written,
    settings.transposeSemis ?? 0,
  );
  const sounding = (settings.flipEnharmonic && findEnharmonicKey(transposed)) || transposed;
  return {
    written,
    sounding,
    shapes: transposeKey(sounding, -(settings.capoFret ?? 0)),
    isEstimated: !statedKey,
  };
}
