import { valibotResolver } from "@hookform/resolvers/valibot";
import { useLingui } from "@lingui/react/macro";
import { createMixerFormSchema } from "@worship/core/stage/device-forms";
import type { MixerProfile } from "@worship/core/stage/devices";
import { MIXER_BRAND_IDS, MIXER_BRANDS } from "@worship/core/stage/mixer/brands";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { FormTextField } from "@/src/components/forms/FormTextField";
import { Notice } from "@/src/components/states/Notice";
import { FormChoiceField } from "../controls/ChoiceField";
import { AddressFields, DeviceFormSheet } from "../controls/DeviceFormSheet";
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

  return (
    <DeviceFormSheet
      kind="mixers"
      device={profile}
      title={profile ? t`Edit mixer` : t`Add mixer`}
      submitLabel={t`Save and connect`}
      form={form}
      createDevice={(id, fields) => ({ id, lastSeen: profile?.lastSeen ?? null, ...fields })}
      onSaved={(savedProfile) => {
        disconnectMixer();
        onSaved(savedProfile);
      }}
      onDeleted={disconnectMixer}
      onClose={onClose}
    >
      <FormChoiceField
        control={control}
        name="brand"
        label={t`Make and model`}
        options={MIXER_BRAND_IDS.map((value) => ({ value, label: MIXER_BRANDS[value].label }))}
        onChange={(value) => {
          form.setValue("port", String(MIXER_BRANDS[value].defaultPort));
          // An invalid value in a hidden field would block saving with no visible error.
          if (value !== "sq") form.resetField("midiChannel");
        }}
      />
      <AddressFields />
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
    </DeviceFormSheet>
  );
}
