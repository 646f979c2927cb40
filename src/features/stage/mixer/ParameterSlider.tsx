import {
  createControlTravel,
  getControlFacts,
  type ScaledControl,
} from "@worship/core/stage/mixer/control-travel";
import { RADII, SHADOWS, SIZES } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import { createSliderProps } from "@/src/components/controls/slider-props";
import { useRelativeDrag } from "../controls/use-relative-drag";
import { VALUE_FORMATTERS } from "./mixer-labels";

export interface ParameterSliderProps {
  readonly label: string;
  readonly parameter: ScaledControl;
  readonly value: number | undefined;
  readonly isEditable: boolean;
  readonly setValue: (value: number) => void;
}

const THUMB_WIDTH = 20;
const DRAG_THRESHOLD = 6;

export function formatParameterValue(parameter: ScaledControl, value: number | undefined): string {
  if (value === undefined) return "–";
  const { scale } = parameter;
  const text = VALUE_FORMATTERS[getControlFacts(parameter).unit](value);
  return scale.isUnconfirmed || scale.isApproximate ? `≈${text}` : text;
}

/** A horizontal fader. It moves by the distance dragged, so a tap or a vertical scroll changes nothing. */
export function ParameterSlider({
  label,
  parameter,
  value,
  isEditable,
  setValue,
}: ParameterSliderProps): ReactNode {
  const styles = useStyles();
  const [travelWidth, setTravelWidth] = useState(0);
  const { getPosition, moveValue, nudgeValue } = createControlTravel(parameter);
  const gesture = useRelativeDrag(isEditable && travelWidth > 0, () => (deltaX) => {
    if (value !== undefined) setValue(moveValue(value, deltaX / travelWidth));
  })
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD]);
  const percent = value === undefined ? 0 : 100 * getPosition(value);
  const { min, max } = parameter.scale.range!;

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...createSliderProps(percent, (direction) => {
          if (isEditable && value !== undefined) setValue(nudgeValue(value, direction));
        })}
        aria-label={label}
        aria-disabled={!isEditable}
        aria-valuetext={formatParameterValue(parameter, value)}
        style={styles.target}
      >
        <View
          style={styles.track}
          onLayout={({ nativeEvent }) => setTravelWidth(nativeEvent.layout.width)}
        >
          {parameter.name !== "pan" && (
            <View style={[styles.fill, isEditable && styles.editable, { width: `${percent}%` }]} />
          )}
          {min < 0 && max > 0 && (
            <View style={[styles.zeroMark, { left: `${100 * getPosition(0)}%` }]} />
          )}
          {value !== undefined && (
            <View style={[styles.thumb, isEditable && styles.editable, { left: `${percent}%` }]}>
              <View style={styles.thumbLine} />
            </View>
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    flexGrow: 1,
    height: SIZES.touchTarget,
    justifyContent: "center",
    paddingHorizontal: THUMB_WIDTH / 2,
  },
  track: {
    height: 6,
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.divider,
  },
  fill: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.outline },
  zeroMark: {
    position: "absolute",
    width: 2,
    height: 18,
    marginLeft: -1,
    backgroundColor: colors.outline,
  },
  thumb: {
    position: "absolute",
    width: THUMB_WIDTH,
    height: 32,
    marginLeft: -THUMB_WIDTH / 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 6,
    backgroundColor: colors.outline,
    boxShadow: SHADOWS.card,
  },
  thumbLine: { width: 2, height: 18, borderRadius: 1, backgroundColor: colors.card },
  editable: { backgroundColor: colors.primary },
}));
