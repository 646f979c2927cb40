import { valibotResolver } from "@hookform/resolvers/valibot";
import { useLingui } from "@lingui/react/macro";
import { resolveChartKeys } from "@worship/core/chart/chart-keys";
import { parseChart } from "@worship/core/chart/parse-chart";
import { setItemFormSchema } from "@worship/core/sets/set-forms";
import type { SetItemFields } from "@worship/core/sets/setlist";
import type { Song } from "@worship/core/songs/song";
import { formatDuration } from "@worship/core/text/duration";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { TranslationChips } from "@/src/components/bible/TranslationChips";
import { Button } from "@/src/components/controls/Button";
import { FieldRow } from "@/src/components/forms/FieldRow";
import { FormSheet } from "@/src/components/forms/FormSheet";
import { FormTextField } from "@/src/components/forms/FormTextField";
import { KeyField } from "@/src/components/forms/KeyField";
import { Section } from "@/src/components/layout/Section";

interface SetItemSheetProps {
  readonly title: string;
  readonly fields: SetItemFields;
  readonly song?: Song | null;
  readonly onSubmit: (fields: SetItemFields) => Promise<void>;
  readonly onRemove?: () => void;
  readonly onClose: () => void;
}

function getSongMode(song: Song): "major" | "minor" | undefined {
  const keys = resolveChartKeys(parseChart(song.body), { songKey: song.key });
  if (!keys) return undefined;
  return keys.written.isMinor ? "minor" : "major";
}

export function SetItemSheet({
  title,
  fields,
  song,
  onSubmit,
  onRemove,
  onClose,
}: SetItemSheetProps): ReactNode {
  const { t } = useLingui();
  const form = useForm({
    resolver: valibotResolver(setItemFormSchema),
    defaultValues: {
      label: fields.label,
      durationSec: formatDuration(fields.durationSec),
      keyOverride: fields.keyOverride ?? "",
      translationId: fields.translationId ?? "",
      servingPeople: fields.servingPeople.join(", "),
      notes: fields.notes,
    },
  });
  const { control } = form;
  return (
    <FormSheet
      title={title}
      form={form}
      secondaryAction={
        onRemove && <Button variant="destructive" label={t`Remove`} onPress={onRemove} />
      }
      onSubmit={(values) =>
        onSubmit({
          ...fields,
          ...values,
          isDurationEstimated:
            fields.isDurationEstimated && values.durationSec === fields.durationSec,
        })
      }
      onClose={onClose}
    >
      {!song && <FormTextField control={control} name="label" label={t`Name`} />}
      <FieldRow>
        <FormTextField
          control={control}
          name="durationSec"
          label={t`Duration`}
          hint={t`Minutes, like 5 or 4:30`}
          keyboardType="numbers-and-punctuation"
        />
        {song && (
          <Controller
            control={control}
            name="keyOverride"
            render={({ field }) => (
              <KeyField
                label={t`Key for this service`}
                emptyLabel={t`As written`}
                mode={getSongMode(song)}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        )}
      </FieldRow>
      {fields.type === "verse" && (
        <Section title={t`Bible translation`}>
          <Controller
            control={control}
            name="translationId"
            render={({ field }) => (
              <TranslationChips
                label={t`Bible translation`}
                emptyLabel={t`Default translation`}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Section>
      )}
      <FormTextField
        control={control}
        name="servingPeople"
        label={t`Who is serving`}
        hint={t`Separate names with commas.`}
        autoCapitalize="words"
      />
      <FormTextField multiline control={control} name="notes" label={t`Notes`} />
    </FormSheet>
  );
}
