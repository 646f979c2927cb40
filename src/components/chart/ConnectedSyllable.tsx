import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../text/Text";
import { createThemedStyles } from "../theme/use-theme";

const MAX_CONNECTOR_WIDTH = 400;

/** A syllable and a line that fills any gap which a wider chord opens before the rest of its word. */
export function ConnectedSyllable({ text, scale }: { text: string; scale: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text variant="lyric" scale={scale} style={styles.text}>
        {text}
      </Text>
      <View testID="syllable-connector" style={styles.connector} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", overflow: "hidden" },
  text: { flexShrink: 1 },
  // The negative margin cancels the width. With flexGrow, Yoga would stretch the cell to a full line.
  connector: {
    width: MAX_CONNECTOR_WIDTH,
    marginRight: -MAX_CONNECTOR_WIDTH,
    height: 1,
    marginTop: 3,
    backgroundColor: colors.outline,
  },
}));
