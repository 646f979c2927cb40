import * as v from "valibot";
import { requiredTextSchema, textSchema } from "../../text/form-schemas";
import { createIntegerSchema, createNumberSchema, type StageFormMessages } from "../device-forms";
import type { MixerProfile } from "../devices";
import { MIXER_BRANDS } from "../mixer/brands";
import type { StripId } from "../mixer/model";
import { parseScene, type SceneFormat } from "../mixer/scenes";
import type { CueAction, CueActionType } from "./cue";

const DURATION_RANGE_SEC = { min: 0, max: 600 };

/** The fields of every action type. A schema keeps only those of its own type. */
export interface ActionFormValues {
  type: CueActionType;
  mixerId: string;
  scene: string;
  strip: StripId;
  isMuted: boolean;
  levelDb: number | null;
  durationSec: string;
  presetId: string;
  slideNumber: string;
  videoId: string;
  fileName: string;
}

export const cueFormSchema = v.object({
  name: textSchema,
  setItemId: v.string(),
  // Each action was validated by its own form.
  actions: v.pipe(v.custom<CueAction[]>(Array.isArray), v.nonEmpty("required")),
});

function createSceneSchema(
  format: SceneFormat,
  messages: StageFormMessages,
): v.GenericSchema<string> {
  return v.pipe(
    textSchema,
    v.check((text) => Boolean(parseScene(format, text)), messages.describeInvalidScene(format)),
  );
}

export function createActionFormSchema(
  type: CueActionType,
  mixers: readonly MixerProfile[],
  messages: StageFormMessages,
): v.GenericSchema<ActionFormValues, CueAction> {
  const durationSec = createNumberSchema(DURATION_RANGE_SEC, messages);
  const mixerId = v.picklist(
    mixers.map(({ id }) => id),
    "required",
  );
  const getEntries = (values: ActionFormValues): Record<CueActionType, v.ObjectEntries> => {
    const brand = mixers.find(({ id }) => id === values.mixerId)?.brand;
    return {
      scene: {
        mixerId,
        scene: brand ? createSceneSchema(MIXER_BRANDS[brand].scenes, messages) : textSchema,
      },
      mute: { mixerId, strip: v.string(), isMuted: v.boolean() },
      fade: { mixerId, strip: v.string(), levelDb: v.nullable(v.number()), durationSec },
      keyboard: { presetId: requiredTextSchema },
      camera: { presetId: requiredTextSchema },
      slide: { slideNumber: createIntegerSchema({ min: 1, max: 999 }, messages) },
      black: {},
      video: {
        videoId: v.string(),
        fileName: v.pipe(textSchema, v.nonEmpty(messages.missingVideo)),
      },
      wait: { durationSec },
    };
  };
  const schema: v.GenericSchema = v.lazy((values) =>
    v.object({ type: v.literal(type), ...getEntries(values as ActionFormValues)[type] }),
  );
  return schema as v.GenericSchema<ActionFormValues, CueAction>;
}
