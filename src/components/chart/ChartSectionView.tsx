import { useLingui } from "@lingui/react/macro";
import type { ArrangedLine, ArrangedSection } from "@worship/core/chart/arrange-chart";
import type { ChartViewMode } from "@worship/core/chart/chord-renderer";
import { printChartLine } from "@worship/core/chart/print-chart";
import { SPACING } from "@worship/tokens";
import { memo, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Text } from "../text/Text";
import { createThemedStyles } from "../theme/use-theme";
import { type ChartDisplayProps, LyricLineView } from "./LyricLineView";
import { translateSectionName } from "./translate-section-name";

interface ChartSectionViewProps extends ChartDisplayProps {
  readonly section: ArrangedSection;
  readonly view: ChartViewMode;
}

function isDisplayedLine(line: ArrangedLine): boolean {
  return line.type === "directive" ? line.name === "key" : line.type !== "remark";
}

export const ChartSectionView = memo(function ChartSectionView({
  section,
  view,
  scale,
  doubts,
  onPressChord,
}: ChartSectionViewProps): ReactNode {
  const { t, i18n } = useLingui();
  const styles = useStyles();
  const name = translateSectionName(i18n, section);
  const lines = section.lines.filter(isDisplayedLine);
  if (!name && lines.length === 0) return null;

  const renderLine = (line: ArrangedLine, index: number): ReactNode => {
    switch (line.type) {
      case "lyric":
        return (
          <LyricLineView
            key={index}
            segments={line.segments}
            showsKeyboards={view === "piano"}
            scale={scale}
            doubts={doubts}
            onPressChord={onPressChord}
          />
        );
      case "directive": {
        const keyName = line.value;
        return (
          <Text
            key={index}
            variant="button"
            color="accent"
            scale={scale}
          >{t`Key changes to ${keyName}`}</Text>
        );
      }
      case "blank":
        return <View key={index} style={styles.blankLine} />;
      default:
        return (
          <Text key={index} variant="quote" color="textMuted" scale={scale}>
            {line.text}
          </Text>
        );
    }
  };

  return (
    <View style={[styles.section, section.kind === "chorus" && styles.chorus]}>
      {name ? (
        <Text
          role="heading"
          aria-level={2}
          variant="eyebrow"
          color="textMuted"
          scale={Math.max(1, scale)}
        >
          {name}
        </Text>
      ) : null}
      {lines.some(({ type }) => type === "literal") ? (
        <ScrollView horizontal tabIndex={0}>
          <Text variant="mono" scale={scale}>
            {lines.map(printChartLine).join("\n")}
          </Text>
        </ScrollView>
      ) : (
        lines.map(renderLine)
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  section: { gap: SPACING.xs },
  chorus: { paddingLeft: SPACING.md, borderLeftWidth: 3, borderLeftColor: colors.gold },
  blankLine: { height: SPACING.md },
}));
