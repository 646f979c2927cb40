import { useLingui } from "@lingui/react/macro";
import { formatChord, parseChord } from "@worship/core/music/chord";
import { LIBRARY_SUFFIXES } from "@worship/core/music/chord-shapes";
import { createChord } from "@worship/core/music/identify-chord";
import { getPitchClass } from "@worship/core/music/note";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSettings } from "@/lib/settings/use-settings";
import { SegmentedControl } from "@/src/components/controls/SegmentedControl";
import { SwitchRow } from "@/src/components/controls/SwitchRow";
import { ChordShapeBrowser } from "@/src/components/diagrams/ChordShapeBrowser";
import { InstrumentChips } from "@/src/components/diagrams/InstrumentChips";
import { useDiagramSettings } from "@/src/components/diagrams/use-diagram-settings";
import { SearchField } from "@/src/components/forms/SearchField";
import { AppBar } from "@/src/components/layout/AppBar";
import { Card } from "@/src/components/layout/Card";
import { Screen } from "@/src/components/layout/Screen";
import { ScrollContent } from "@/src/components/layout/ScrollContent";
import { Section } from "@/src/components/layout/Section";
import { Notice } from "@/src/components/states/Notice";
import { Text } from "@/src/components/text/Text";
import { ChipStrip } from "../ChipStrip";

/** The twelve pitch classes, in two rows so that each is wide enough to tap. */
const ROOT_ROWS = [
  [0, 1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10, 11],
];

export function ChordLibraryScreen(): ReactNode {
  const { t } = useLingui();
  const instrument = useSettings((settings) => settings.instrument);
  const isLeftHanded = useDiagramSettings((settings) => settings.isLeftHanded);
  const [chord, setChord] = useState(() => createChord(0, ""));
  const [query, setQuery] = useState("");
  const symbol = formatChord(chord);
  const rootPitchClass = getPitchClass(chord.root);
  const parseQuery = (text: string): ReturnType<typeof parseChord> =>
    parseChord(text.replace(/\s/g, ""));

  function selectChord(pitchClass: number, suffix: string): void {
    setChord(createChord(pitchClass, suffix));
    setQuery("");
  }

  function changeQuery(text: string): void {
    setQuery(text);
    setChord(parseQuery(text) ?? chord);
  }

  return (
    <Screen>
      <AppBar title={t`Chord library`} />
      <ScrollContent>
        <View style={styles.browser}>
          <SearchField label={t`Chord, such as D/F#`} value={query} onChangeText={changeQuery} />
          {query.trim() !== "" && !parseQuery(query) && (
            <Notice message={t`That is not a chord yet. Try G, Em7 or D/F#.`} />
          )}
          <View style={styles.pickers}>
            {ROOT_ROWS.map((pitchClasses, rowIndex) => (
              <SegmentedControl
                key={rowIndex}
                label={t`Root note`}
                options={pitchClasses.map((value) => ({
                  value,
                  label: createChord(value, chord.suffix).root,
                }))}
                value={rootPitchClass}
                onChange={(pitchClass) => selectChord(pitchClass, chord.suffix)}
              />
            ))}
            <ChipStrip
              label={t`Chord quality`}
              options={LIBRARY_SUFFIXES.map((value) => ({ value, label: value || t`Major` }))}
              value={chord.suffix}
              onChange={(suffix) => selectChord(rootPitchClass, suffix)}
            />
          </View>
          <Card>
            <Text
              role="heading"
              aria-level={2}
              variant="hero"
              color="textStrong"
              style={styles.symbol}
            >
              {symbol}
            </Text>
            <ChordShapeBrowser key={symbol + instrument} chord={chord} instrument={instrument} />
          </Card>
        </View>
        <Section title={t`Instrument`}>
          <InstrumentChips />
          {instrument !== "piano" && (
            <SwitchRow
              title={t`Left-handed diagrams`}
              value={isLeftHanded}
              onChange={(value) => useDiagramSettings.setState({ isLeftHanded: value })}
            />
          )}
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  browser: { gap: SPACING.sm },
  pickers: { gap: SPACING.xs },
  symbol: { textAlign: "center" },
});
