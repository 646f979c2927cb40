import { useLingui } from "@lingui/react/macro";
import type { SongFields } from "@worship/core/songs/song";
import type { SongFormValues } from "@worship/core/songs/song-form";
import { getLanguageName, UI_LANGUAGES } from "@worship/core/text/ui-language";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { ChoiceChips } from "../controls/ChoiceChips";
import { FieldRow } from "../forms/FieldRow";
import { FormTextField } from "../forms/FormTextField";
import { KeyField } from "../forms/KeyField";
import { Text } from "../text/Text";

export type SongFormControl = Control<SongFormValues, unknown, SongFields>;

export function SongMetadataFields({ control }: { control: SongFormControl }): ReactNode {
  const { t } = useLingui();
  const { value: key, onChange: setKey } = useController({ control, name: "key" }).field;
  const {
    value: language,
    onChange: setLanguage,
    onBlur: markLanguageTouched,
  } = useController({ control, name: "language" }).field;
  const listedLanguage = UI_LANGUAGES.find((code) => code === language) ?? "";
  const languageOptions = [
    ...UI_LANGUAGES.map((value) => ({ value, label: getLanguageName(value) })),
    { value: "", label: t`Other` },
  ];
  const selectLanguage = (code: string): void => {
    setLanguage(code);
    markLanguageTouched();
  };
  return (
    <View style={styles.fields}>
      <FormTextField control={control} name="artist" label={t`Artist`} autoCapitalize="words" />
      <FieldRow>
        <KeyField label={t`Written key`} emptyLabel={t`Not set`} value={key} onChange={setKey} />
        <FormTextField control={control} name="tempo" label={t`Tempo (BPM)`} inputMode="numeric" />
      </FieldRow>
      <FieldRow>
        <FormTextField
          control={control}
          name="timeSig"
          label={t`Time signature`}
          hint={t`Like 4/4`}
          keyboardType="numbers-and-punctuation"
        />
        <FormTextField
          control={control}
          name="hymnNumber"
          label={t`Hymn number`}
          hint={t`Like Bhajan 397`}
        />
      </FieldRow>
      <View>
        <Text variant="label" color="textMuted">{t`Language`}</Text>
        <ChoiceChips
          label={t`Language`}
          options={languageOptions}
          value={listedLanguage}
          onChange={selectLanguage}
        />
      </View>
      {listedLanguage === "" && (
        <FormTextField control={control} name="language" label={t`Name of the language`} />
      )}
      <FormTextField
        control={control}
        name="tags"
        label={t`Tags`}
        hint={t`Separate tags with commas.`}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.lg } });
