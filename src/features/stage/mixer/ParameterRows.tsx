import { useLingui } from "@lingui/react/macro";
import { createControlTravel } from "@worship/core/stage/mixer/control-travel";
import type { NumericParameterName, SwitchParameterName } from "@worship/core/stage/mixer/model";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/src/components/controls/IconButton";
import { SwitchRow } from "@/src/components/controls/SwitchRow";
import { Text } from "@/src/components/text/Text";
import {
  formatParameterValue,
  ParameterSlider,
  type ParameterSliderProps,
} from "./ParameterSlider";
import { type StripProps, useParameter } from "./use-mixer";

interface RowProps<Name> extends StripProps {
  readonly name: Name;
  readonly index?: number;
  readonly label: string;
}

/** A labelled slider with its value and step buttons. */
export function SteppedSlider(props: ParameterSliderProps): ReactNode {
  const { t } = useLingui();
  const { label, parameter, value, isEditable, setValue } = props;
  const stepValue = (direction: 1 | -1): void => {
    if (value !== undefined) setValue(createControlTravel(parameter).nudgeValue(value, direction));
  };
  return (
    <View>
      <View style={styles.row}>
        <Text variant="supporting" color="textMuted" style={styles.label}>
          {label}
        </Text>
        <Text variant="button" style={styles.value}>
          {formatParameterValue(parameter, value)}
        </Text>
      </View>
      <View style={styles.row}>
        <IconButton
          icon="minus"
          label={t`Decrease ${label}`}
          disabled={!isEditable}
          onPress={() => stepValue(-1)}
        />
        <ParameterSlider {...props} />
        <IconButton
          icon="plus"
          label={t`Increase ${label}`}
          disabled={!isEditable}
          onPress={() => stepValue(1)}
        />
      </View>
    </View>
  );
}

/** A slider. It renders nothing when the desk does not offer the parameter. */
export function SliderRow({
  name,
  index,
  label,
  ...stripProps
}: RowProps<NumericParameterName>): ReactNode {
  const { parameter, ...control } = useParameter<number>(stripProps, name, index);
  return parameter && <SteppedSlider {...control} parameter={parameter} label={label} />;
}

/** A switch. It renders nothing when the desk does not offer the parameter. */
export function ToggleRow({
  name,
  index,
  label,
  ...stripProps
}: RowProps<SwitchParameterName>): ReactNode {
  const { parameter, value, isEditable, setValue } = useParameter<boolean>(stripProps, name, index);
  return (
    parameter && (
      <SwitchRow title={label} value={value === true} disabled={!isEditable} onChange={setValue} />
    )
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  label: { flex: 1 },
  value: { fontVariant: ["tabular-nums"] },
});
