import type { ReactNode } from "react";
import { View } from "react-native";
import type { ChoiceProps } from "../controls/choice";
import { RadioRow } from "../layout/RadioRow";
import { Sheet } from "./Sheet";

/** A sheet of radio rows that closes when one is chosen. */
export function ChoiceSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }): ReactNode {
  return (
    <Sheet title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            isChecked={option.value === value}
            title={option.label}
            subtitle={option.subtitle}
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
