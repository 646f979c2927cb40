import { valibotResolver } from "@hookform/resolvers/valibot";
import { useLingui } from "@lingui/react/macro";
import type { CueAction, CueActionType } from "@worship/core/stage/cues/cue";
import { type ActionFormValues, createActionFormSchema } from "@worship/core/stage/cues/cue-forms";
import type { StageDevices } from "@worship/core/stage/devices";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { pickCueVideo } from "@/lib/stage/pick-cue-video";
import { useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { FormSheet } from "@/src/components/forms/FormSheet";
import { FormTextField, useFormErrorText } from "@/src/components/forms/FormTextField";
import { SelectField } from "@/src/components/forms/SelectField";
import { Text } from "@/src/components/text/Text";
import { FormChoiceField } from "../controls/ChoiceField";
import { useActiveMixer } from "../mixer/active-mixer";
import { useFormMessages } from "../use-form-messages";
import { ACTION_TYPES, describeCameraPreset } from "./cue-labels";
import { type ActionForm, MixerActionFields } from "./MixerActionFields";

interface ActionFormSheetProps {
  readonly type: CueActionType;
  /** Absent for a new action. */
  readonly action?: CueAction;
  readonly devices: StageDevices;
  readonly onSubmit: (action: CueAction) => void;
  readonly onClose: () => void;
}

const DEFAULT_FIELDS = {
  scene: "",
  strip: "channel/1",
  isMuted: true,
  levelDb: null,
  durationSec: 3,
  slideNumber: 1,
  videoId: "",
  fileName: "",
} as const;

function VideoField({ form }: { form: ActionForm }): ReactNode {
  const { t } = useLingui();
  const database = useDatabase();
  const { field, fieldState } = useController({ control: form.control, name: "fileName" });
  const chooseVideo = async (): Promise<void> => {
    const video = await pickCueVideo(database);
    if (!video) return;
    form.setValue("videoId", video.videoId, { shouldDirty: true });
    field.onChange(video.fileName);
  };
  return (
    <SelectField
      label={t`Video file`}
      hint={t`It is copied into the app, and plays on this device's own audience display.`}
      error={useFormErrorText(fieldState.error?.message)}
      valueText={field.value || t`Not chosen`}
      onPress={() => void chooseVideo().catch(reportWriteFailure)}
    />
  );
}

export function ActionFormSheet({
  type,
  action,
  devices,
  onSubmit,
  onClose,
}: ActionFormSheetProps): ReactNode {
  const { t } = useLingui();
  const mixerId = (useActiveMixer()?.profile ?? devices.mixers[0])?.id ?? "";
  const presetOptions =
    type === "camera"
      ? devices.cameraPresets.map((preset) => ({
          value: preset.id,
          label: describeCameraPreset(devices, preset),
        }))
      : devices.keyboardPresets.map(({ id, name }) => ({ value: id, label: name }));
  const fields = {
    ...DEFAULT_FIELDS,
    mixerId,
    presetId: presetOptions[0]?.value ?? "",
    ...action,
    type,
  };
  const defaultValues: ActionFormValues = {
    ...fields,
    durationSec: String(fields.durationSec),
    slideNumber: String(fields.slideNumber),
  };
  const form = useForm({
    resolver: valibotResolver(createActionFormSchema(type, devices.mixers, useFormMessages())),
    defaultValues,
  });
  const { control } = form;

  return (
    <FormSheet
      opensSystemScreen
      title={t(ACTION_TYPES[type].label)}
      form={form}
      submitLabel={t`Done`}
      onSubmit={async (values) => onSubmit(values)}
      onClose={onClose}
    >
      {ACTION_TYPES[type].requires === "mixers" && (
        <MixerActionFields type={type} form={form} mixers={devices.mixers} />
      )}
      {(type === "camera" || type === "keyboard") && (
        <FormChoiceField
          control={control}
          name="presetId"
          label={t`Preset`}
          options={presetOptions}
        />
      )}
      {(type === "fade" || type === "wait") && (
        <FormTextField
          control={control}
          name="durationSec"
          label={t`Seconds`}
          inputMode="decimal"
        />
      )}
      {type === "slide" && (
        <FormTextField
          control={control}
          name="slideNumber"
          label={t`Slide number`}
          hint={t`Counted within this cue's song or verse`}
          inputMode="numeric"
        />
      )}
      {type === "black" && (
        <Text color="textMuted">{t`The audience sees black until the next slide or video.`}</Text>
      )}
      {type === "video" && <VideoField form={form} />}
    </FormSheet>
  );
}
