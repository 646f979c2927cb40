import { useLingui } from "@lingui/react/macro";
import type { CueAction, CueActionType } from "@worship/core/stage/cues/cue";
import type { ActionFormValues } from "@worship/core/stage/cues/cue-forms";
import type { MixerProfile } from "@worship/core/stage/devices";
import { createDriver } from "@worship/core/stage/drivers/create-driver";
import { MIXER_BRANDS } from "@worship/core/stage/mixer/brands";
import { type ReactNode, useMemo } from "react";
import { Controller, type UseFormReturn, useWatch } from "react-hook-form";
import { SegmentedControl } from "@/src/components/controls/SegmentedControl";
import { FormTextField } from "@/src/components/forms/FormTextField";
import { FormChoiceField } from "../controls/ChoiceField";
import { useActiveMixer } from "../mixer/active-mixer";
import { describeSceneFormat, useStripOptions, VALUE_FORMATTERS } from "../mixer/mixer-labels";

export type ActionForm = UseFormReturn<ActionFormValues, unknown, CueAction>;

interface MixerActionFieldsProps {
  readonly type: CueActionType;
  readonly form: ActionForm;
  readonly mixers: readonly MixerProfile[];
}

const LEVEL_OPTIONS = [
  null,
  -50,
  -40,
  -30,
  -25,
  -20,
  -15,
  -12,
  -10,
  -8,
  -6,
  -4,
  -2,
  0,
  2,
  4,
  6,
].map((value) => ({
  value,
  label: VALUE_FORMATTERS.level(value ?? -Infinity),
}));

export function MixerActionFields({ type, form, mixers }: MixerActionFieldsProps): ReactNode {
  const { t } = useLingui();
  const { control } = form;
  const activeMixer = useActiveMixer();
  const mixerId = useWatch({ control, name: "mixerId" });
  const brand = mixers.find(({ id }) => id === mixerId)?.brand;
  const sceneFormat = brand && MIXER_BRANDS[brand].scenes;
  const strips = useMemo(() => (brand ? createDriver(brand).parameters.strips : []), [brand]);
  const stripOptions = useStripOptions(
    activeMixer?.profile.id === mixerId ? activeMixer.session : undefined,
    strips,
  );

  return (
    <>
      {(mixers.length > 1 || !brand) && (
        <FormChoiceField
          control={control}
          name="mixerId"
          label={t`Mixer`}
          options={mixers.map(({ id, name }) => ({ value: id, label: name }))}
          onChange={() => form.setValue("strip", "channel/1")}
        />
      )}
      {type === "scene" ? (
        <FormTextField
          control={control}
          name="scene"
          label={t`Scene`}
          hint={sceneFormat && t(describeSceneFormat(sceneFormat))}
          inputMode={sceneFormat?.type === "numbered" ? "numeric" : "text"}
          autoCorrect={false}
        />
      ) : (
        <FormChoiceField control={control} name="strip" label={t`Channel`} options={stripOptions} />
      )}
      {type === "fade" && (
        <FormChoiceField
          control={control}
          name="levelDb"
          label={t`Fade to`}
          options={LEVEL_OPTIONS}
        />
      )}
      {type === "mute" && (
        <Controller
          control={control}
          name="isMuted"
          render={({ field }) => (
            <SegmentedControl
              label={t`Mute or unmute`}
              options={[
                { value: true, label: t`Mute` },
                { value: false, label: t`Unmute` },
              ]}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </>
  );
}
