import { useLingui } from "@lingui/react/macro";
import type { Arrangement } from "@worship/core/chart/arrange-chart";
import { suggestArrangementCapo } from "@worship/core/chart/suggest-capo";
import { MAX_CAPO_FRET } from "@worship/core/music/capo";
import { formatKey, transposeKey } from "@worship/core/music/key";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "../controls/Chip";
import { Stepper } from "../controls/Stepper";
import { ListRow } from "../layout/ListRow";

interface CapoControlsProps {
  readonly arrangement: Arrangement;
  readonly capoFret: number;
  readonly onChange: (capoFret: number) => void;
}

/** The capo stepper, with the easiest fret as a one-tap suggestion. */
export function CapoControls({ arrangement, capoFret, onChange }: CapoControlsProps): ReactNode {
  const { t } = useLingui();
  if (!arrangement.keys) return null;
  const suggestedFret = suggestArrangementCapo(arrangement);
  const shapesKey = formatKey(transposeKey(arrangement.keys.sounding, -suggestedFret));
  return (
    <View>
      <ListRow
        title={t`Capo`}
        subtitle={arrangement.view === "standard" ? undefined : t`Used in the Standard view`}
        trailing={
          <Stepper
            value={capoFret}
            min={0}
            max={MAX_CAPO_FRET}
            valueText={String(capoFret)}
            decreaseLabel={t`Move capo down`}
            increaseLabel={t`Move capo up`}
            onChange={onChange}
          />
        }
      />
      <View style={styles.suggestion}>
        <Chip
          icon="lightbulb-on-outline"
          isSelected={capoFret === suggestedFret}
          label={
            suggestedFret === 0
              ? t`Easiest without a capo`
              : t`Easiest: capo ${suggestedFret}, ${shapesKey} shapes`
          }
          onPress={() => onChange(suggestedFret)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ suggestion: { alignItems: "flex-start" } });
