import { valibotResolver } from "@hookform/resolvers/valibot";
import { useLingui } from "@lingui/react/macro";
import { createMixerFormSchema } from "@worship/core/stage/device-forms";
import type { MixerProfile } from "@worship/core/stage/devices";
import { MIXER_BRAND_IDS, MIXER_BRANDS } from "@worship/core/stage/mixer/brands";
import { randomUUID } from "expo-crypto";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { DEVICE_TABLES, saveDevice } from "@/lib/stage/device-repository";
import { useDatabase } from "@/lib/storage/use-database";
import { FormSheet } from "@/src/components/forms/FormSheet";
import { FormTextField } from "@/src/components/forms/FormTextField";
import { Notice } from "@/src/components/states/Notice";
import { FormChoiceField } from "../controls/ChoiceField";
import { DeleteButton } from "../controls/DeleteButton";
import { useFormMessages } from "../use-form-messages";
import { disconnectMixer } from "./active-mixer";

interface MixerFormSheetProps {
  /** Absent for a new mixer. */
  readonly profile?: MixerProfile;
  readonly onSaved: (profile: MixerProfile) => void;
  readonly onClose: () => void;
}

export function MixerFormSheet({ profile, onSaved, onClose }: MixerFormSheetProps): ReactNode {
  const { t } = useLingui();
  const database = useDatabase();
  const form = useForm({
    resolver: valibotResolver(createMixerFormSchema(useFormMessages())),
    defaultValues: {
      name: profile?.name ?? t`Church mixer`,
      brand: profile?.brand ?? "x32",
      host: profile?.host ?? "",
      port: String(profile?.port ?? MIXER_BRANDS.x32.defaultPort),
      midiChannel: String(profile?.midiChannel ?? 1),
      faderLaw: profile?.faderLaw ?? "linear",
    },
  });
  const { control } = form;
  const brand = useWatch({ control, name: "brand" });
  const closeDeletedMixer = (): void => {
    disconnectMixer();
    onClose();
  };

  return (
    <FormSheet
      title={profile ? t`Edit mixer` : t`Add mixer`}
      form={form}
      submitLabel={t`Save and connect`}
      secondaryAction={
        profile && (
          <DeleteButton
            table={DEVICE_TABLES.mixers.name}
            record={profile}
            onDeleted={closeDeletedMixer}
          />
        )
      }
      onSubmit={async (fields) => {
        const savedProfile = { id: randomUUID(), lastSeen: null, ...profile, ...fields };
        await saveDevice(database, "mixers", savedProfile);
        disconnectMixer();
        onSaved(savedProfile);
      }}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label={t`Name`} />
      <FormChoiceField
        control={control}
        name="brand"
        label={t`Make and model`}
        options={MIXER_BRAND_IDS.map((value) => ({ value, label: MIXER_BRANDS[value].label }))}
        onChange={(value) => form.setValue("port", String(MIXER_BRANDS[value].defaultPort))}
      />
      <FormTextField
        control={control}
        name="host"
        label={t`IP address`}
        hint={t`In its network setup`}
        inputMode="decimal"
      />
      <FormTextField control={control} name="port" label={t`Port`} inputMode="numeric" />
      {brand === "sq" && (
        <>
          <Notice
            tone="warning"
            message={t`Copy both from Utility, General, MIDI on the SQ. With the wrong fader law, every level is wrong.`}
          />
          <FormTextField
            control={control}
            name="midiChannel"
            label={t`MIDI channel`}
            inputMode="numeric"
          />
          <FormChoiceField
            control={control}
            name="faderLaw"
            label={t`NRPN fader law`}
            options={[
              { value: "linear", label: "Linear Taper" },
              { value: "audio", label: "Audio Taper" },
            ]}
          />
        </>
      )}
      {brand === "qu" && (
        <Notice
          message={t`A Qu accepts one such connection at a time, so disconnect other phones first.`}
        />
      )}
    </FormSheet>
  );
}
