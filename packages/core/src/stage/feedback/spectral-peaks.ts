import type { Spectrum } from "../mixer/model";

export interface SpectralPeak {
  readonly bin: number;
  /** Interpolated between bins. */
  readonly frequencyHz: number;
  readonly binWidthHz: number;
  readonly levelDb: number;
  /** The level above the mean of the bins 3 to 5 away on each side. */
  readonly prominenceDb: number;
}

const NEIGHBOUR_OFFSETS = [-5, -4, -3, 3, 4, 5];
const MIN_PROMINENCE_DB = 7;

/** Returns the local maxima of at least `minLevelDb` that stand out from nearby bins. */
export function findSpectralPeaks(
  { frequenciesHz, levelsDb }: Spectrum,
  minLevelDb: number,
): SpectralPeak[] {
  const peaks: SpectralPeak[] = [];
  for (let bin = 1; bin < levelsDb.length - 1; bin++) {
    const centreDb = levelsDb[bin]!;
    if (centreDb < minLevelDb) continue;
    const belowDb = levelsDb[bin - 1]!;
    const aboveDb = levelsDb[bin + 1]!;
    if (centreDb <= belowDb || centreDb < aboveDb) continue;

    let neighbourSumDb = 0;
    for (const offset of NEIGHBOUR_OFFSETS)
      neighbourSumDb += levelsDb[bin + offset] ?? levelsDb[bin - offset]!;
    const prominenceDb = centreDb - neighbourSumDb / NEIGHBOUR_OFFSETS.length;
    if (!(prominenceDb >= MIN_PROMINENCE_DB)) continue;

    const binOffset = (belowDb - aboveDb) / (2 * (belowDb - 2 * centreDb + aboveDb));
    const binWidthHz = (frequenciesHz[bin + 1]! - frequenciesHz[bin - 1]!) / 2;
    const frequencyHz = frequenciesHz[bin]! + binOffset * binWidthHz;
    peaks.push({ bin, frequencyHz, binWidthHz, levelDb: centreDb, prominenceDb });
  }
  return peaks;
}
