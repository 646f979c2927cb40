import { valibotResolver } from "@hookform/resolvers/valibot";
import { useLingui } from "@lingui/react/macro";
import { createKeyboardPresetFormSchema } from "@worship/core/stage/device-forms";
import type { KeyboardPreset } from "@worship/core/stage/devices";
import {
  KEYBOARD_MODEL_IDS,
  KEYBOARD_MODELS,
  type SoundFieldName,
  type SoundNumbers,
} from "@worship/core/stage/keyboard/keyboard-models";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { FieldRow } from "@/src/components/forms/FieldRow";
import { FormTextField } from "@/src/components/forms/FormTextField";
import { FormChoiceField } from "../controls/ChoiceField";
import { DeviceFormSheet } from "../controls/DeviceFormSheet";
import { useFormMessages } from "../use-form-messages";
import { describeKeyboardModel, SOUND_FIELD_LABELS } from "./keyboard-labels";

interface KeyboardPresetSheetProps {
  /** Absent for a new preset. */
  readonly preset?: KeyboardPreset;
  /** A new preset starts with this one's keyboard and channel. */
  readonly latestPreset?: KeyboardPreset;
  readonly onClose: () => void;
}

function formatSoundFields(sound: SoundNumbers): Record<SoundFieldName, string> {
  const entries = Object.keys(SOUND_FIELD_LABELS).map((name) => [
    name,
    String(sound[name as SoundFieldName] ?? ""),
  ]);
  return Object.fromEntries(entries);
}

export function KeyboardPresetSheet({
  preset,
  latestPreset,
  onClose,
}: KeyboardPresetSheetProps): ReactNode {
  const { t, i18n } = useLingui();
  const keyboard = preset ?? latestPreset;
  const form = useForm({
    resolver: valibotResolver(createKeyboardPresetFormSchema(useFormMessages())),
    defaultValues: {
      name: preset?.name ?? "",
      model: keyboard?.model ?? "generic",
      midiChannel: String(keyboard?.midiChannel ?? 1),
      sound: formatSoundFields(preset?.sound ?? { bankMsb: 0, bankLsb: 0 }),
    },
  });
  const { control } = form;
  const model = useWatch({ control, name: "model" });
  return (
    <DeviceFormSheet
      kind="keyboardPresets"
      device={preset}
      title={preset ? t`Edit preset` : t`Add preset`}
      form={form}
      createDevice={(id, fields) => ({ id, ...fields })}
      onClose={onClose}
    >
      <FormChoiceField
        control={control}
        name="model"
        label={t`Make and model`}
        options={KEYBOARD_MODEL_IDS.map((value) => ({
          value,
          label: describeKeyboardModel(i18n, value),
        }))}
      />
      <FieldRow>
        {KEYBOARD_MODELS[model].fields.map(({ name, min, max }) => (
          <FormTextField
            key={name}
            control={control}
            name={`sound.${name}`}
            label={t(SOUND_FIELD_LABELS[name])}
            hint={t`From ${min} to ${max}`}
            inputMode="numeric"
          />
        ))}
        <FormTextField
          control={control}
          name="midiChannel"
          label={t`MIDI channel`}
          inputMode="numeric"
        />
      </FieldRow>
    </DeviceFormSheet>
  );
}
