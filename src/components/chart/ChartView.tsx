import { useLingui } from "@lingui/react/macro";
import type { ChordDoubt } from "@worship/core/assistant/music/doubtful-chords";
import type { Arrangement } from "@worship/core/chart/arrange-chart";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../text/Text";
import { ChartSectionView } from "./ChartSectionView";
import type { ChartDisplayProps } from "./LyricLineView";
import { useProgressiveSections } from "./use-progressive-sections";

interface ChartViewProps extends Omit<ChartDisplayProps, "doubts"> {
  readonly arrangement: Arrangement;
  readonly doubtsBySection?: readonly (readonly ChordDoubt[])[];
}

export function ChartView({
  arrangement,
  doubtsBySection,
  ...displayProps
}: ChartViewProps): ReactNode {
  const { t } = useLingui();
  const sections = useProgressiveSections(arrangement.sections);
  if (sections.length === 0)
    return <Text variant="quote" color="textMuted">{t`No lyrics or chords yet.`}</Text>;
  return (
    <View testID="chart" style={styles.chart}>
      {sections.map((section, index) => (
        <ChartSectionView
          key={index}
          section={section}
          view={arrangement.view}
          doubts={doubtsBySection?.[index]}
          {...displayProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { gap: SPACING.xl } });
