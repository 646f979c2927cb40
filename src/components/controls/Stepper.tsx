import { RADII } from "@worship/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../text/Text";
import { createThemedStyles } from "../theme/use-theme";
import { IconButton } from "./IconButton";

export interface StepperProps {
  readonly value: number;
  readonly min: number;
  readonly max: number;
  readonly step?: number;
  readonly valueText: string;
  readonly decreaseLabel: string;
  readonly increaseLabel: string;
  readonly onChange: (value: number) => void;
}

export function Stepper({
  value,
  min,
  max,
  step = 1,
  valueText,
  decreaseLabel,
  increaseLabel,
  onChange,
}: StepperProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={decreaseLabel}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="bodyStrong" aria-live="polite" style={styles.value}>
        {valueText}
      </Text>
      <IconButton
        icon="plus"
        label={increaseLabel}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.inset,
  },
  value: { minWidth: 32, flexGrow: 1, textAlign: "center", fontVariant: ["tabular-nums"] },
}));
