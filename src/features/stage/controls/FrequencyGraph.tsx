import { RADII } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";

export const GRAPH_HEIGHT = 180;

const MIN_HZ = 20;
const MAX_HZ = 20_000;
const GRID_LINES = [
  { frequencyHz: 100, label: "100" },
  { frequencyHz: 1000, label: "1k" },
  { frequencyHz: 10_000, label: "10k" },
];

/** Returns the horizontal position of `frequencyHz`, from 0 to 1. */
export function getFrequencyPosition(frequencyHz: number): number {
  return Math.log(frequencyHz / MIN_HZ) / Math.log(MAX_HZ / MIN_HZ);
}

export function getFrequencyAt(position: number): number {
  return MIN_HZ * (MAX_HZ / MIN_HZ) ** position;
}

/** A plot area with a logarithmic frequency axis. `children` draws on it once its width is known. */
export function FrequencyGraph({
  label,
  children,
}: {
  label: string;
  children: (width: number) => ReactNode;
}): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.graph}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {GRID_LINES.map((line) => (
        <View
          key={line.label}
          style={[styles.gridLine, { left: width * getFrequencyPosition(line.frequencyHz) }]}
        >
          <Text variant="label" color="textMuted" maxFontSizeMultiplier={1} selectable={false}>
            {line.label}
          </Text>
        </View>
      ))}
      {width > 0 && children(width)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  graph: { height: GRAPH_HEIGHT, borderRadius: RADII.row, backgroundColor: colors.inset },
  gridLine: {
    position: "absolute",
    top: 0,
    bottom: 0,
    justifyContent: "flex-end",
    padding: 2,
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
  },
}));
