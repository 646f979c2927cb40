import { useLingui } from "@lingui/react/macro";
import { RADII, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Line, Polyline } from "react-native-svg";
import { Text } from "@/src/components/text/Text";
import { useHasLargeText } from "@/src/components/text/use-has-large-text";
import { createThemedStyles, useColors } from "@/src/components/theme/use-theme";

/** Both axes run from this many dB below full scale up to 0, at one unit a dB. */
const RANGE_DB = 80;
const SIZE = 144;

interface TransferCurveProps {
  readonly thresholdDb: number;
  /** The desk reports the threshold only, so the slope is an illustration. */
  readonly isSketch: boolean;
  readonly getOutputDb: (inputDb: number) => number;
}

export function TransferCurve({
  thresholdDb,
  isSketch,
  getOutputDb,
}: TransferCurveProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const points = Array.from(
    { length: 2 * RANGE_DB + 1 },
    (_, step) => `${step / 2},${-getOutputDb(step / 2 - RANGE_DB)}`,
  );
  const thresholdX = RANGE_DB + thresholdDb;
  return (
    <View style={[styles.figure, !hasLargeText && styles.row]}>
      <View accessible role="img" aria-label={t`Transfer curve`} style={styles.plot}>
        <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${RANGE_DB} ${RANGE_DB}`}>
          <Line
            x1={0}
            y1={RANGE_DB}
            x2={RANGE_DB}
            y2={0}
            stroke={colors.outline}
            strokeWidth={0.4}
            strokeDasharray="1 2"
          />
          <Line
            x1={thresholdX}
            x2={thresholdX}
            y1={0}
            y2={RANGE_DB}
            stroke={colors.gold}
            strokeWidth={0.8}
          />
          <Polyline
            points={points.join(" ")}
            fill="none"
            stroke={colors.accent}
            strokeWidth={1.4}
            strokeDasharray={isSketch ? "3 2" : undefined}
          />
        </Svg>
      </View>
      <Text variant="supporting" color="textMuted" style={!hasLargeText && styles.caption}>
        {isSketch
          ? t`This mixer reports only the threshold, so the slope is a sketch.`
          : t`Input runs across and output runs up. The upright line is the threshold.`}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row" },
  figure: { alignItems: "center", gap: SPACING.lg },
  plot: { borderRadius: RADII.row, overflow: "hidden", backgroundColor: colors.inset },
  caption: { flex: 1 },
}));
