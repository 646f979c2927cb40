import { useLingui } from "@lingui/react/macro";
import { convertChordsOverLyrics, hasChordLines } from "@worship/core/chart/chords-over-lyrics";
import { parseChart } from "@worship/core/chart/parse-chart";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useDeferredValue, useMemo } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Button } from "../controls/Button";
import { FormTextField } from "../forms/FormTextField";
import { Notice } from "../states/Notice";
import { ChartWarnings } from "./ChartWarnings";
import type { SongFormControl } from "./SongMetadataFields";

/** The ChordPro text, with its warnings and an offer to convert chords-over-lyrics. */
export function SongBodyField({ control }: { control: SongFormControl }): ReactNode {
  const { t } = useLingui();
  const { value: body, onChange: setBody } = useController({ control, name: "body" }).field;
  const deferredBody = useDeferredValue(body);
  const warnings = useMemo(() => parseChart(deferredBody).warnings, [deferredBody]);
  const canConvert = useMemo(() => hasChordLines(deferredBody), [deferredBody]);
  return (
    <View style={styles.field}>
      <FormTextField
        multiline
        control={control}
        name="body"
        label={t`Lyrics and chords`}
        hint={t`Put each chord in square brackets before its syllable: A[G]mazing grace. Or paste a chord sheet.`}
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.input}
      />
      {canConvert && (
        <Notice message={t`Some chords are on their own lines, so they will not transpose.`}>
          <Button
            variant="outlined"
            icon="auto-fix"
            label={t`Put chords in the lyrics`}
            onPress={() => setBody(convertChordsOverLyrics(body))}
          />
        </Notice>
      )}
      <ChartWarnings warnings={warnings} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm }, input: { height: 260 } });
