import { useLingui } from "@lingui/react/macro";
import { type Chord, formatChord } from "@worship/core/music/chord";
import { getChordNotes } from "@worship/core/music/chord-notes";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSettings } from "@/lib/settings/use-settings";
import { Sheet } from "../overlays/Sheet";
import { Text } from "../text/Text";
import { ChordDiagram } from "./ChordDiagram";
import { InstrumentChips } from "./InstrumentChips";

const DIAGRAM_WIDTH = 210;

export function ChordSheet({ chord, onClose }: { chord: Chord; onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const instrument = useSettings((settings) => settings.instrument);
  const notes = getChordNotes(chord).join(" · ");
  const { bass } = chord;
  return (
    <Sheet title={formatChord(chord)} onClose={onClose}>
      <View style={styles.diagram}>
        <ChordDiagram chord={chord} instrument={instrument} width={DIAGRAM_WIDTH} />
        <Text variant="bodyStrong">{bass ? t`${notes}, with ${bass} in the bass` : notes}</Text>
      </View>
      <InstrumentChips />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  diagram: {
    minHeight: DIAGRAM_WIDTH + SPACING.xxl,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
  },
});
