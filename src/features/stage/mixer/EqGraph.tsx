import { useLingui } from "@lingui/react/macro";
import { createParameterKey, type EqType } from "@worship/core/stage/mixer/model";
import { computeEqGainDb, type EqBand } from "@worship/core/stage/mixer/response-curves";
import { clampNumber } from "@worship/core/stage/numbers";
import { RADII, SIZES } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Svg, { Line, Polygon, Polyline } from "react-native-svg";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles, useColors } from "@/src/components/theme/use-theme";
import {
  FrequencyGraph,
  getFrequencyAt,
  getFrequencyPosition,
  GRAPH_HEIGHT,
} from "../controls/FrequencyGraph";
import { useRelativeDrag } from "../controls/use-relative-drag";
import { type StripProps, useMixerValues, useParameter } from "./use-mixer";

const RANGE_DB = 22;
const DB_PER_DP = (2 * RANGE_DB) / GRAPH_HEIGHT;
const CURVE_STEP = 2;
const BAND_PARAMETERS = ["eqFrequency", "eqGain", "eqQ", "eqType", "eqBandOn"] as const;

interface EqGraphProps extends StripProps {
  readonly bands: readonly number[];
  readonly selectedBand: number;
  readonly onSelectBand: (band: number) => void;
}

interface BandHandleProps extends StripProps {
  readonly band: number;
  readonly graphWidth: number;
  readonly isSelected: boolean;
  readonly onSelect: () => void;
}

function getGainY(gainDb: number): number {
  return clampNumber((RANGE_DB - gainDb) / DB_PER_DP, 0, GRAPH_HEIGHT);
}

function BandHandle({
  band,
  graphWidth,
  isSelected,
  onSelect,
  ...stripProps
}: BandHandleProps): ReactNode {
  const styles = useStyles();
  const frequency = useParameter<number>(stripProps, "eqFrequency", band);
  const gain = useParameter<number>(stripProps, "eqGain", band);
  const position = getFrequencyPosition(frequency.value ?? 1000);
  const gainDb = gain.value ?? 0;
  const gesture = useRelativeDrag(
    frequency.isEditable && gain.isEditable,
    () => (deltaX, deltaY) => {
      frequency.setValue(Number(getFrequencyAt(position + deltaX / graphWidth).toPrecision(3)));
      gain.setValue(Math.round(2 * (gainDb - deltaY * DB_PER_DP)) / 2);
    },
  )
    .minDistance(3)
    .onBegin(onSelect);
  if (frequency.value === undefined || gain.value === undefined) return null;
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID={`eq-band-${band}`}
        style={[styles.handle, { left: position * graphWidth, top: getGainY(gainDb) }]}
      >
        <View style={[styles.dot, isSelected && styles.selectedDot]}>
          <Text variant="label" color={isSelected ? "onPrimary" : "text"} maxFontSizeMultiplier={1}>
            {band}
          </Text>
        </View>
      </View>
    </GestureDetector>
  );
}

function useActiveBands({ session, strip }: StripProps, bands: readonly number[]): EqBand[] {
  const keys = bands.flatMap((band) =>
    BAND_PARAMETERS.map((name) => createParameterKey(strip, name, band)),
  );
  const values = useMixerValues(session, keys);
  return bands.flatMap((_, index) => {
    const [frequencyHz, gainDb, q, type = "peq", isOn = true] = values.slice(
      index * BAND_PARAMETERS.length,
    );
    const isKnown =
      typeof frequencyHz === "number" && typeof gainDb === "number" && typeof q === "number";
    return isKnown && isOn ? { frequencyHz, gainDb, q, type: type as EqType } : [];
  });
}

export function EqGraph({
  bands,
  selectedBand,
  onSelectBand,
  ...stripProps
}: EqGraphProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const activeBands = useActiveBands(stripProps, bands);
  const isBypassed = useParameter<boolean>(stripProps, "eqOn").value === false;
  const zeroY = getGainY(0);
  return (
    <FrequencyGraph label={t`EQ response curve`}>
      {(width) => {
        const points = Array.from({ length: width / CURVE_STEP + 1 }, (_, index) => {
          const x = index * CURVE_STEP;
          return `${x},${getGainY(computeEqGainDb(activeBands, getFrequencyAt(x / width))).toFixed(1)}`;
        }).join(" ");
        return (
          <>
            <Svg width={width} height={GRAPH_HEIGHT} style={StyleSheet.absoluteFill}>
              <Line
                x1={0}
                x2={width}
                y1={zeroY}
                y2={zeroY}
                stroke={colors.outline}
                strokeDasharray="2 4"
              />
              {!isBypassed && (
                <Polygon
                  points={`0,${zeroY} ${points} ${width},${zeroY}`}
                  fill={colors.gold}
                  opacity={0.35}
                />
              )}
              <Polyline
                points={points}
                fill="none"
                stroke={isBypassed ? colors.outline : colors.accent}
                strokeWidth={2}
              />
            </Svg>
            {bands.map((band) => (
              <BandHandle
                key={band}
                {...stripProps}
                band={band}
                graphWidth={width}
                isSelected={band === selectedBand}
                onSelect={() => onSelectBand(band)}
              />
            ))}
          </>
        );
      }}
    </FrequencyGraph>
  );
}

const useStyles = createThemedStyles((colors) => ({
  handle: {
    position: "absolute",
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    margin: -SIZES.touchTarget / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  dot: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
  selectedDot: { backgroundColor: colors.primary },
}));
