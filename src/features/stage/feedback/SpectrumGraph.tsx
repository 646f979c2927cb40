import { useLingui } from "@lingui/react/macro";
import type { Spectrum } from "@worship/core/stage/mixer/model";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Line, Path } from "react-native-svg";
import { useColors } from "@/src/components/theme/use-theme";
import {
  FrequencyGraph,
  getFrequencyAt,
  getFrequencyPosition,
  GRAPH_HEIGHT,
} from "../controls/FrequencyGraph";
import { useFeedback, useLatestSpectrum } from "./feedback-store";

const FLOOR_DB = -90;
const BAR_COUNT = 60;
/** Leaves room for the frequency labels. */
const BASELINE_Y = GRAPH_HEIGHT - 20;
const BAR_UPPER_EDGES_HZ = Array.from({ length: BAR_COUNT }, (_, bar) =>
  getFrequencyAt((bar + 1) / BAR_COUNT),
);

/** Returns one vertical stroke for each sixth of an octave, as high as its loudest bin. */
function buildBarsPath({ frequenciesHz, levelsDb }: Spectrum, barPitch: number): string {
  let bin = 0;
  return BAR_UPPER_EDGES_HZ.map((upperEdgeHz, bar) => {
    let levelDb = Math.max(FLOOR_DB, levelsDb[bin] ?? FLOOR_DB);
    for (; frequenciesHz[bin]! < upperEdgeHz; bin++) levelDb = Math.max(levelDb, levelsDb[bin]!);
    return `M${((bar + 0.5) * barPitch).toFixed(1)} ${BASELINE_Y}V${Math.round((BASELINE_Y * levelDb) / FLOOR_DB)}`;
  }).join("");
}

function SpectrumBars({ width }: { width: number }): ReactNode {
  const colors = useColors();
  const spectrum = useLatestSpectrum();
  const howl = useFeedback((state) => state.howl);
  const howlX = howl && width * getFrequencyPosition(howl.frequencyHz);
  const barPitch = width / BAR_COUNT;
  return (
    <Svg width={width} height={GRAPH_HEIGHT} style={StyleSheet.absoluteFill}>
      <Line x1={0} x2={width} y1={BASELINE_Y} y2={BASELINE_Y} stroke={colors.outline} />
      {spectrum && (
        <Path
          d={buildBarsPath(spectrum, barPitch)}
          stroke={colors.primary}
          strokeWidth={0.7 * barPitch}
        />
      )}
      {howlX !== null && (
        <Line x1={howlX} x2={howlX} y1={0} y2={BASELINE_Y} stroke={colors.error} strokeWidth={2} />
      )}
    </Svg>
  );
}

export function SpectrumGraph(): ReactNode {
  const { t } = useLingui();
  return (
    <FrequencyGraph label={t`Sound spectrum`}>
      {(width) => <SpectrumBars width={width} />}
    </FrequencyGraph>
  );
}
