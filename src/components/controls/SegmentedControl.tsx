import { RADII, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../text/Text";
import { createThemedStyles } from "../theme/use-theme";
import type { ChoiceProps } from "./choice";
import { Touchable } from "./Touchable";

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="button" color={isSelected ? "onPrimary" : "text"}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 2,
    borderRadius: 24,
    backgroundColor: colors.inset,
  },
  segment: {
    flexGrow: 1,
    minHeight: 44,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
  },
  selected: { backgroundColor: colors.primary },
}));
