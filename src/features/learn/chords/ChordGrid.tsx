import { type Chord, formatChord } from "@worship/core/music/chord";
import { RADII, SPACING } from "@worship/tokens";
import { memo, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSettings } from "@/lib/settings/use-settings";
import { Touchable } from "@/src/components/controls/Touchable";
import { ChordDiagram } from "@/src/components/diagrams/ChordDiagram";
import { ChordSheet } from "@/src/components/diagrams/ChordSheet";
import { Text } from "@/src/components/text/Text";

const DIAGRAM_WIDTH = 92;

/** Small diagrams for the user's instrument. Pressing one opens its voicings. */
export const ChordGrid = memo(function ChordGrid({
  chords,
}: {
  chords: readonly Chord[];
}): ReactNode {
  const instrument = useSettings((settings) => settings.instrument);
  // An index, because changing the instrument in the sheet can transpose `chords` by the capo.
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const openChord = openIndex === null ? undefined : chords[openIndex];
  return (
    <View style={styles.grid}>
      {chords.map((chord, index) => (
        <Touchable key={formatChord(chord)} style={styles.cell} onPress={() => setOpenIndex(index)}>
          <Text variant="chord" color="accent">
            {formatChord(chord)}
          </Text>
          <ChordDiagram chord={chord} instrument={instrument} width={DIAGRAM_WIDTH} />
        </Touchable>
      ))}
      {openChord && <ChordSheet chord={openChord} onClose={() => setOpenIndex(null)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: SPACING.sm },
  cell: { width: DIAGRAM_WIDTH, alignItems: "center", gap: SPACING.xs, borderRadius: RADII.row },
});
