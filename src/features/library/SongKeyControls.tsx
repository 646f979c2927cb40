import { useLingui } from "@lingui/react/macro";
import type { Arrangement } from "@worship/core/chart/arrange-chart";
import { findEnharmonicKey, formatKey } from "@worship/core/music/key";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { SongPreferences } from "@/lib/songs/song-preferences";
import { CapoControls } from "@/src/components/chart/CapoControls";
import { ChartTextSizeRow } from "@/src/components/chart/ChartTextSizeRow";
import { ChartViewToggle } from "@/src/components/chart/ChartViewToggle";
import { describeKeys } from "@/src/components/chart/describe-keys";
import { TransposeStepper } from "@/src/components/chart/TransposeStepper";
import { Button } from "@/src/components/controls/Button";
import { Card } from "@/src/components/layout/Card";
import { Text } from "@/src/components/text/Text";
import { useHasLargeText } from "@/src/components/text/use-has-large-text";

interface SongKeyControlsProps {
  readonly arrangement: Arrangement;
  readonly preferences: SongPreferences;
  readonly onChange: (changes: Partial<SongPreferences>) => void;
}

/** Matches the space before a fret number or a separator. */
const UNBREAKABLE_SPACE_PATTERN = / (?=[\d·])/g;

export function SongKeyControls({
  arrangement,
  preferences,
  onChange,
}: SongKeyControlsProps): ReactNode {
  const { t, i18n } = useLingui();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasLargeText = useHasLargeText();
  if (!arrangement.keys)
    return (
      <Card style={styles.card}>
        <ChartTextSizeRow />
      </Card>
    );

  const otherKey = formatKey(findEnharmonicKey(arrangement.keys.sounding));
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text
          variant="title"
          color="textStrong"
          style={[styles.keyLine, hasLargeText && styles.largeKeyLine]}
        >
          {describeKeys(i18n, arrangement).replace(UNBREAKABLE_SPACE_PATTERN, "\u00A0")}
        </Text>
        <TransposeStepper
          value={preferences.transposeSemis}
          onChange={(transposeSemis) => onChange({ transposeSemis, flipEnharmonic: false })}
        />
      </View>
      <ChartViewToggle />
      <View style={[styles.row, styles.textButtons]}>
        <Button
          variant="text"
          icon={isExpanded ? "chevron-up" : "chevron-down"}
          aria-expanded={isExpanded}
          label={t`Capo and text size`}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.textButton}
        />
        {otherKey ? (
          <Button
            variant="text"
            label={t`Spell as ${otherKey}`}
            onPress={() => onChange({ flipEnharmonic: !preferences.flipEnharmonic })}
            style={styles.textButton}
          />
        ) : null}
      </View>
      {isExpanded && (
        <View>
          <CapoControls
            arrangement={arrangement}
            capoFret={preferences.capoFret}
            onChange={(capoFret) => onChange({ capoFret })}
          />
          <ChartTextSizeRow />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.md },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  keyLine: { flexGrow: 1, flexBasis: 120, paddingLeft: SPACING.xs },
  largeKeyLine: { flexBasis: 280, flexShrink: 1 },
  textButtons: { marginVertical: -SPACING.sm },
  textButton: { maxWidth: "100%", paddingHorizontal: SPACING.xs },
});
